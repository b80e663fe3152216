"""Builds small `records` tables for the estimation and backtest tests."""

from datetime import date, timedelta

import duckdb
import pandas

from burjlens.pipeline.links import AreaLink, BuildingLink, RegistryLinks
from burjlens.pipeline.records import CREATE_RECORDS_TABLE
from burjlens.snapshots.schemas import Building, Emirate, PortalIds

NEWEST_DATE = date(2021, 6, 30)
AREA_ID = "marina"
REGISTRY_AREA = "Marsa Dubai"
BUILDING_ID = "way-1"


def create_sale(amount_aed, age_days=0, **overrides):
    return {
        "emirate": "DXB",
        "record_type": "sale",
        "date": NEWEST_DATE - timedelta(days=age_days),
        "area": REGISTRY_AREA,
        "project": "Gate",
        "building": "Gate 1",
        "bedroom_count": 1,
        "size_sqm": 75.0,
        "amount_aed": amount_aed,
        "is_off_plan": False,
        "is_renewal": False,
        "is_average": False,
        "record_count": 1,
        "source": "Test registry",
    } | overrides


def create_sales(amount_aed, count, age_days=0, **overrides):
    """One deal a day, the newest `age_days` old."""
    return [create_sale(amount_aed, age_days + index, **overrides) for index in range(count)]


def create_rents(amount_aed, count, age_days=0, **overrides):
    return create_sales(amount_aed, count, age_days, **{"record_type": "rent", "building": None} | overrides)


def create_connection(records):
    connection = duckdb.connect()
    connection.execute(CREATE_RECORDS_TABLE)
    if records:
        connection.append("records", pandas.DataFrame(records), by_name=True)
    return connection


def create_building(emirate=Emirate.DXB):
    return Building(
        id=BUILDING_ID,
        name="Gate Tower 1",
        name_ar=None,
        aliases=[],
        area_id=AREA_ID,
        emirate=emirate,
        lat=25.08,
        lon=55.14,
        height_m=None,
        portal_ids=PortalIds(),
        updated_at=NEWEST_DATE,
    )


def create_links(*names):
    """Links the building to each (registry building, registry project) of `names`, and its area to the registry's."""
    return RegistryLinks(
        buildings=[
            BuildingLink(BUILDING_ID, Emirate.DXB, REGISTRY_AREA, building, project, "exact")
            for building, project in names
        ],
        areas=[AreaLink(AREA_ID, Emirate.DXB, REGISTRY_AREA)],
    )


TOWER_LINKS = create_links(("Gate 1", "Gate"))
AREA_ONLY_LINKS = create_links()
OTHER_TOWER = {"project": "Quay", "building": "Quay West"}
