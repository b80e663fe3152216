from collections import Counter
from itertools import islice
from random import Random

import pytest
from shapely import LineString, Point, STRtree

from burjlens.snapshots.schemas import Emirate
from dev.sample.buildings import generate_buildings
from dev.sample.districts import District, read_models
from dev.sample.geometry import offset_position, project_position
from dev.sample.names import generate_project_names

DISTRICTS = read_models("districts.csv", District)
DEMO_POSITION = project_position(25.1960, 55.2745)


@pytest.fixture(scope="module")
def buildings():
    return generate_buildings(DISTRICTS, 5_500, Random(1))


def find_overlapping_pairs(polygons):
    pairs = STRtree(polygons).query(polygons, predicate="intersects").T
    return [(a, b) for a, b in pairs if a < b and polygons[a].intersection(polygons[b]).area > 0.01]


def test_generates_the_requested_number_of_apartment_buildings(buildings):
    assert sum(building.building_tag == "apartments" for building in buildings) == 5_500


def test_covers_all_five_emirates(buildings):
    assert {building.district.emirate for building in buildings} == set(Emirate)


def test_districts_do_not_overlap():
    assert find_overlapping_pairs([district.boundary for district in DISTRICTS]) == []


def test_outlines_do_not_overlap(buildings):
    assert find_overlapping_pairs([building.outline for building in buildings]) == []


def test_each_outline_is_inside_its_district(buildings):
    assert [building.name for building in buildings if not building.district.boundary.contains(building.outline)] == []


@pytest.mark.parametrize("language_index", [0, 1], ids=["english", "arabic"])
def test_project_names_stay_unique_for_50_000_projects(language_index):
    names = {pair[language_index] for pair in islice(generate_project_names(Random(1)), 50_000)}

    assert len(names) == 50_000


def test_no_building_is_within_70_m_of_the_demo_position(buildings):
    assert min(building.outline.distance(Point(DEMO_POSITION)) for building in buildings) > 70


def test_six_towers_with_records_each_fill_a_degree_of_the_demo_view(buildings):
    tree = STRtree([building.outline for building in buildings])
    ray_counts = Counter()
    for half_degrees in range(2 * 174, 2 * 206):
        ray = LineString([DEMO_POSITION, offset_position(DEMO_POSITION, half_degrees / 2, 0, 1_500)])
        hits = [buildings[index] for index in tree.query(ray, predicate="intersects")]
        skyline_slope = 0
        for building in sorted(hits, key=lambda hit: hit.outline.distance(Point(DEMO_POSITION))):
            slope = building.height_m / building.outline.distance(Point(DEMO_POSITION))
            if building.record_count and slope > skyline_slope + 0.05:
                ray_counts[building.name] += 1
            skyline_slope = max(skyline_slope, slope)

    assert sum(ray_count >= 2 for ray_count in ray_counts.values()) >= 6


def test_rejects_a_building_count_below_the_landmark_count():
    with pytest.raises(ValueError, match=r"building_count must be at least \d+, got 10"):
        generate_buildings(DISTRICTS, 10, Random(1))
