"""Writes the registry/ directory in the operator format, the only one that does not credit a real registry."""

import csv
from collections.abc import Iterable
from pathlib import Path

from dev.sample.records import SampleRecord

SOURCE_NAME = "Generated sample"
HEADER = "emirate,record_type,date,area,project,building,bedrooms,size_sqm,amount_aed,record_count,source"


def write_records(path: Path, records: Iterable[SampleRecord]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(HEADER.split(","))
        writer.writerows(map(format_record, records))


def format_record(record: SampleRecord) -> list[object]:
    building = record.building
    return [
        building.district.emirate,
        "rent" if record.is_rent else "sale",
        record.date,
        building.district.name,
        building.project,
        building.name,
        record.bedroom_count or "studio",
        record.size_sqm,
        record.amount_aed,
        1,
        SOURCE_NAME,
    ]
