"""Writes the registry/ directory: the two bulk formats for Dubai, and the operator format for other emirates."""

import csv
from collections.abc import Callable
from pathlib import Path

from burjlens.snapshots.schemas import Emirate
from dev.sample.records import SampleRecord

SOURCE_NAME = "Generated sample"

# Indexed by bedroom count, in each format's spelling.
SALE_ROOM_LABELS = ["Studio", "1 B/R", "2 B/R", "3 B/R"]
RENT_ROOM_LABELS = ["Studio", "1bed room+Hall", "2 bed rooms+hall", "3 bed rooms+hall"]
OPERATOR_ROOM_LABELS = ["studio", "1", "2", "3"]

CsvRow = dict[str, object]


def write_registry(registry_directory: Path, records: list[SampleRecord]) -> None:
    dubai_records = [record for record in records if record.building.district.emirate == Emirate.DXB]
    other_records = [record for record in records if record.building.district.emirate != Emirate.DXB]
    dubai_sales = [record for record in dubai_records if not record.is_rent]
    dubai_rents = [record for record in dubai_records if record.is_rent]
    write_csv(registry_directory / "sample-dubai-sales.csv", dubai_sales, format_bulk_sale)
    write_csv(registry_directory / "sample-dubai-rents.csv", dubai_rents, format_bulk_rent)
    write_csv(registry_directory / "sample-other-emirates.csv", other_records, format_operator_record)


def write_csv(path: Path, records: list[SampleRecord], format_row: Callable[[SampleRecord, int], CsvRow]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file)
        for index, record in enumerate(records):
            row = format_row(record, index)
            if index == 0:
                writer.writerow(row.keys())
            writer.writerow(row.values())


def format_bulk_sale(record: SampleRecord, index: int) -> CsvRow:
    return {
        "transaction_id": f"SAMPLE-{index}",
        "instance_date": record.date,
        "trans_group_en": "Sales",
        "procedure_name_en": "Sell",
        "reg_type_en": "Existing Properties",
        "property_type_en": "Unit",
        "property_sub_type_en": "Flat",
        "area_name_en": record.building.district.name,
        "project_name_en": record.building.project,
        "building_name_en": record.building.name,
        "building_name_ar": record.building.name_ar,
        "rooms_en": SALE_ROOM_LABELS[record.bedroom_count],
        "procedure_area": record.size_sqm,
        "actual_worth": record.amount_aed,
    }


def format_bulk_rent(record: SampleRecord, index: int) -> CsvRow:
    return {
        "contract_id": f"SAMPLE-{index}",
        "line_number": 1,
        "no_of_prop": 1,
        "contract_start_date": record.date,
        "contract_reg_type_en": "Renew" if record.is_renewal else "New",
        "ejari_property_type_en": "Flat",
        "ejari_property_sub_type_en": RENT_ROOM_LABELS[record.bedroom_count],
        "area_name_en": record.building.district.name,
        "project_name_en": record.building.project,
        "actual_area": record.size_sqm,
        "annual_amount": record.amount_aed,
    }


def format_operator_record(record: SampleRecord, _index: int) -> CsvRow:
    return {
        "emirate": record.building.district.emirate,
        "record_type": "rent" if record.is_rent else "sale",
        "date": record.date,
        "area": record.building.district.name,
        "project": record.building.project,
        "building": record.building.name,
        "bedrooms": OPERATOR_ROOM_LABELS[record.bedroom_count],
        "size_sqm": record.size_sqm,
        "amount_aed": record.amount_aed,
        "record_count": 1,
        "source": SOURCE_NAME,
    }
