from datetime import date

import pytest

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.records import FileReport
from burjlens.pipeline.registry import RegistryFormatError, read_registry, validate_registry_file
from tests.pipeline.registry.factories import (
    ADREC_SALE,
    BULK_SALE,
    OPERATOR_RECORD,
    format_csv,
    read_directory,
    write_file,
)


def test_reports_each_file_by_its_relative_path(tmp_path):
    write_file(tmp_path / "dubai-sales/part-1.csv", format_csv(BULK_SALE, BULK_SALE | {"trans_group_en": "Gifts"}))

    with read_registry(tmp_path) as registry:
        assert registry.file_reports == [FileReport("dubai-sales/part-1.csv", "Dubai bulk sales", 2, 1, {"gift": 1})]


def test_credits_a_source_with_its_newest_usable_record(tmp_path):
    rows = [
        OPERATOR_RECORD,
        OPERATOR_RECORD | {"date": "2026-01-31", "record_count": "12"},
        OPERATOR_RECORD | {"date": "2205-01-01"},
    ]
    write_file(tmp_path / "records.csv", format_csv(*rows))

    with read_registry(tmp_path) as registry:
        assert [source.model_dump(by_alias=False) for source in registry.sources] == [
            {
                "name": "Example Registry",
                "kind": "SALES",
                "emirate": "SHJ",
                "as_of": date(2026, 3, 25),
                "record_count": 13,
            }
        ]


def test_ignores_dot_files_and_dot_directories(tmp_path):
    write_file(tmp_path / "records.csv", format_csv(BULK_SALE))
    write_file(tmp_path / ".partial.csv", "transaction_id,act")
    write_file(tmp_path / ".staging/partial.csv", "transaction_id,act")

    assert len(read_directory(tmp_path).records) == 1


def test_writes_nothing_into_the_registry_directory(tmp_path):
    path = write_file(tmp_path / "records.csv", format_csv(BULK_SALE))

    with read_registry(tmp_path):
        assert list(tmp_path.iterdir()) == [path]


def test_rejects_a_directory_without_files(tmp_path):
    with pytest.raises(PipelineError, match="no registry files"):
        read_directory(tmp_path / "absent")


def test_validation_returns_the_report_of_a_usable_file(tmp_path):
    path = write_file(tmp_path / "upload.csv", format_csv(ADREC_SALE))

    assert validate_registry_file(path) == FileReport("upload.csv", "ADREC sales", 1, 1, {})


def test_validation_rejects_a_file_without_a_usable_record(tmp_path):
    path = write_file(tmp_path / "upload.csv", format_csv(ADREC_SALE | {"Property Type": "villa"}))

    with pytest.raises(RegistryFormatError, match=r"^upload\.csv: no usable records.*not_apartment: 1"):
        validate_registry_file(path)
