from burjlens.pipeline.linking.aliases import ALIASES_PATH
from burjlens.pipeline.tables import read_table
from tests.pipeline.map_factories import Deals, build_catalog, create_area, create_building, list_links, list_names


def test_an_alias_links_names_that_share_nothing(tmp_path):
    deals = [Deals("EAST HEIGHTS 4", area="Business Bay")]

    catalog = build_catalog(
        tmp_path, [create_building("Executive Tower B", "yes")], deals, [create_area("BUSINESS BAY")]
    )

    assert list_links(catalog) == [("Executive Tower B", "EAST HEIGHTS 4", None)]


def test_an_alias_applies_only_in_its_area(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Executive Tower B")], [Deals("EAST HEIGHTS 4")])

    assert list_links(catalog) == []


def test_the_number_placeholder_keeps_towers_apart(tmp_path):
    deals = [Deals(f"GREEN LAKES S{number}", area="Al Thanyah Fifth") for number in (1, 2)]

    catalog = build_catalog(tmp_path, [create_building("Green Lakes 2")], deals, [create_area("AL THANYAH FIFTH")])

    assert list_links(catalog) == [("Green Lakes 2", "GREEN LAKES S2", None)]


def test_an_alias_renames_a_building(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Three")], areas=[create_area("BUSINESS BAY")])

    assert list_names(catalog) == ["Peninsula Three"]


def test_an_alias_removes_an_office_that_is_tagged_as_apartments(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Almas Tower")], areas=[create_area("AL THANYAH FIFTH")])

    assert list_names(catalog) == []


def test_the_table_has_one_row_for_each_outline_name():
    keys = [(row["area_id"], row["outline_name"]) for row in read_table(ALIASES_PATH)]

    assert len(keys) == len(set(keys))


def test_the_table_has_known_uses_only():
    assert {row["use"] for row in read_table(ALIASES_PATH)} == {"", "residential", "other"}
