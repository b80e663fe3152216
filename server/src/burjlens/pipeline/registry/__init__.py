"""Reads land-registry files into the `records` table. docs/registry-formats.md is the reference."""

from burjlens.pipeline.registry.errors import RegistryFormatError
from burjlens.pipeline.registry.reader import read_registry, validate_registry_file

__all__ = ["RegistryFormatError", "read_registry", "validate_registry_file"]
