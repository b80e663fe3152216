"""Buildings: the landmarks at their real positions, and invented ones on a street grid in each district."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import accumulate, islice, pairwise, product
from random import Random

from pydantic import BaseModel
from shapely import LineString, Point, Polygon, contains_xy, prepare, union_all
from shapely.geometry.base import BaseGeometry

from dev.sample.districts import District, read_models
from dev.sample.geometry import (
    CHAMFERED,
    L_SHAPE,
    RECTANGLE,
    U_SHAPE,
    Position,
    create_outline,
    offset_position,
    project_position,
)
from dev.sample.names import generate_project_names

MAX_LOT_SIZE_M = 58.0
MIN_TOWER_HEIGHT_M = 60
# A block has 2 x 3 lots, and the street beside it is half a lot wide.
BLOCK_COLUMN_COUNT, BLOCK_ROW_COUNT, STREET_WIDTH_LOTS = 2, 3, 0.5

# Probability of each record count. The levels yield area-level figures, own figures, and own quarterly history.
RECORD_COUNT_WEIGHTS = {0: 0.3, 30: 0.65, 320: 0.05}
LANDMARK_RECORD_COUNT = 600

# The bedroom counts that one project offers.
UNIT_MIXES = [(0, 1), (1, 2), (0, 1, 2), (1, 2, 3), (1, 2, 3), (2, 3)]
LANDMARK_UNIT_MIX = (1, 2, 3)

# Zones without invented buildings, as a (lat, lon) centre line and a radius in metres.
RESERVED_ZONES = {
    "Downtown, around the demo position": ([(25.1960, 55.2745), (25.1950, 55.2745)], 620),
    "Dubai Marina canal": (
        [(25.0885, 55.1425), (25.0850, 55.1462), (25.0815, 55.1425), (25.0775, 55.1378), (25.0690, 55.1300)],
        90,
    ),
    "Dubai Water Canal": (
        [(25.1850, 55.2560), (25.1812, 55.2640), (25.1838, 55.2715), (25.1832, 55.2780), (25.1865, 55.2850)],
        100,
    ),
}

# Heights of Burj Khalifa's setbacks from the core outwards, by the bearing of each wing.
BURJ_KHALIFA_WING_HEIGHTS_M = {106: [600, 440, 290, 140], 226: [550, 390, 240, 100], 346: [640, 490, 340, 190]}
SETBACK_LENGTH_M, WING_WIDTH_M, CORE_RADIUS_M = 10, 17, 12


class Landmark(BaseModel):
    name: str
    name_ar: str
    project: str | None = None
    building_tag: str
    lat: float
    lon: float
    width_m: float
    height_m: int
    price_factor: float = 1


@dataclass(frozen=True)
class SampleBuilding:
    """`price_factor` scales the district's prices. `record_count` counts sales and rent contracts together."""

    district: District
    outline: Polygon
    height_m: int
    building_tag: str = "apartments"
    name: str | None = None
    name_ar: str | None = None
    project: str | None = None
    price_factor: float = 1
    record_count: int = 0
    bedroom_counts: tuple[int, ...] = LANDMARK_UNIT_MIX


def generate_buildings(districts: list[District], building_count: int, random: Random) -> list[SampleBuilding]:
    """Returns `building_count` apartment buildings, and the few other structures that complete Downtown's skyline."""
    buildings = [create_landmark(landmark, districts) for landmark in read_models("landmarks.csv", Landmark)]
    buildings += create_setbacks(next(building for building in buildings if building.name == "Burj Khalifa"))
    landmark_count = sum(building.building_tag == "apartments" for building in buildings)
    if building_count < landmark_count:
        raise ValueError(f"building_count must be at least {landmark_count}, got {building_count}")

    reserved_area = union_all(
        [building.outline.buffer(MAX_LOT_SIZE_M * 0.75) for building in buildings]
        + [
            LineString([project_position(lat, lon) for lat, lon in line]).buffer(radius_m)
            for line, radius_m in RESERVED_ZONES.values()
        ]
    )
    prepare(reserved_area)
    project_names = generate_project_names(random)
    counts = allocate_counts(building_count - landmark_count, [district.building_share for district in districts])
    for district, count in zip(districts, counts, strict=True):
        buildings += fill_district(district, count, reserved_area, project_names, random)
    return buildings


