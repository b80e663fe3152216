from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from burjlens.database import DatabaseSession
from burjlens.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Returns 503 when the database is unreachable."""
    session.exec(select(1)).one()
    return HealthResponse()
