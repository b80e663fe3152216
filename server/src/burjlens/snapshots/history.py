from typing import Any

from sqlmodel import Session, col, delete, select

from burjlens.snapshots.models import AreaHistoryRecord, BuildingHistoryRecord
from burjlens.snapshots.schemas import Building, BuildingHistory, History, HistorySeries


def replace_history(session: Session, buildings: list[Building], history: History) -> None:
    session.exec(delete(BuildingHistoryRecord))
    session.exec(delete(AreaHistoryRecord))
    session.add_all(
        AreaHistoryRecord(area_id=area_id, series=_serialize_series(series))
        for area_id, series in history.areas.items()
    )
    session.add_all(
        BuildingHistoryRecord(
            building_id=building.id,
            area_id=building.area_id,
            series=_serialize_series(history.buildings.get(building.id, [])),
        )
        for building in buildings
    )


def find_building_history(session: Session, building_id: str) -> BuildingHistory | None:
    # One statement, so that both parts come from the same snapshot while another is being published.
    row = session.exec(
        select(BuildingHistoryRecord.series, AreaHistoryRecord.series)
        .outerjoin(AreaHistoryRecord, col(AreaHistoryRecord.area_id) == BuildingHistoryRecord.area_id)
        .where(BuildingHistoryRecord.building_id == building_id)
    ).one_or_none()
    if row is None:
        return None
    building_series, area_series = row
    return BuildingHistory.model_validate({"building": building_series, "area": area_series or []})


def _serialize_series(series: list[HistorySeries]) -> list[dict[str, Any]]:
    return [item.model_dump(mode="json") for item in series]
