from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from burjlens.errors import create_error_response

DEFAULT_MAX_BODY_BYTES = 2 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by the API's error body.

    A route overrides the default with `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._limited_app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET route reads a body.
        if scope["type"] != "http" or scope["method"] == "GET":
            await self._app(scope, receive, send)
            return

        is_rejected = False

        async def send_with_error_body(message: Message) -> None:
            nonlocal is_rejected
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_rejected = True
                cause = f"The request body exceeds {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
                await create_error_response(413, "body_too_large", cause)(scope, receive, send)
            elif not is_rejected:
                await send(message)

        await self._limited_app(scope, receive, send_with_error_body)
