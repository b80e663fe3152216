"""Emirates as 10 km squares in a row. The constants are the positions of their centres."""

from tests.pipeline.map_factories import MapElement

DUBAI_M, ABU_DHABI_M, SHARJAH_M, AJMAN_M, RAK_M, UMM_AL_QUWAIN_M = range(0, 60_000, 10_000)


def create_emirate(east_m, **tags):
    return MapElement({"boundary": "administrative", "admin_level": "4", **tags}, east_m, size_m=10_000)


def create_district(name, east_m, size_m=0, place="suburb"):
    return MapElement({"place": place, "name": name}, east_m, size_m=size_m)


EMIRATES = [
    create_emirate(DUBAI_M, name="دبي", **{"ISO3166-2": "AE-DU"}),
    create_emirate(ABU_DHABI_M, name="أبوظبي", **{"name:en": "Abu Dhabi Emirate"}),
    create_emirate(SHARJAH_M, name="Emirate of Sharjah"),
    create_emirate(AJMAN_M, name="Ajman"),
    create_emirate(RAK_M, name="Ras al-Khaimah"),
    create_emirate(UMM_AL_QUWAIN_M, name="Umm al-Quwain", **{"ISO3166-2": "AE-UQ"}),
]
