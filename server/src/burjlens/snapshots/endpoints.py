from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import APIRouter, FastAPI, Path, Request, Response
from fastapi.responses import FileResponse, JSONResponse
from fastapi.routing import APIRoute

from burjlens.config import AppSettings
from burjlens.database import DatabaseSession
from burjlens.errors import ApiError
from burjlens.snapshots.cache import SnapshotCache
from burjlens.snapshots.history import find_building_history
from burjlens.snapshots.negotiation import select_encoding
from burjlens.snapshots.outline_store import GZIP_TILE_SUFFIX, OUTLINE_VERSION_PATTERN, OutlineStore
from burjlens.snapshots.schemas import BUILDING_ID_PATTERN, OUTLINE_TILE_ZOOM, BuildingHistory, OutlineTile, Snapshot

TILE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable", "Vary": "Accept-Encoding"}
HISTORY_CACHE_CONTROL = "public, max-age=3600"

TileIndex = Annotated[int, Path(ge=0, lt=2**OUTLINE_TILE_ZOOM)]


@asynccontextmanager
async def manage_snapshot_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.snapshot_cache = SnapshotCache(app.state.engine)
    yield
    # A running recheck must return its connection before the engine is disposed.
    await app.state.snapshot_cache.wait_for_recheck()


class DirectRoute(APIRoute):
    """Passes the request straight to its endpoint. Dependency resolution would dominate the cost of a 304."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


router = APIRouter(tags=["snapshots"], lifespan=manage_snapshot_cache)


async def get_snapshot(request: Request) -> Response:
    """Returns 404 `snapshot_not_published` before the first snapshot is published."""
    cache: SnapshotCache = request.app.state.snapshot_cache
    snapshot = await cache.get_snapshot()
    if snapshot is None:
        raise ApiError(404, "snapshot_not_published", "No snapshot has been published")
    return snapshot.select_response(request.headers)


router.add_api_route(
    "/snapshot",
    get_snapshot,
    route_class_override=DirectRoute,
    response_model=Snapshot,
    responses={
        200: {
            "headers": {
                "ETag": {"schema": {"type": "string"}},
                "X-Uncompressed-Length": {"description": "Decoded body size in bytes", "schema": {"type": "integer"}},
            }
        },
        304: {"description": "If-None-Match names the current snapshot"},
    },
    openapi_extra={"parameters": [{"name": "If-None-Match", "in": "header", "schema": {"type": "string"}}]},
)


@router.get("/outlines/{outlineVersion}/{x}/{y}.json", response_model=OutlineTile)
def get_outline_tile(
    outline_version: Annotated[str, Path(alias="outlineVersion", pattern=OUTLINE_VERSION_PATTERN)],
    x: TileIndex,
    y: TileIndex,
    request: Request,
    settings: AppSettings,
) -> Response:
    """A tile of a known version is always 200, with no outlines where it has no building."""
    store = OutlineStore(settings.data_directory)
    if not store.has_version(outline_version):
        raise ApiError(404, "outline_version_not_found", f"Unknown outline version {outline_version}")
    tile_path = store.get_tile_path(outline_version, x, y)
    if not tile_path.exists():
        return JSONResponse(OutlineTile(outlines=[]).model_dump(), headers=TILE_HEADERS)
    if select_encoding(request.headers.get("accept-encoding", ""), ("gzip",)) == "gzip":
        headers = {**TILE_HEADERS, "Content-Encoding": "gzip"}
        return FileResponse(tile_path.with_suffix(GZIP_TILE_SUFFIX), headers=headers, media_type="application/json")
    return FileResponse(tile_path, headers=TILE_HEADERS, media_type="application/json")


@router.get("/buildings/{id}/history")
def get_building_history(
    building_id: Annotated[str, Path(alias="id", pattern=BUILDING_ID_PATTERN)],
    session: DatabaseSession,
    response: Response,
) -> BuildingHistory:
    history = find_building_history(session, building_id)
    if history is None:
        raise ApiError(404, "building_not_found", f"The published snapshot has no building {building_id}")
    response.headers["Cache-Control"] = HISTORY_CACHE_CONTROL
    return history
