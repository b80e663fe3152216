"""Reads Dubai Municipality's community polygons, which are published as KML."""

import gzip
import zlib
from dataclasses import dataclass
from pathlib import Path
from xml.etree import ElementTree

from shapely import MultiPolygon, Polygon
from shapely.geometry.base import BaseGeometry

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.registry.files import GZIP_MAGIC_NUMBER


@dataclass(frozen=True)
class District:
    name: str
    name_ar: str | None
    geometry: BaseGeometry


def read_communities(path: Path) -> list[District]:
    """The file may be gzip, whatever its name. GDAL is of no use here: it drops fields whose schema is external."""
    content = path.read_bytes()
    try:
        root = ElementTree.fromstring(gzip.decompress(content) if content.startswith(GZIP_MAGIC_NUMBER) else content)
        districts = [
            district for element in root.iterfind(".//{*}Placemark") if (district := _parse_placemark(element))
        ]
    except (ElementTree.ParseError, EOFError, gzip.BadGzipFile, zlib.error, ValueError) as error:
        raise PipelineError(f"{path.name}: not a readable KML file: {error}") from error
    if not districts:
        raise PipelineError(f"{path.name}: no placemark has a polygon and the field CNAME_E")
    return districts


def _parse_placemark(placemark: ElementTree.Element) -> District | None:
    fields = {field.get("name"): (field.text or "").strip() for field in placemark.iterfind(".//{*}SimpleData")}
    polygons = [
        Polygon(
            _parse_coordinates(polygon.findtext("{*}outerBoundaryIs//{*}coordinates")),
            [_parse_coordinates(hole.text) for hole in polygon.iterfind("{*}innerBoundaryIs//{*}coordinates")],
        )
        for polygon in placemark.iterfind(".//{*}Polygon")
    ]
    if not polygons or not fields.get("CNAME_E"):
        return None
    return District(fields["CNAME_E"], fields.get("CNAME_A") or None, MultiPolygon(polygons))


def _parse_coordinates(text: str | None) -> list[tuple[float, float]]:
    return [(float(lon), float(lat)) for lon, lat, *_ in (point.split(",") for point in (text or "").split())]
