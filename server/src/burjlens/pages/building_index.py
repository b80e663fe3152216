"""The buildings of the published snapshot by id, indexed once per snapshot."""

import gzip
import threading
from dataclasses import dataclass

from sqlalchemy import Engine
from sqlmodel import Session, select

from burjlens.schemas import ApiModel
from burjlens.snapshots.models import PublishedSnapshot
from burjlens.snapshots.schemas import Area, Building


class SnapshotEntities(ApiModel):
    areas: list[Area]
    buildings: list[Building]


@dataclass(frozen=True)
class BuildingWithArea:
    building: Building
    area: Area


class BuildingIndex:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._lock = threading.Lock()
        self._snapshot_id = ""
        self._entries: dict[str, BuildingWithArea] = {}

    def find_building(self, building_id: str) -> BuildingWithArea | None:
        with self._lock, Session(self._engine) as session:
            newer = session.exec(select(PublishedSnapshot).where(PublishedSnapshot.id != self._snapshot_id)).first()
            if newer:
                entities = SnapshotEntities.model_validate_json(gzip.decompress(newer.gzip_body))
                areas = {area.id: area for area in entities.areas}
                self._entries = {item.id: BuildingWithArea(item, areas[item.area_id]) for item in entities.buildings}
                self._snapshot_id = newer.id
            return self._entries.get(building_id)
