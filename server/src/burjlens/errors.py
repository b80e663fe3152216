"""The error body that every endpoint shares."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from burjlens.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(HTTPException):
    """An expected failure. `code` is stable, and clients branch on it."""

    def __init__(self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code, headers)


def describe_validation_error(error: ValidationError | RequestValidationError) -> str:
    message = "; ".join(
        f"{'.'.join(map(str, cause['loc'])) or 'content'}: {cause['msg']}"
        for cause in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    # A message can quote the input, and a lone surrogate in it cannot be encoded as UTF-8.
    return message.encode(errors="replace").decode()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = error.code if isinstance(error, ApiError) else HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(422, "invalid_request", describe_validation_error(error))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return create_error_response(503, "database_unavailable", "The database is unavailable", {"Retry-After": "1"})

    # Starlette re-raises the exception after this response, so it is still logged.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(500, "internal_server_error", "The server failed to process the request")
