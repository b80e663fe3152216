"""Reads what a building is used for from its tags, its name and its size."""

import re

from burjlens.pipeline.geography.footprints import Footprint

OTHER_USE_KEYS = {"amenity", "shop", "office", "leisure", "man_made"}
OFFICE_BUILDING_TAGS = {"office", "commercial"}
HOTEL_TOURISM_TAGS = {"hotel", "motel", "hostel", "guest_house", "resort"}
RESIDENTIAL_USE_TAGS = {"residential", "apartments"}

RESIDENTIAL_NAME = re.compile(r"(?i)\b(?:residen[ct]\w*|app?artments?|flats)\b")
HOTEL_NAME = re.compile(
    r"(?i)\b(?:\w*hotels?|inn|motel|hostel|resort|serviced|holiday homes?"
    r"|hilton|hyatt|marriott|mercure|radisson|ramada|rotana|sheraton|crowne plaza|w dubai)\b|فندق"
)
OTHER_USE_NAME = re.compile(
    r"(?i)\b(?:offices?|business(?! bay)|commercial|headquarters|hq|bank|llc|trading|enterprises|directorate"
    r"|electronics|computers|security|realty"
    r"|mall|\w*market|salon|bakery|hospital|clinic|school|library|mosque|parking|accomm?odations?|labou?r|staff|camp"
    r"|dormitory|housing|villas?|townhouses?|palace of|under construction|فيلا|منزل|بيت|سكن|بزنس)\b"
)

MAX_VILLA_AREA_SQM = 450
# Compounds of villas below this size are often tagged building=apartments.
MIN_UNNAMED_APARTMENTS_AREA_SQM = 300
# Two levels and three levels, with some allowance for parapets.
MAX_LOW_RISE_HEIGHT_M = 8
MAX_VILLA_HEIGHT_M = 12


def is_mapped_as_apartments(footprint: Footprint) -> bool:
    tags = footprint.tags
    # A shop on the ground floor is often tagged on the whole apartment building, so only its name counts against it.
    if tags["building"] == "apartments" or tags.get("residential") == "apartments":
        return not OTHER_USE_NAME.search(footprint.name or "")
    if has_other_use(footprint):
        return False
    # Most buildings tagged "residential" are villas, and mappers seldom name those.
    if tags["building"] == "residential" or tags.get("building:use") in RESIDENTIAL_USE_TAGS:
        return bool(footprint.name) or is_multi_storey(footprint)
    return bool(RESIDENTIAL_NAME.search(footprint.name or "")) and not is_low_rise(footprint)


def has_other_use(footprint: Footprint) -> bool:
    tags = footprint.tags
    is_tagged = tags["building"] in OFFICE_BUILDING_TAGS or OTHER_USE_KEYS & tags.keys()
    return bool(is_tagged or OTHER_USE_NAME.search(footprint.name or ""))


def is_hotel(footprint: Footprint) -> bool:
    """Branded residences ("Marriott Residences") are homes."""
    name = footprint.name or ""
    if footprint.tags["building"] == "hotel":
        return True
    is_branded_residence = re.search(r"(?i)\bresidences\b", name) and not re.search(r"(?i)hotel|serviced", name)
    is_mapped_as_hotel = footprint.tags.get("tourism") in HOTEL_TOURISM_TAGS or HOTEL_NAME.search(name)
    return bool(is_mapped_as_hotel and not is_branded_residence)


def is_low_rise(footprint: Footprint) -> bool:
    return footprint.height_m is not None and footprint.height_m <= MAX_LOW_RISE_HEIGHT_M


def is_multi_storey(footprint: Footprint) -> bool:
    return (footprint.height_m or 0) > MAX_VILLA_HEIGHT_M


def is_house_sized(footprint: Footprint) -> bool:
    """An explicit "apartments" tag is trusted for a smaller building than any other evidence is."""
    if is_multi_storey(footprint) or (ground_area_sqm := footprint.ground_area_sqm) is None:
        return False
    if footprint.tags["building"] != "apartments" or is_low_rise(footprint):
        return ground_area_sqm < MAX_VILLA_AREA_SQM
    return footprint.name is None and ground_area_sqm < MIN_UNNAMED_APARTMENTS_AREA_SQM
