from collections.abc import Iterable
from typing import cast

import psycopg
from pydantic import TypeAdapter
from sqlmodel import Session, col, delete, select

from burjlens.snapshots.models import AreaHistoryRecord, BuildingHistoryRecord
from burjlens.snapshots.schemas import Building, BuildingHistory, History, HistorySeries

SERIES_ADAPTER = TypeAdapter(list[HistorySeries])


def replace_history(session: Session, buildings: list[Building], history: History) -> None:
    session.exec(delete(BuildingHistoryRecord))
    session.exec(delete(AreaHistoryRecord))
    area_rows = ((area_id, _serialize_series(series)) for area_id, series in history.areas.items())
    _copy_rows(session, "COPY area_history (area_id, series) FROM STDIN", area_rows)
    building_rows = (
        (building.id, building.area_id, _serialize_series(history.buildings.get(building.id, [])))
        for building in buildings
    )
    _copy_rows(session, "COPY building_history (building_id, area_id, series) FROM STDIN", building_rows)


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


def _serialize_series(series: list[HistorySeries]) -> str:
    return SERIES_ADAPTER.dump_json(series).decode()


def _copy_rows(session: Session, statement: str, rows: Iterable[tuple[str, ...]]) -> None:
    """Runs in the session's transaction. ORM inserts would take most of the time of a publish."""
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
