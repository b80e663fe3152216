import pytest

from tests.pipeline.map_factories import build_catalog, create_building, list_names

PODIUM = create_building("Beach Isle", east_m=0, size_m=150, height=20)


def list_ids_and_names(catalog):
    return [(building.id, building.name) for building in catalog.buildings]


def test_numbered_towers_replace_their_podium_and_take_its_name(tmp_path):
    towers = [create_building("Tower 1", east_m=-40, height=90), create_building("Tower 2", east_m=40, height=70)]

    catalog = build_catalog(tmp_path, [PODIUM, *towers])

    assert list_names(catalog) == ["Beach Isle Tower 1", "Beach Isle Tower 2"]


def test_an_unnamed_tower_takes_its_podiums_name_and_use(tmp_path):
    catalog = build_catalog(tmp_path, [PODIUM, create_building(None, "yes", east_m=0, height=160)])

    assert list_ids_and_names(catalog) == [("way-2", "Beach Isle")]


@pytest.mark.parametrize("tower_name", ["Beach Isle", "Beach Isle Tower 1"])
def test_a_podium_beside_its_tower_is_not_listed(tmp_path, tower_name):
    catalog = build_catalog(tmp_path, [PODIUM, create_building(tower_name, east_m=100, height=160)])

    assert list_ids_and_names(catalog) == [("way-2", tower_name)]


def test_an_outline_named_for_two_towers_does_not_name_either(tmp_path):
    outlines = [create_building("Shams 3 & 4", east_m=0, size_m=150), create_building(east_m=40, height=90)]

    assert list_ids_and_names(build_catalog(tmp_path, outlines)) == [("way-1", "Shams 3 & 4")]


def test_a_low_annex_does_not_replace_the_tower_around_it(tmp_path):
    outlines = [
        create_building("Pearl", east_m=0, size_m=90, height=150),
        create_building("Lofts", east_m=0, height=15),
    ]

    assert list_names(build_catalog(tmp_path, outlines)) == ["Pearl"]


def test_a_building_that_is_drawn_twice_is_listed_once(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Pearl", east_m=0), create_building("Pearl", east_m=0)])

    assert list_names(catalog) == ["Pearl"]


def test_a_node_names_the_outline_around_it(tmp_path):
    elements = [create_building(None, "yes", east_m=0), create_building("Pearl", east_m=5, size_m=0)]

    assert list_ids_and_names(build_catalog(tmp_path, elements)) == [("way-1", "Pearl")]


def test_a_node_beside_its_outline_is_not_listed(tmp_path):
    elements = [create_building("Pearl", east_m=0), create_building("Pearl", east_m=30, size_m=0)]

    assert list_ids_and_names(build_catalog(tmp_path, elements)) == [("way-1", "Pearl")]
