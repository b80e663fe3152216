import json
from pathlib import Path
from random import Random

from burjlens.pipeline.build import SAMPLE_MARKER_FILE_NAME
from dev.sample.buildings import generate_buildings
from dev.sample.districts import District, read_models
from dev.sample.geography_files import write_areas, write_outlines
from dev.sample.records import generate_records
from dev.sample.registry_files import write_records


def generate_sample(data_directory: Path, building_count: int = 5_500, seed: int = 1) -> None:
    """Writes a data directory with `building_count` apartment buildings. Equal arguments give identical files.

    Replaces an earlier sample in `data_directory`, and refuses any other content, which could be real records.
    """
    marker_path = data_directory / SAMPLE_MARKER_FILE_NAME
    if not marker_path.exists() and any(data_directory.glob("*")):
        raise FileExistsError(f"data_directory {data_directory} is not empty and has no {marker_path.name}")

    random = Random(seed)
    districts = read_models("districts.csv", District)
    buildings = generate_buildings(districts, building_count, random)
    records = (record for building in buildings for record in generate_records(building, random))

    geography_directory, registry_directory = data_directory / "geography", data_directory / "registry"
    geography_directory.mkdir(parents=True, exist_ok=True)
    registry_directory.mkdir(exist_ok=True)
    # The marker is written first, so that an interrupted run leaves no generated records that pass as real.
    marker = {"buildingCount": building_count, "seed": seed}
    marker_path.write_text(json.dumps(marker), encoding="utf-8")
    write_areas(geography_directory / "areas.geojson", districts)
    write_outlines(geography_directory / "buildings.osm", buildings)
    write_records(registry_directory / "sample-records.csv", records)
