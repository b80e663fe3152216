from pathlib import Path

from burjlens.pipeline.errors import PipelineError


class RegistryFormatError(PipelineError):
    """A registry file that is unrecognized, damaged or ambiguous."""

    def __init__(self, path: Path, cause: str) -> None:
        super().__init__(f"{path.name}: {cause}")
