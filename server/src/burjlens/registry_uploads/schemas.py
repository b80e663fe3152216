from pydantic import Field

from burjlens.schemas import ApiModel


class RegistryFileResponse(ApiModel):
    path: str = Field(description="Where the file is stored, relative to DATA_DIRECTORY")
    size_bytes: int
