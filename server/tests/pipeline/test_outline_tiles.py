from shapely import LinearRing

from burjlens.pipeline.outline_tiles import compute_outline_version, create_outline_tiles, get_tile_index
from burjlens.snapshots.schemas import OutlineTile
from tests.pipeline.map_factories import build_catalog, create_building


def create_tiles(data_directory, *elements):
    catalog = build_catalog(data_directory, elements)
    return create_outline_tiles(catalog.footprints, {building.id for building in catalog.buildings})


def list_outlines(tiles):
    return [outline for tile in tiles.values() for outline in OutlineTile.model_validate_json(tile).outlines]


def test_computes_the_web_mercator_tile():
    assert get_tile_index(25.196, 55.2745) == (21415, 14012)


def test_holds_outlines_that_have_a_height_or_are_listed(tmp_path):
    elements = [
        create_building(None, "office", height=90),
        create_building("Pearl"),
        create_building(None, "yes"),
        create_building("Node", size_m=0, height=90),
    ]

    outlines = list_outlines(create_tiles(tmp_path, *elements))

    assert [(outline.id, outline.height_m) for outline in outlines] == [("way-1", 90), ("way-2", None)]


def test_a_ring_is_open_and_counterclockwise(tmp_path):
    [outline] = list_outlines(create_tiles(tmp_path, create_building()))

    corners = list(zip(outline.ring[::2], outline.ring[1::2], strict=True))
    assert len(corners) == len(set(corners)) == 4
    assert LinearRing(corners).is_ccw


def test_an_outline_is_in_the_tile_of_its_centre(tmp_path):
    assert list(create_tiles(tmp_path, create_building(size_m=700))) == ["21414/14013.json"]


def test_the_version_changes_with_a_height(tmp_path):
    versions = {compute_outline_version(create_tiles(tmp_path, create_building(height=height))) for height in (50, 60)}

    assert len(versions) == 2
