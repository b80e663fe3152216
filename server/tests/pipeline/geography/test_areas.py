import pytest
from shapely import Point

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.geography.areas import read_areas
from burjlens.snapshots.schemas import Emirate
from tests.pipeline.map_factories import create_area, get_lon_lat, write_areas

ORIGIN = Point(get_lon_lat(0, 0))


@pytest.fixture
def create_index(tmp_path):
    def create(*areas):
        write_areas(tmp_path / "areas.geojson", areas)
        return read_areas(tmp_path / "areas.geojson")

    return create


@pytest.mark.parametrize(
    ("official_name", "expected_name", "expected_alias"),
    [
        ("AL BARSHA SOUTH FOURTH", "Jumeirah Village Circle", "JVC"),
        ("AL THANYAH FIFTH", "Jumeirah Lake Towers", "JLT"),
        ("MARSA DUBAI", "Dubai Marina", "JBR"),
        ("BURJ KHALIFA", "Downtown Dubai", "Burj Khalifa"),
    ],
)
def test_an_area_has_the_names_that_people_use(create_index, official_name, expected_name, expected_alias):
    [area] = create_index(create_area(official_name)).areas.values()

    assert area.name == expected_name
    assert expected_alias in area.aliases


def test_an_area_outside_the_table_keeps_its_own_names(create_index):
    [area] = create_index(create_area("AL QUSAIS IND. FIRST", name_ar="القصيص")).areas.values()

    assert (area.id, area.name, area.name_ar) == ("dxb-al-qusais-industrial-1", "Al Qusais Industrial 1", "القصيص")


@pytest.mark.parametrize(
    ("official_name", "registry_name"),
    [
        ("AL BARSHA SOUTH THIRD", "Al Barshaa South Third"),
        ("NAKHLAT JUMEIRA", "Palm Jumeirah"),
        ("NADD AL HAMAR", "Nad Al Hamar"),
        ("WARSAN FIRST", "Al Warsan First"),
        ("AL BARSHA SOUTH FOURTH", "JVC"),
    ],
)
def test_finds_an_area_by_the_registry_spelling(create_index, official_name, registry_name):
    index = create_index(create_area(official_name))

    assert index.find_by_registry_name(Emirate.DXB, registry_name) == list(index.areas.values())


def test_does_not_take_the_nearest_name(create_index):
    index = create_index(create_area("AL MIZHAR FIRST"))

    assert index.find_by_registry_name(Emirate.DXB, "Al Mizhar Second") == []


def test_does_not_find_a_namesake_in_another_emirate(create_index):
    assert create_index(create_area("Al Nahda", "SHJ")).find_by_registry_name(Emirate.AJM, "Al Nahda") == []


def test_an_alias_of_several_areas_finds_none(create_index):
    index = create_index(create_area("NAIF"), create_area("AL RIGGA"))

    assert index.find_by_name(Emirate.DXB, "Deira") is None


def test_a_numbered_registry_district_finds_the_whole_district(create_index):
    index = create_index(create_area("Al Rashidiya", "AJM"))

    assert [area.name for area in index.find_by_registry_name(Emirate.AJM, "Al Rashidia 2")] == ["Al Rashidiya"]


def test_a_whole_registry_district_finds_its_numbered_parts(create_index):
    index = create_index(create_area("Al Jurf 1", "AJM"), create_area("Al Jurf 2", "AJM"))

    assert len(index.find_by_registry_name(Emirate.AJM, "Al Jurf")) == 2


def test_a_point_belongs_to_the_smallest_area_around_it(create_index):
    index = create_index(create_area("Shams", "AUH", size_m=500), create_area("Al Reem Island", "AUH"))

    assert index.locate_points([ORIGIN]) == [index.areas["auh-shams"]]


def test_a_preferred_area_wins_over_a_smaller_one(create_index):
    index = create_index(create_area("Shams", "AUH", size_m=500), create_area("Al Reem Island", "AUH"))

    assert index.locate_points([ORIGIN], {"auh-al-reem-island"}) == [index.areas["auh-al-reem-island"]]


@pytest.mark.parametrize(
    "content",
    ["", "[]", '{"features": [{"properties": {"name": "Al Salamah", "emirate": "UAQ"}}]}', '{"features": [{}]}'],
)
def test_rejects_a_malformed_file(tmp_path, content):
    (tmp_path / "areas.geojson").write_text(content)

    with pytest.raises(PipelineError, match=r"areas\.geojson: expected GeoJSON polygons"):
        read_areas(tmp_path / "areas.geojson")
