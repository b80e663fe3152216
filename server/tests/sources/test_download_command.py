import json

from typer.testing import CliRunner

from burjlens import cli
from tests.pipeline.geography.emirates import DUBAI_M, EMIRATES, SHARJAH_M, create_district
from tests.pipeline.map_factories import create_building
from tests.sources.fake_publisher import create_pbf_extract


def test_a_download_builds_into_a_snapshot_with_the_extracted_areas(publisher, tmp_path):
    district = create_district("Al Khan", SHARJAH_M, size_m=1000)
    towers = [create_building("Test Tower", east_m=SHARJAH_M), create_building("Other Tower", east_m=DUBAI_M + 500)]
    publisher.files["/osm"] = create_pbf_extract(tmp_path, [*EMIRATES, district, *towers])
    runner = CliRunner(env=publisher.create_environment() | {"DATA_DIRECTORY": str(tmp_path / "data")})

    download_result = runner.invoke(cli.app, ["sources", "download"])
    build_result = runner.invoke(cli.app, ["snapshot", "build", "--output-directory", str(tmp_path / "build")])

    assert (download_result.exit_code, build_result.exit_code) == (0, 0), download_result.output + build_result.output
    buildings = json.loads((tmp_path / "build" / "snapshot.json").read_bytes())["buildings"]
    assert {building["name"]: building["areaId"] for building in buildings} == {
        "Test Tower": "shj-al-khan",
        "Other Tower": "dxb-downtown-dubai",
    }
