from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import requests
from fastapi import Depends, FastAPI, Request

from burjlens.entitlements.app_store import AppStoreVerifier, create_app_store_verifier
from burjlens.entitlements.config import AppStoreSettings, PlayStoreSettings
from burjlens.entitlements.errors import StoreDisabledError
from burjlens.entitlements.play_store import PlayStoreClient, create_play_store_client


@asynccontextmanager
async def manage_store_clients(app: FastAPI) -> AsyncIterator[None]:
    with requests.Session() as http:
        app.state.app_store = create_app_store_verifier(AppStoreSettings())
        app.state.play_store = create_play_store_client(PlayStoreSettings(), http)
        yield


async def get_app_store(request: Request) -> AppStoreVerifier:
    verifier: AppStoreVerifier | None = request.app.state.app_store
    if verifier is None:
        raise StoreDisabledError("APP_STORE_ROOT_CERTIFICATE_PATH")
    return verifier


async def get_play_store(request: Request) -> PlayStoreClient:
    client: PlayStoreClient | None = request.app.state.play_store
    if client is None:
        raise StoreDisabledError("PLAY_STORE_SERVICE_ACCOUNT_PATH")
    return client


AppStore = Annotated[AppStoreVerifier, Depends(get_app_store)]
PlayStore = Annotated[PlayStoreClient, Depends(get_play_store)]
