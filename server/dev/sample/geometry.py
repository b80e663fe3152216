"""Planar geometry in metres: x is east and y is north."""

import math

from shapely import Polygon

Position = tuple[float, float]
Shape = list[Position]

# These scales are exact at latitude 25° and within 1% throughout the UAE.
METRES_PER_DEGREE_LON = 100_950
METRES_PER_DEGREE_LAT = 110_773

# Shapes are counterclockwise and span -1 to 1 on both axes.
RECTANGLE: Shape = [(-1, -1), (1, -1), (1, 1), (-1, 1)]
CHAMFERED: Shape = [(-0.6, -1), (0.6, -1), (1, -0.6), (1, 0.6), (0.6, 1), (-0.6, 1), (-1, 0.6), (-1, -0.6)]
L_SHAPE: Shape = [(-1, -1), (1, -1), (1, 0.2), (0.2, 0.2), (0.2, 1), (-1, 1)]
U_SHAPE: Shape = [(-1, -1), (1, -1), (1, 1), (0.35, 1), (0.35, 0.3), (-0.35, 0.3), (-0.35, 1), (-1, 1)]


def project_position(lat: float, lon: float) -> Position:
    return lon * METRES_PER_DEGREE_LON, lat * METRES_PER_DEGREE_LAT


def get_lon_lat_ring(polygon: Polygon) -> list[tuple[float, float]]:
    """Returns the closed exterior ring of `polygon` in degrees."""
    return [
        (round(x / METRES_PER_DEGREE_LON, 7), round(y / METRES_PER_DEGREE_LAT, 7)) for x, y in polygon.exterior.coords
    ]


def offset_position(origin: Position, bearing_degrees: float, right_m: float, forward_m: float) -> Position:
    """Moves `origin` by `forward_m` along `bearing_degrees`, and by `right_m` perpendicular to it."""
    sine, cosine = math.sin(math.radians(bearing_degrees)), math.cos(math.radians(bearing_degrees))
    return origin[0] + right_m * cosine + forward_m * sine, origin[1] - right_m * sine + forward_m * cosine


def create_outline(shape: Shape, centre: Position, width_m: float, length_m: float, bearing_degrees: float) -> Polygon:
    return Polygon([offset_position(centre, bearing_degrees, x * width_m / 2, y * length_m / 2) for x, y in shape])
