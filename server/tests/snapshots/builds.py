"""Writes small builds in the layout of `burjlens snapshot build`."""

from datetime import date

from sqlmodel import Session, select

from burjlens.snapshots.models import PublishedSnapshot
from burjlens.snapshots.schemas import (
    Area,
    Building,
    History,
    HistoryPoint,
    HistorySeries,
    Outline,
    OutlineTile,
    PortalIds,
    PriceEstimate,
    Snapshot,
)

AS_OF = date(2026, 7, 31)
TILE_X, TILE_Y = 21415, 14012


def create_series(value_aed, aggregation_level):
    points = [HistoryPoint(quarter="2026-Q2", value_aed=value_aed, sample_size=12)]
    return HistorySeries(metric="RENT", bedroom_count=1, aggregation_level=aggregation_level, points=points)


def create_building(index):
    return Building(
        id=f"way-{index}",
        name=f"Tower {index}",
        name_ar=None,
        aliases=[],
        area_id="downtown",
        emirate="DXB",
        lat=25.19,
        lon=55.27,
        height_m=100,
        portal_ids=PortalIds(),
        updated_at=AS_OF,
    )


def create_estimate(building_id, rent_aed_year, buy_aed):
    return PriceEstimate(
        building_id=building_id,
        bedroom="STUDIO_1BR",
        is_studio=False,
        rent_aed_year=rent_aed_year,
        buy_aed=buy_aed,
        price_per_sqft_aed=None,
        gross_yield_pct=None,
        size_sqft=None,
        sample_size=12,
        as_of=AS_OF,
        rent_statistics=None,
        buy_statistics=None,
    )


def write_build(
    directory, *, building_count=10, rent_aed_year=100_000, buy_aed=2_000_000, is_sample=False, outline_version="v1"
):
    buildings = [create_building(index) for index in range(building_count)]
    area = Area(id="downtown", name="Downtown", name_ar=None, aliases=[], emirate="DXB", portal_area_ids=PortalIds())
    snapshot = Snapshot(
        as_of=AS_OF,
        is_sample=is_sample,
        outline_version=outline_version,
        sources=[],
        areas=[area],
        buildings=buildings,
        estimates=[create_estimate(building.id, rent_aed_year, buy_aed) for building in buildings],
        area_estimates=[],
        cost_assumptions=[],
    )
    history = History(
        buildings={"way-0": [create_series(rent_aed_year or 0, "BUILDING")]},
        areas={"downtown": [create_series(90_000, "AREA")]},
    )
    tile = OutlineTile(outlines=[Outline(id="way-0", height_m=100, ring=[55.27, 25.19, 55.28, 25.19, 55.28, 25.2])])

    tile_path = directory / "outlines" / str(TILE_X) / f"{TILE_Y}.json"
    tile_path.parent.mkdir(parents=True, exist_ok=True)
    tile_path.write_text(tile.model_dump_json())
    (directory / "snapshot.json").write_text(snapshot.model_dump_json())
    (directory / "history.json").write_text(history.model_dump_json())
    return directory


def get_published_id(engine):
    with Session(engine) as session:
        return session.exec(select(PublishedSnapshot.id)).one_or_none()
