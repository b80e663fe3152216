from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from burjlens.accounts.schemas import Language
from burjlens.pages.config import AppPageSettings

TEMPLATES = Environment(loader=PackageLoader("burjlens.pages"), autoescape=True, undefined=StrictUndefined)
RESPONSE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


async def select_language(request: Request) -> Language:
    """The `lang` query parameter, else the browser's first language."""
    tag = request.query_params.get("lang") or request.headers.get("accept-language", "")
    return Language.ARABIC if tag.startswith(Language.ARABIC) else Language.ENGLISH


@dataclass
class PageRenderer:
    language: Annotated[Language, Depends(select_language)]
    settings: AppPageSettings

    def render_page(
        self, name: str, status_code: int = 200, headers: Mapping[str, str] | None = None, **context: object
    ) -> HTMLResponse:
        template = TEMPLATES.get_template(f"{self.language}/{name}.html")
        html = template.render(language=self.language, settings=self.settings, **context)
        return HTMLResponse(html, status_code, {**RESPONSE_HEADERS, **(headers or {})})


Pages = Annotated[PageRenderer, Depends()]
