"""Parses the `height` and `building:levels` tags as mappers write them."""

import re
from collections.abc import Mapping
from functools import cache

METRES_PER_LEVEL = 3.2
METRES_PER_FOOT = 0.3048
# The tallest building, Burj Khalifa, has 828 m and 163 levels.
MAX_HEIGHT_M = 1000
MAX_LEVEL_COUNT = 200

HEIGHT = re.compile(r"~?\s*(?P<value>\d+(?:[.,]\d+)?)\s*(?:m|meters?|metres?|(?P<feet>ft|feet|'))?\.?")
# One term of "2B+G+4P+20+R": basements, ground, mezzanine, podium levels, typical floors, roof.
LEVEL_TERM = re.compile(r"(?P<count>\d+(?:\.\d+)?)?\s*(?P<label>[a-z]*)")
UNCOUNTED_LABELS = {"b", "basement", "basements", "r", "rf", "roof"}
SINGLE_LEVEL_LABELS = {"g", "gf", "ground", "m", "mezzanine", "p", "podium", "hc", "ph"}


def get_height_m(tags: Mapping[str, str]) -> float | None:
    height_m = parse_height(tags.get("height", ""))
    if height_m is not None:
        return height_m
    # "G+12" is also found in `height`.
    level_count = parse_level_count(tags.get("building:levels", ""))
    if level_count is None and "+" in tags.get("height", ""):
        level_count = parse_level_count(tags["height"])
    return None if level_count is None else round(level_count * METRES_PER_LEVEL, 1)


@cache
def parse_height(text: str) -> float | None:
    """Return metres, or None where `text` is not a plausible height. Of a list ("30;45"), the largest value counts."""
    matches = (HEIGHT.fullmatch(part.strip()) for part in text.lower().split(";"))
    heights = [
        float(match["value"].replace(",", ".")) * (METRES_PER_FOOT if match["feet"] else 1)
        for match in matches
        if match
    ]
    height_m = round(max(heights, default=0), 1)
    return height_m if 0 < height_m <= MAX_HEIGHT_M else None


@cache
def parse_level_count(text: str) -> float | None:
    """Return the levels above ground. Of a list or range ("4;12", "10-12"), the largest value counts."""
    if text.lstrip().startswith("-"):
        return None
    level_count = max(sum(map(_count_levels, part.split("+"))) for part in re.split(r"[;,-]", text.lower()))
    return level_count if 0 < level_count <= MAX_LEVEL_COUNT else None


def _count_levels(term: str) -> float:
    match = LEVEL_TERM.fullmatch(term.strip())
    if match is None or match["label"] in UNCOUNTED_LABELS:
        return 0
    if match["count"]:
        return float(match["count"])
    return 1 if match["label"] in SINGLE_LEVEL_LABELS else 0
