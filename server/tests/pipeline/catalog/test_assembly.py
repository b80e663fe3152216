from pathlib import Path

import duckdb
import pytest

from burjlens.pipeline.catalog.assembly import assemble_catalog
from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.records import CREATE_RECORDS_TABLE
from tests.pipeline.map_factories import (
    AS_OF,
    Deals,
    build_catalog,
    create_area,
    create_building,
    list_names,
    write_geography,
)


def assemble_without_records(data_directory):
    with duckdb.connect() as connection:
        return assemble_catalog(data_directory, connection.execute(CREATE_RECORDS_TABLE), AS_OF)


def test_describes_a_building(tmp_path):
    element = create_building("Pearl", id=42, name__ar="اللؤلؤة", alt_name="Lulu", height="120 m")

    [building] = build_catalog(tmp_path, [element]).buildings

    assert building.model_dump(exclude={"portal_ids"}, by_alias=False) == {
        "id": "way-42",
        "name": "Pearl",
        "name_ar": "اللؤلؤة",
        "aliases": ["Lulu"],
        "area_id": "dxb-downtown-dubai",
        "emirate": "DXB",
        "lat": 25.19,
        "lon": 55.27,
        "height_m": 120,
        "updated_at": AS_OF,
    }


def test_a_building_keeps_its_id_when_it_is_renamed_and_redrawn(tmp_path):
    before = build_catalog(tmp_path, [create_building("Pearl", id=42)])
    after = build_catalog(tmp_path, [create_building("Lulu", id=42, east_m=7, size_m=50)])

    assert before.buildings[0].id == after.buildings[0].id


@pytest.mark.parametrize(
    ("mapped_name", "expected_name"),
    [("44", "Building 44"), ("saadah tower", "Saadah Tower"), ("The Lofts - Emaar", "The Lofts"), (None, None)],
)
def test_formats_the_display_name(tmp_path, mapped_name, expected_name):
    assert list_names(build_catalog(tmp_path, [create_building(mapped_name)])) == [expected_name]


def test_takes_a_missing_arabic_name_from_the_registry(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Miska 1")], [Deals("MISKA 1", building_ar="ميسكا 1")])

    assert catalog.buildings[0].name_ar == "ميسكا 1"


def test_a_project_link_does_not_lend_a_towers_arabic_name(tmp_path):
    deals = [Deals("Forte T1", "Forte", building_ar="فورتي 1"), Deals("Forte T2", "Forte")]

    assert build_catalog(tmp_path, [create_building("Forte")], deals).buildings[0].name_ar is None


def test_omits_areas_without_buildings(tmp_path):
    catalog = build_catalog(tmp_path, [], areas=[create_area(), create_area("HATTA", east_m=9000)])

    assert [area.name for area in catalog.areas] == ["Downtown Dubai"]


def test_a_building_belongs_to_the_area_that_the_registry_reports(tmp_path):
    areas = [create_area("Al Reem Island", "AUH"), create_area("Shams", "AUH", size_m=500)]

    catalog = build_catalog(tmp_path, [create_building()], [Deals(area="Al Reem Island", emirate="AUH")], areas)

    assert catalog.buildings[0].area_id == "auh-al-reem-island"


@pytest.mark.parametrize("elements", [[], [create_building("Depot", "warehouse")]], ids=len)
def test_an_empty_catalog_is_an_error(tmp_path, elements):
    write_geography(tmp_path, elements)

    with pytest.raises(PipelineError, match=r"buildings\.osm: no apartment building"):
        assemble_without_records(tmp_path)


@pytest.mark.parametrize("file_name", ["buildings.osm", "areas.geojson"])
def test_a_missing_geography_file_is_an_error(tmp_path, file_name):
    write_geography(tmp_path, [create_building()])
    Path(tmp_path, "geography", file_name).unlink()

    with pytest.raises(PipelineError, match=f"missing .*{file_name}"):
        assemble_without_records(tmp_path)


def test_a_truncated_extract_is_an_error(tmp_path):
    write_geography(tmp_path, [create_building(), create_building()])
    path = tmp_path / "geography" / "buildings.osm"
    path.write_bytes(path.read_bytes()[:-60])

    with pytest.raises(PipelineError, match=r"buildings\.osm: not a readable OpenStreetMap file"):
        assemble_without_records(tmp_path)
