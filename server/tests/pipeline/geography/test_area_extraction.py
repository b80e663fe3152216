import gzip

import pytest
from shapely import Point

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.geography.area_extraction import create_areas_file
from burjlens.pipeline.geography.areas import read_areas
from tests.pipeline.geography.emirates import (
    ABU_DHABI_M,
    AJMAN_M,
    DUBAI_M,
    EMIRATES,
    RAK_M,
    SHARJAH_M,
    UMM_AL_QUWAIN_M,
    create_district,
)
from tests.pipeline.map_factories import create_ring, get_lon_lat, write_osm

COMMUNITY_COORDINATES = " ".join(f"{lon},{lat},0.0" for lon, lat in create_ring(DUBAI_M, 0, 2000))
COMMUNITIES_KML = f"""<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Placemark>
<ExtendedData><SchemaData schemaUrl="doc.kml#schema">
<SimpleData name="CNAME_E">AL KARAMA</SimpleData><SimpleData name="CNAME_A">الكرامة</SimpleData>
</SchemaData></ExtendedData>
<Polygon><outerBoundaryIs><LinearRing><coordinates>{COMMUNITY_COORDINATES}</coordinates></LinearRing></outerBoundaryIs>
</Polygon></Placemark></Document></kml>""".encode()


def extract_areas(directory, elements, communities=None):
    write_osm(directory / "extract.osm", elements)
    communities_path = directory / "communities.kml.gz"
    communities_path.write_bytes(communities or b"")
    create_areas_file(directory / "extract.osm", communities and communities_path, directory / "areas.geojson")
    return read_areas(directory / "areas.geojson")


def locate_area_ids(index, *east_positions_m):
    areas = index.locate_points([Point(get_lon_lat(east_m, 0)) for east_m in east_positions_m])
    return [area and area.id for area in areas]


def test_covers_the_five_emirates_and_no_other(tmp_path):
    index = extract_areas(tmp_path, [*EMIRATES, create_district("Al Salamah", UMM_AL_QUWAIN_M)])

    assert locate_area_ids(index, DUBAI_M, ABU_DHABI_M, SHARJAH_M, AJMAN_M, RAK_M, UMM_AL_QUWAIN_M) == [
        "dxb-dubai",
        "auh-abu-dhabi",
        "shj-sharjah",
        "ajm-ajman",
        "rak-ras-al-khaimah",
        None,
    ]


def test_uses_a_district_polygon(tmp_path):
    index = extract_areas(tmp_path, [*EMIRATES, create_district("Al Khan", SHARJAH_M, size_m=1000)])

    assert locate_area_ids(index, SHARJAH_M + 400, SHARJAH_M + 600) == ["shj-al-khan", "shj-sharjah"]


def test_a_district_node_covers_the_land_nearest_to_it(tmp_path):
    nodes = [create_district("Al Seer", RAK_M), create_district("Dahan", RAK_M + 1000, place="neighbourhood")]

    index = extract_areas(tmp_path, [*EMIRATES, *nodes])

    assert locate_area_ids(index, RAK_M + 400, RAK_M + 600) == ["rak-al-seer", "rak-dahan"]


def test_a_district_node_does_not_reach_far(tmp_path):
    index = extract_areas(tmp_path, [*EMIRATES, create_district("Al Seer", RAK_M)])

    assert locate_area_ids(index, RAK_M + 1500, RAK_M + 3000) == ["rak-al-seer", "rak-ras-al-khaimah"]


def test_a_district_node_does_not_reach_across_the_border(tmp_path):
    index = extract_areas(tmp_path, [*EMIRATES, create_district("Al Nahda", SHARJAH_M + 4900)])

    assert locate_area_ids(index, SHARJAH_M + 5100) == ["ajm-ajman"]


def test_a_district_node_does_not_take_land_from_a_polygon(tmp_path):
    districts = [create_district("Al Khan", SHARJAH_M, size_m=5000), create_district("Al Majaz", SHARJAH_M + 2600)]

    index = extract_areas(tmp_path, [*EMIRATES, *districts])

    assert locate_area_ids(index, SHARJAH_M + 2400) == ["shj-al-khan"]


def test_an_island_is_an_area(tmp_path):
    index = extract_areas(tmp_path, [*EMIRATES, create_district("Yas Island", ABU_DHABI_M, 3000, place="island")])

    assert locate_area_ids(index, ABU_DHABI_M) == ["auh-yas-island"]


@pytest.mark.parametrize("communities", [COMMUNITIES_KML, gzip.compress(COMMUNITIES_KML)], ids=["plain", "gzip"])
def test_dubai_uses_the_municipality_polygons(tmp_path, communities):
    index = extract_areas(tmp_path, [*EMIRATES, create_district("Old Town", DUBAI_M, size_m=500)], communities)

    assert locate_area_ids(index, DUBAI_M) == ["dxb-al-karama"]
    assert index.areas["dxb-al-karama"].name_ar == "الكرامة"


@pytest.mark.parametrize("communities", [b"<html>", b"<kml/>", gzip.compress(COMMUNITIES_KML)[:-20]], ids=len)
def test_rejects_an_unusable_communities_file(tmp_path, communities):
    with pytest.raises(PipelineError, match=r"communities\.kml\.gz: "):
        extract_areas(tmp_path, EMIRATES, communities)


def test_a_missing_emirate_is_an_error_that_keeps_the_previous_file(tmp_path):
    (tmp_path / "areas.geojson").write_text("previous")

    with pytest.raises(PipelineError, match="no admin_level=4 boundary for Dubai"):
        extract_areas(tmp_path, EMIRATES[1:])

    assert (tmp_path / "areas.geojson").read_text() == "previous"
