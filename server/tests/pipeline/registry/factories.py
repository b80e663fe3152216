"""One valid row of each format, written for these tests. Override a column with `ROW | {...}`."""

import csv
import io
from dataclasses import dataclass

from burjlens.pipeline.registry import read_registry

BULK_SALE = {
    "transaction_id": "1-11-2026-1",
    "instance_date": "2026-03-25",
    "trans_group_en": "Sales",
    "procedure_name_en": "Sell",
    "property_sub_type_en": "Flat",
    "area_name_en": "Marsa Dubai",
    "project_name_en": "Harbour Gate",
    "building_name_en": "Harbour Gate 1",
    "building_name_ar": "بوابة الميناء 1",
    "rooms_en": "1 B/R",
    "procedure_area": "75.50",
    "actual_worth": "1500000.00",
    "load_timestamp": "2026-09-29T06:00:00.000Z",
}
BULK_RENT = {
    "contract_id": "CRT1",
    "line_number": "1",
    "contract_start_date": "2026-03-25",
    "contract_reg_type_en": "New",
    "ejari_property_type_en": "Flat",
    "ejari_property_sub_type_en": "1bed room+Hall",
    "no_of_prop": "1",
    "area_name_en": "Marsa Dubai",
    "project_name_en": "Harbour Gate",
    "actual_area": "75.50",
    "contract_amount": "240000.00",
    "annual_amount": "120000.00",
    "load_timestamp": "2026-09-29T06:00:00.000Z",
}
PORTAL_SALE = {
    "TRANSACTION_NUMBER": "11-1-2026",
    "INSTANCE_DATE": "2026-03-25 11:30:00",
    "GROUP_EN": "Sales",
    "PROCEDURE_EN": "Sale",
    "PROP_SB_TYPE_EN": "Flat",
    "AREA_EN": "DUBAI MARINA",
    "PROJECT_EN": "Harbour Gate",
    "ROOMS_EN": "1 B/R",
    "PROCEDURE_AREA": "75.5",
    "ACTUAL_AREA": "75.5",
    "TRANS_VALUE": "1500000",
}
PORTAL_RENT = {
    "REGISTRATION_DATE": "2026-03-28 09:00:00",
    "START_DATE": "2026-03-25 00:00:00",
    "VERSION_EN": "New",
    "PROP_TYPE_EN": "Unit",
    "PROP_SUB_TYPE_EN": "Flat",
    "TOTAL_PROPERTIES": "1",
    "AREA_EN": "Marsa Dubai",
    "PROJECT_EN": "Harbour Gate",
    "ROOMS": "",
    "ACTUAL_AREA": "75.5",
    "ANNUAL_AMOUNT": "120000",
}
ADREC_SALE = {
    "Property Type": "apartment",
    "Sale Application Date": "2026-03-25",
    "Property Sold Area (SQM)": "75.50",
    "Property Layout": "2 beds",
    "District": "Al Reem Island",
    "Project Name": "Canal Court",
    "Property Sale Price (AED)": "1500000.00",
    "Property Sold Share": "1.0000",
    "Sale Application Type": "ready",
}
AJMAN_TOTAL = {
    "year": "2026",
    "quarter": "2",
    "project_name_english": "Corniche Court",
    "district_english": "Al Bustan",
    "unit_type_english": "Apartment",
    "rooms_count": "2",
    "sales_count": "4",
    "total_sales_values_in_aed": "2400000",
}
OPERATOR_RECORD = {
    "emirate": "SHJ",
    "record_type": "sale",
    "date": "2026-03-25",
    "area": "Al Khan",
    "project": "Lagoon Court",
    "building": "Lagoon Court A",
    "bedrooms": "1",
    "size_sqm": "75.5",
    "amount_aed": "1500000",
    "record_count": "1",
    "source": "Example Registry",
}


@dataclass
class ReadResult:
    records: list[dict]
    exclusion_counts: dict[str, int]

    def get_column(self, name):
        return [record[name] for record in self.records]


def format_csv(*rows, **writer_options):
    stream = io.StringIO()
    writer = csv.DictWriter(stream, fieldnames=list(rows[0]), **{"lineterminator": "\n", **writer_options})
    writer.writeheader()
    writer.writerows(rows)
    return stream.getvalue()


def write_file(path, content):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content.encode() if isinstance(content, str) else content)
    return path


def read_directory(directory):
    """`exclusion_counts` are those of the last file."""
    with read_registry(directory, thread_count=1) as registry:
        relation = registry.connection.table("records")
        records = [dict(zip(relation.columns, row, strict=True)) for row in relation.fetchall()]
        return ReadResult(records, registry.file_reports[-1].exclusion_counts)
