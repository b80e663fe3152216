"""The public price data: the snapshot, outline tiles and history. The pipeline writes these and the API serves them."""

from datetime import date
from enum import StrEnum
from typing import Literal

from pydantic import Field

from burjlens.schemas import ApiModel

OUTLINE_TILE_ZOOM = 15
BUILDING_ID_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"


class Emirate(StrEnum):
    DXB = "DXB"
    AUH = "AUH"
    SHJ = "SHJ"
    AJM = "AJM"
    RAK = "RAK"


class Bedroom(StrEnum):
    STUDIO_1BR = "STUDIO_1BR"
    BR2 = "BR2"
    BR3 = "BR3"


class AggregationLevel(StrEnum):
    BUILDING = "BUILDING"
    PROJECT = "PROJECT"
    AREA = "AREA"


class PortalIds(ApiModel):
    portal_a: str | None = Field(default=None, description="Bayut path")
    portal_b: str | None = Field(default=None, description="Property Finder location id")


class Area(ApiModel):
    id: str
    name: str
    name_ar: str | None
    aliases: list[str]
    emirate: Emirate
    portal_area_ids: PortalIds


class Building(ApiModel):
    id: str = Field(description="The OpenStreetMap element, such as way-123")
    name: str | None
    name_ar: str | None
    aliases: list[str]
    area_id: str
    emirate: Emirate
    lat: float
    lon: float
    height_m: float | None
    portal_ids: PortalIds
    updated_at: date


class PriceStatistics(ApiModel):
    aggregation_level: AggregationLevel
    sample_size: int
    lower_bound_aed: int = Field(description="Lower end of the range that holds 80% of deals")
    upper_bound_aed: int


class PriceFigures(ApiModel):
    bedroom: Bedroom
    is_studio: bool
    rent_aed_year: int | None
    buy_aed: int | None
    price_per_sqft_aed: int | None
    gross_yield_pct: float | None
    size_sqft: int | None
    sample_size: int
    as_of: date
    rent_statistics: PriceStatistics | None
    buy_statistics: PriceStatistics | None


class PriceEstimate(PriceFigures):
    building_id: str


class AreaEstimate(PriceFigures):
    area_id: str


class SourceKind(StrEnum):
    SALES = "SALES"
    RENTS = "RENTS"


class Source(ApiModel):
    name: str = Field(description="The publisher, as it is credited")
    kind: SourceKind
    emirate: Emirate
    as_of: date = Field(description="Date of the newest usable record")
    record_count: int


class CostAssumptions(ApiModel):
    """Fees of one emirate. An emirate without an entry has no known fees."""

    emirate: Emirate
    as_of: date
    vat_pct: float
    rent_agent_pct: float
    deposit_pct: float
    furnished_deposit_pct: float
    contract_registration_aed: int
    utility_deposit_aed: int
    utility_activation_aed: int
    housing_fee_pct: float
    transfer_fee_pct: float
    buy_agent_pct: float
    trustee_fee_aed: int
    reduced_trustee_fee_aed: int
    reduced_trustee_fee_below_aed: int
    title_deed_aed: int
    mortgage_registration_pct: float
    mortgage_registration_aed: int
    service_charge_aed_per_sqft: float
    vacancy_pct: float
    management_pct: float


class Snapshot(ApiModel):
    schema_version: Literal[1] = 1
    as_of: date = Field(description="Date of the newest usable record")
    is_sample: bool
    outline_version: str
    sources: list[Source]
    areas: list[Area]
    buildings: list[Building]
    estimates: list[PriceEstimate]
    area_estimates: list[AreaEstimate]
    cost_assumptions: list[CostAssumptions]


class Outline(ApiModel):
    id: str = Field(description="The OpenStreetMap element; equals Building.id for a listed building")
    height_m: float | None
    ring: list[float] = Field(description="Exterior ring as lon, lat, lon, lat, …, counterclockwise and not closed")


class OutlineTile(ApiModel):
    """The outlines whose centre is in one Web Mercator tile of zoom 15."""

    outlines: list[Outline]


class HistoryMetric(StrEnum):
    RENT = "RENT"
    PRICE_PER_SQFT = "PRICE_PER_SQFT"


class HistoryPoint(ApiModel):
    quarter: str = Field(examples=["2026-Q2"])
    value_aed: int
    sample_size: int


class HistorySeries(ApiModel):
    """Quarterly medians, oldest first. A quarter with an insufficient sample has no point."""

    metric: HistoryMetric
    bedroom_count: int | None = Field(description="0 (studio) to 3 for RENT; null for PRICE_PER_SQFT")
    aggregation_level: AggregationLevel
    points: list[HistoryPoint]


class BuildingHistory(ApiModel):
    building: list[HistorySeries]
    area: list[HistorySeries]


class History(ApiModel):
    """The history file of a build, keyed by building id and area id."""

    buildings: dict[str, list[HistorySeries]]
    areas: dict[str, list[HistorySeries]]
