from typing import Annotated

from fastapi import Depends, Request
from pydantic import EmailStr, Field, HttpUrl

from burjlens.accounts.config import CommaSeparatedList
from burjlens.config import EnvironmentSettings


class PageSettings(EnvironmentSettings):
    operator_name: str = "BurjLens"
    operator_email: EmailStr | None = None
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
    apple_team_id: str | None = None
    android_certificate_fingerprints: CommaSeparatedList[str] = Field(default_factory=list)


async def get_page_settings(request: Request) -> PageSettings:
    settings: PageSettings = request.app.state.page_settings
    return settings


AppPageSettings = Annotated[PageSettings, Depends(get_page_settings)]
