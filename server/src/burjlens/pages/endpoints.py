from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request
from fastapi.responses import HTMLResponse, JSONResponse

from burjlens.accounts.config import APP_BUNDLE_ID
from burjlens.errors import ApiError
from burjlens.pages import deletion
from burjlens.pages.building_index import BuildingIndex
from burjlens.pages.config import AppPageSettings, PageSettings
from burjlens.pages.rendering import Pages


@asynccontextmanager
async def load_page_state(app: FastAPI) -> AsyncIterator[None]:
    app.state.page_settings = PageSettings()
    app.state.building_index = BuildingIndex(app.state.engine)
    yield


# Browsers and the operating systems read these routes. The app does not, so they stay out of its generated types.
router = APIRouter(lifespan=load_page_state, include_in_schema=False)
router.include_router(deletion.router)


@router.get("/terms")
def show_terms(pages: Pages) -> HTMLResponse:
    return pages.render_page("terms")


@router.get("/privacy")
def show_privacy_policy(pages: Pages) -> HTMLResponse:
    return pages.render_page("privacy")


@router.get("/b/{building_id}")
def show_shared_building(building_id: str, pages: Pages, request: Request) -> HTMLResponse:
    index: BuildingIndex = request.app.state.building_index
    entry = index.find_building(building_id)
    if entry is None:
        return pages.render_page("unknown_building", 404)
    return pages.render_page("building", building=entry.building, area=entry.area)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_site_association(settings: AppPageSettings) -> JSONResponse:
    if not settings.apple_team_id:
        raise ApiError(404, "not_configured", "Universal links are disabled: APPLE_TEAM_ID is not set")
    details = {"appIDs": [f"{settings.apple_team_id}.{APP_BUNDLE_ID}"], "components": [{"/": "/b/*"}]}
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(settings: AppPageSettings) -> JSONResponse:
    if not settings.android_certificate_fingerprints:
        raise ApiError(404, "not_configured", "App links are disabled: ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": APP_BUNDLE_ID,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
