import gzip
from datetime import timedelta

import pytest

from burjlens.sources.client import DownloadError
from burjlens.sources.download import download_sources
from burjlens.sources.dubai_portal import SALES_DATASET
from burjlens.sources.staging import open_staging_area
from tests.sources.fake_publisher import create_registry_csv

NEW_PARTS = [gzip.compress(create_registry_csv(amount_aed)) for amount_aed in (1_600_000, 1_700_000, 1_800_000)]


@pytest.fixture
def download(publisher, tmp_path, monkeypatch):
    def write_areas(osm_path, communities_path, output_path):
        output_path.write_bytes(b"areas of " + osm_path.read_bytes())

    monkeypatch.setattr("burjlens.sources.download.create_areas_file", write_areas)
    return lambda **options: download_sources(tmp_path, publisher.create_settings(), lambda _: None, **options)


def read_files(directory):
    return {str(path.relative_to(directory)): path.read_bytes() for path in directory.rglob("*") if path.is_file()}


def read_sales_parts(data_directory):
    return [path.read_bytes() for path in sorted(data_directory.glob("registry/dubai-sales/*.csv.gz"))]


def add_new_export(publisher, parts=NEW_PARTS):
    return [
        publisher.add_part(SALES_DATASET, f"sales_2026-08-01_{index + 1:04}", part) for index, part in enumerate(parts)
    ]


def test_creates_a_complete_data_directory(download, tmp_path):
    assert download() == []
    assert {name for name in read_files(tmp_path) if "/." not in name} == {
        "registry/dubai-sales/dubai-sales-0001.csv.gz",
        "registry/dubai-rents/dubai-rents-0001.csv.gz",
        "registry/ajman-sales/ajman-sales.csv",
        "geography/buildings.osm.pbf",
        "geography/areas.geojson",
    }


def test_takes_every_part_of_only_the_newest_export_across_listing_pages(download, publisher, tmp_path):
    add_new_export(publisher)

    download()

    assert read_sales_parts(tmp_path) == NEW_PARTS


def test_an_export_with_fewer_parts_leaves_no_part_of_the_previous_one(download, publisher, tmp_path):
    add_new_export(publisher)
    download()
    publisher.add_part(SALES_DATASET, "sales_2026-09-01_0001", NEW_PARTS[2])

    download()

    assert read_sales_parts(tmp_path) == [NEW_PARTS[2]]


def test_does_not_download_an_unchanged_export_again(download, publisher):
    [path] = add_new_export(publisher, NEW_PARTS[:1])

    download()
    download()

    assert publisher.request_counts[path] == 1


def test_downloads_an_export_again_when_a_part_was_deleted(download, tmp_path):
    download()
    (tmp_path / "registry/dubai-sales/dubai-sales-0001.csv.gz").unlink()

    download()

    assert len(read_sales_parts(tmp_path)) == 1


def test_accepts_plain_csv_under_a_gzip_name(download, publisher, tmp_path):
    add_new_export(publisher, [create_registry_csv()])

    download()

    assert read_sales_parts(tmp_path) == [create_registry_csv()]


@pytest.mark.parametrize(
    "fault",
    [403, 429, 503, "disconnect", NEW_PARTS[0][:-9], NEW_PARTS[0][:-8] + bytes(8), b"<html>Maintenance</html>" * 20],
    ids=["expired", "throttled", "unavailable", "disconnect", "truncated", "checksum", "html"],
)
def test_retries_a_part_with_a_fresh_url(download, publisher, tmp_path, fault):
    [path] = add_new_export(publisher, NEW_PARTS[:1])
    publisher.faults[path] = [fault, fault]

    download()

    assert read_sales_parts(tmp_path) == NEW_PARTS[:1]


@pytest.mark.parametrize("fault", [502, b"<html>Maintenance</html>"])
def test_retries_the_listing(download, publisher, fault):
    publisher.faults["/listing"] = [fault]

    assert download() == []


def test_does_not_retry_a_missing_file(download, publisher):
    publisher.faults["/ajman"] = [404]

    assert download() == ["ajman-sales.csv: HTTP 404 from 127.0.0.1"]


def test_a_part_that_keeps_failing_leaves_every_file_as_it_was(download, publisher, tmp_path):
    download()
    expected_files = read_files(tmp_path)
    publisher.faults[add_new_export(publisher)[-1]] = ["disconnect"] * 3

    [failure] = download()

    assert failure.startswith("dubai-sales-0003.csv.gz: ")
    assert read_files(tmp_path) == expected_files


def test_rejects_an_export_with_a_part_that_has_no_csv_file(download, publisher):
    add_new_export(publisher)
    publisher.parts[SALES_DATASET.id]["sales_2026-08-01_0002"].pop()

    assert download() == ["dubai-sales: sales_2026-08-01_0002 has no .csv file"]


def test_rejects_an_export_with_a_missing_part(download, publisher):
    add_new_export(publisher)
    del publisher.parts[SALES_DATASET.id]["sales_2026-08-01_0001"]

    assert download() == ["dubai-sales: sales_2026-08-01 lacks the parts [1]"]


def test_retries_plain_csv_that_is_shorter_than_listed(download, publisher, tmp_path):
    content = create_registry_csv() + create_registry_csv().splitlines(keepends=True)[1]
    [path] = add_new_export(publisher, [content])
    publisher.faults[path] = [create_registry_csv()]

    download()

    assert read_sales_parts(tmp_path) == [content]


def test_a_failed_source_does_not_stop_the_others(download, publisher, tmp_path):
    publisher.faults["/ajman"] = [500] * 3

    download()

    assert (tmp_path / "geography/areas.geojson").read_bytes() == b"areas of extract"


def test_keeps_the_files_of_the_operator(download, tmp_path):
    upload_path = tmp_path / "registry/uploads/sharjah.csv"
    upload_path.parent.mkdir(parents=True)
    upload_path.touch()

    download()

    assert upload_path.exists()


def test_keeps_geography_that_is_younger_than_the_maximum_age(download, publisher):
    download()

    download(max_geography_age=timedelta(days=1))

    assert publisher.request_counts["/osm"] == 1


def test_restores_a_source_whose_replacement_was_killed(download, publisher, tmp_path):
    download()
    expected_files = read_files(tmp_path)
    (tmp_path / ".downloads/backup").mkdir()
    (tmp_path / "registry/ajman-sales").rename(tmp_path / ".downloads/backup/ajman-sales")
    (tmp_path / ".downloads/partial").mkdir()
    (tmp_path / ".downloads/partial/ajman-sales.csv").touch()
    publisher.faults["/ajman"] = [404]

    download()

    assert read_files(tmp_path) == expected_files


def test_rejects_a_second_download_into_the_same_directory(download, tmp_path):
    with open_staging_area(tmp_path), pytest.raises(DownloadError, match="Another download"):
        download()
