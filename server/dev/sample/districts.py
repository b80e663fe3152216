"""The districts of the sample: rotated rectangles at the positions of real districts, under their registry names."""

from functools import cached_property
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel
from shapely import Polygon

from burjlens.pipeline.tables import read_table
from burjlens.snapshots.schemas import Emirate
from dev.sample.geometry import RECTANGLE, Position, create_outline, project_position

Row = TypeVar("Row", bound=BaseModel)


class District(BaseModel):
    """`length_m` runs along `bearing_degrees`. A district without `price_per_sqft_aed` gets no records."""

    emirate: Emirate
    name: str
    name_ar: str
    lat: float
    lon: float
    length_m: float
    width_m: float
    bearing_degrees: float
    building_share: int
    typical_height_m: float
    price_per_sqft_aed: float | None = None
    yield_pct: float | None = None
    max_bedroom_count: int

    @property
    def centre(self) -> Position:
        return project_position(self.lat, self.lon)

    @cached_property
    def boundary(self) -> Polygon:
        return create_outline(RECTANGLE, self.centre, self.width_m, self.length_m, self.bearing_degrees)


def read_models(file_name: str, row_type: type[Row]) -> list[Row]:
    """Reads a CSV file of this package. An empty cell takes the field's default."""
    rows = read_table(Path(__file__).with_name(file_name))
    return [row_type(**{column: cell for column, cell in row.items() if cell}) for row in rows]
