from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI, Request
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from burjlens.config import AppSettings
from burjlens.errors import ApiError
from burjlens.pipeline.errors import PipelineError
from burjlens.registry_uploads.authorization import OperatorSettings, require_operator
from burjlens.registry_uploads.schemas import RegistryFileResponse
from burjlens.registry_uploads.service import store_registry_file

MAX_UPLOAD_BYTES = 256 * 1024 * 1024
UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}


@asynccontextmanager
async def load_operator_settings(app: FastAPI) -> AsyncIterator[None]:
    app.state.operator_settings = OperatorSettings()
    yield


router = APIRouter(tags=["registry_uploads"], lifespan=load_operator_settings)


# The form is not a declared parameter, because FastAPI would read the whole body before it checks the token.
@router.post(
    "/admin/registry-files",
    status_code=201,
    dependencies=[Depends(require_operator)],
    max_body_size=MAX_UPLOAD_BYTES,
    openapi_extra={
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}
    },
)
async def upload_registry_file(request: Request, settings: AppSettings) -> RegistryFileResponse:
    """Adds a registry file, plain or gzip, to the inputs of the next build."""
    async with request.form(max_files=1, max_fields=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ApiError(422, "invalid_request", "body.file: a multipart file is required")
        try:
            path = await run_in_threadpool(store_registry_file, file.file, file.filename or "", settings.data_directory)
        except PipelineError as error:
            raise ApiError(422, "invalid_registry_file", str(error)) from error
    return RegistryFileResponse(path=str(path.relative_to(settings.data_directory)), size_bytes=path.stat().st_size)