def allocate_counts(total_count: int, shares: list[int]) -> list[int]:
    boundaries = [total_count * share // sum(shares) for share in accumulate(shares, initial=0)]
    return [end - start for start, end in pairwise(boundaries)]


def create_landmark(landmark: Landmark, districts: list[District]) -> SampleBuilding:
    centre = project_position(landmark.lat, landmark.lon)
    district = next(district for district in districts if district.boundary.contains(Point(centre)))
    return SampleBuilding(
        district=district,
        outline=create_outline(CHAMFERED, centre, landmark.width_m, landmark.width_m, district.bearing_degrees),
        height_m=landmark.height_m,
        building_tag=landmark.building_tag,
        name=landmark.name,
        name_ar=landmark.name_ar,
        project=landmark.project,
        price_factor=landmark.price_factor,
        record_count=LANDMARK_RECORD_COUNT if landmark.project else 0,
    )


def create_setbacks(core: SampleBuilding) -> Iterator[SampleBuilding]:
    """An outline has one height, so each step of Burj Khalifa's three wings is a structure of its own."""
    core_centre = (core.outline.centroid.x, core.outline.centroid.y)
    for bearing, heights_m in BURJ_KHALIFA_WING_HEIGHTS_M.items():
        for index, height_m in enumerate(heights_m):
            centre = offset_position(core_centre, bearing, 0, CORE_RADIUS_M + (index + 0.5) * SETBACK_LENGTH_M)
            outline = create_outline(RECTANGLE, centre, WING_WIDTH_M, SETBACK_LENGTH_M, bearing)
            yield SampleBuilding(core.district, outline, height_m, building_tag="commercial")


def fill_district(
    district: District,
    building_count: int,
    reserved_area: BaseGeometry,
    project_names: Iterator[tuple[str, str]],
    random: Random,
) -> Iterator[SampleBuilding]:
    """Fills random blocks with projects of one to three similar buildings. Lots shrink until `building_count` fit."""
    lot_size_m = MAX_LOT_SIZE_M
    while sum(map(len, blocks := create_blocks(district, lot_size_m, reserved_area))) < building_count:
        lot_size_m *= 0.95
    random.shuffle(blocks)
    lots = islice((lot for block in blocks for lot in block), building_count)

    while project_lots := list(islice(lots, random.choice([1, 1, 2, 3]))):
        project, project_ar = next(project_names)
        height_m = district.typical_height_m * random.lognormvariate(0, 0.3)
        shape = random.choice(
            [RECTANGLE, CHAMFERED] if height_m > MIN_TOWER_HEIGHT_M else [RECTANGLE, L_SHAPE, U_SHAPE]
        )
        width_m, length_m = (lot_size_m * random.uniform(0.55, 0.85) for _ in range(2))
        price_factor = random.lognormvariate(0, 0.13)
        bedroom_counts = random.choice(UNIT_MIXES)
        [record_count] = random.choices(list(RECORD_COUNT_WEIGHTS), list(RECORD_COUNT_WEIGHTS.values()))
        for number, lot in enumerate(project_lots, start=1):
            suffix = f" {number}" if len(project_lots) > 1 else ""
            yield SampleBuilding(
                district=district,
                outline=create_outline(shape, lot, width_m, length_m, district.bearing_degrees),
                height_m=round(height_m * random.uniform(0.9, 1.1)),
                name=project + suffix,
                name_ar=project_ar + suffix,
                project=project,
                price_factor=price_factor * random.uniform(0.97, 1.03),
                record_count=record_count,
                bedroom_counts=bedroom_counts,
            )


def create_blocks(district: District, lot_size_m: float, reserved_area: BaseGeometry) -> list[list[Position]]:
    """Returns the lot centres of each block that are outside `reserved_area`."""
    columns = get_lot_offsets(district.width_m, BLOCK_COLUMN_COUNT, lot_size_m)
    rows = get_lot_offsets(district.length_m, BLOCK_ROW_COUNT, lot_size_m)
    blocks = [
        [offset_position(district.centre, district.bearing_degrees, *offset) for offset in product(column, row)]
        for column, row in product(columns, rows)
    ]
    return [[lot for lot in block if not contains_xy(reserved_area, *lot)] for block in blocks]


def get_lot_offsets(extent_m: float, lots_per_block: int, lot_size_m: float) -> list[list[float]]:
    """Returns each block's lot offsets from the district's centre along one axis, in metres."""
    block_size_m = (lots_per_block + STREET_WIDTH_LOTS) * lot_size_m
    block_count = math.floor(extent_m / block_size_m)
    return [
        [
            (block_index - (block_count - 1) / 2) * block_size_m + (lot_index - (lots_per_block - 1) / 2) * lot_size_m
            for lot_index in range(lots_per_block)
        ]
        for block_index in range(block_count)
    ]
