"""Assigns the listings portals' ids from the operator's portal-ids.csv and the built-in table of main areas."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.geography.area_names import create_area_key
from burjlens.pipeline.geography.areas import AreaIndex
from burjlens.pipeline.linking.names import compare_developments, parse_name
from burjlens.pipeline.tables import read_table
from burjlens.snapshots.schemas import Area, Building, Emirate, PortalIds

PORTAL_IDS_FILE_NAME = "portal-ids.csv"
BUILT_IN_TABLE_PATH = Path(__file__).with_name("area_portal_ids.csv")
COLUMNS = ("emirate", "entity_type", "name", "portal_a", "portal_b")
# The app puts both ids into URLs.
VALID_VALUES = {
    "emirate": re.compile("|".join(Emirate)),
    "entity_type": re.compile("area|building"),
    "name": re.compile(".+"),
    "portal_a": re.compile(r"(?:[a-z0-9-]+(?:/[a-z0-9-]+)*)?"),
    "portal_b": re.compile("[0-9]*"),
}


@dataclass(frozen=True)
class PortalPage:
    emirate: Emirate
    is_area: bool
    name: str
    ids: PortalIds


def read_portal_pages(path: Path) -> list[PortalPage]:
    """The file is optional."""
    pages = []
    for row in read_table(path, COLUMNS) if path.is_file() else []:
        for column, pattern in VALID_VALUES.items():
            if not pattern.fullmatch(row[column]):
                raise PipelineError(f"{path.name}: invalid {column} {row[column]!r} in the row for {row['name']!r}")
        name = re.sub(r" \(.*\)$", "", row["name"])
        pages.append(PortalPage(Emirate(row["emirate"]), row["entity_type"] == "area", name, _create_ids(row)))
    return pages


def assign_area_ids(areas: Iterable[Area], pages: Sequence[PortalPage]) -> None:
    """A page that matches only an alias covers a part of the area (JBR in Dubai Marina), and is not used."""
    built_in_ids = {row["area_id"]: _create_ids(row) for row in read_table(BUILT_IN_TABLE_PATH)}
    file_ids = {(page.emirate, create_area_key(page.name)): page.ids for page in pages if page.is_area}
    for area in areas:
        candidates = [file_ids.get((area.emirate, create_area_key(area.name))), built_in_ids.get(area.id)]
        area.portal_area_ids = _merge_ids(list(filter(None, candidates)))


def assign_building_ids(buildings: Iterable[Building], pages: Sequence[PortalPage], area_index: AreaIndex) -> None:
    """Give a building its own page, or else its development's. A name that several areas share gets no page."""
    buildings_by_stem = defaultdict(list)
    for building in buildings:
        if building.name and parse_name(building.name).stem:
            buildings_by_stem[building.emirate, parse_name(building.name).stem].append(building)
    area_names = {page.ids.portal_a: page.name for page in pages if page.is_area}

    # A tower's page ("Marina Gate 1") comes before its development's ("Marina Gate").
    for page in sorted(pages, key=lambda page: -len(parse_name(page.name).designators)):
        if page.is_area:
            continue
        page_name = parse_name(page.name)
        area = _find_page_area(page, area_names, area_index)
        matching = [
            building
            for building in buildings_by_stem[page.emirate, page_name.stem]
            if compare_developments(page_name, name := parse_name(building.name or ""))
            and page_name.designators == name.designators[: len(page_name.designators)]
            and (area is None or area.id == building.area_id)
        ]
        if len({building.area_id for building in matching}) == 1:
            for building in matching:
                building.portal_ids = _merge_ids([building.portal_ids, page.ids])


def _find_page_area(page: PortalPage, area_names: dict[str | None, str], area_index: AreaIndex) -> Area | None:
    """A path starts with the emirate and the area: dubai/downtown-dubai/29-boulevard."""
    area_path = "/".join((page.ids.portal_a or "").split("/")[:2])
    return area_index.find_by_name(page.emirate, area_names.get(area_path) or area_path.rpartition("/")[2])


def _create_ids(row: dict[str, str]) -> PortalIds:
    return PortalIds(portal_a=row["portal_a"] or None, portal_b=row["portal_b"] or None)


def _merge_ids(candidates: Sequence[PortalIds]) -> PortalIds:
    return PortalIds(
        portal_a=next((ids.portal_a for ids in candidates if ids.portal_a), None),
        portal_b=next((ids.portal_b for ids in candidates if ids.portal_b), None),
    )
