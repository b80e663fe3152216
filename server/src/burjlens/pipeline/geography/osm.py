"""Reads tagged nodes and polygons from an OpenStreetMap extract."""

import tempfile
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from shapely.geometry.base import BaseGeometry

from burjlens.pipeline.errors import PipelineError

# West, south, east, north. The production extract also covers five neighbouring countries.
UAE_BOUNDS = (51.0, 22.5, 56.6, 26.3)
DRIVER_CONFIG_PATH = Path(__file__).with_name("osmconf.ini")
PBF_FILE_NAME = "buildings.osm.pbf"
EXTRACT_FILE_NAMES = (PBF_FILE_NAME, "buildings.osm")


@dataclass(frozen=True, slots=True)
class OsmElement:
    id: str
    tags: dict[str, str]
    geometry: BaseGeometry


def find_extract(geography_directory: Path) -> Path:
    for file_name in EXTRACT_FILE_NAMES:
        if (geography_directory / file_name).is_file():
            return geography_directory / file_name
    raise PipelineError(f"{geography_directory}: missing {' or '.join(EXTRACT_FILE_NAMES)}")


def read_elements(osm_path: Path, layer: Literal["points", "multipolygons"], where: str) -> list[OsmElement]:
    """Return the elements within UAE_BOUNDS that satisfy `where`, an OGR SQL condition on the tags in osmconf.ini."""
    # The driver otherwise writes its node index to the working directory, which may be read-only.
    pyogrio.set_gdal_config_options({"CPL_TMPDIR": tempfile.gettempdir()})
    try:
        metadata, _, geometries, columns = pyogrio.raw.read(
            osm_path,
            layer=layer,
            where=where,
            bbox=UAE_BOUNDS,
            CONFIG_FILE=str(DRIVER_CONFIG_PATH),
            # The custom index is faster, but needs ascending node ids, which editors' XML files lack.
            USE_CUSTOM_INDEXING=osm_path.suffix == ".pbf",
        )
    except (DataSourceError, DataLayerError) as error:
        raise PipelineError(f"{osm_path.name}: not a readable OpenStreetMap file: {error}") from error

    keys = list(metadata["fields"])
    elements = []
    for geometry, *values in zip(shapely.from_wkb(geometries, on_invalid="ignore"), *columns, strict=True):
        if geometry is None or geometry.is_empty:
            continue
        tags = {key: value for key, value in zip(keys, values, strict=True) if value}
        if "osm_way_id" in tags:
            element_id = f"way-{tags.pop('osm_way_id')}"
        else:
            element_id = f"{'node' if layer == 'points' else 'relation'}-{tags.pop('osm_id')}"
        elements.append(OsmElement(element_id, tags, geometry))
    return elements
