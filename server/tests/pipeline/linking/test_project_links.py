import pytest

from tests.pipeline.map_factories import Deals, build_catalog, create_area, create_building, list_links

SPARKLE_TOWERS = [Deals("Sparkle Tower 1", "SPARKLE"), Deals("Sparkle Tower 2", "SPARKLE")]


@pytest.mark.parametrize("outline_name", ["Sparkle", "Sparkle Tower A", "Sparkle Tower 3"])
def test_an_uncertain_tower_links_to_the_project(tmp_path, outline_name):
    catalog = build_catalog(tmp_path, [create_building(outline_name)], SPARKLE_TOWERS)

    assert list_links(catalog) == [(outline_name, None, "SPARKLE")]


def test_finds_the_project_through_its_towers_names(tmp_path):
    deals = [Deals("Al Thamam 1", "REMRAAM"), Deals("Al Thamam 2", "REMRAAM")]

    catalog = build_catalog(tmp_path, [create_building("Al Thamam 4")], deals)

    assert list_links(catalog) == [("Al Thamam 4", None, "REMRAAM")]


def test_a_sequel_does_not_link_to_the_first_project(tmp_path):
    deals = [Deals("Oxford Residence", "Oxford Residence")]

    assert list_links(build_catalog(tmp_path, [create_building("Oxford Residence 2")], deals)) == []


def test_a_project_with_rents_only_links_by_its_name(tmp_path):
    catalog = build_catalog(
        tmp_path, [create_building("Siraj Tower")], [Deals(None, "SIRAJ TOWER", record_type="rent")]
    )

    assert list_links(catalog) == [("Siraj Tower", None, "SIRAJ TOWER")]


def test_a_namesake_far_from_the_projects_towers_stays_unlinked(tmp_path):
    outlines = [create_building("Sparkle Tower 1"), create_building("Sparkle Tower C", east_m=2000)]

    assert [name for name, _, _ in list_links(build_catalog(tmp_path, outlines, SPARKLE_TOWERS))] == ["Sparkle Tower 1"]


@pytest.mark.parametrize(("emirate", "area_name"), [("AUH", "Al Reem Island"), ("AJM", "Al Sawan"), ("RAK", "Al Seer")])
def test_links_a_project_outside_dubai(tmp_path, emirate, area_name):
    deals = [Deals(None, "The Gate Towers", area_name, emirate)]

    catalog = build_catalog(tmp_path, [create_building("Gate Tower 2")], deals, [create_area(area_name, emirate)])

    assert list_links(catalog) == [("Gate Tower 2", None, "The Gate Towers")]
