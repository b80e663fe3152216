from enum import StrEnum


class Exclusion(StrEnum):
    """Why a row is not in the `records` table. A row is counted under the first reason that applies."""

    NOT_APARTMENT = "not_apartment"
    MORTGAGE = "mortgage"
    GIFT = "gift"
    NOT_MARKET_SALE = "not_market_sale"
    PARTIAL_SHARE = "partial_share"
    MULTIPLE_PROPERTIES = "multiple_properties"
    UNKNOWN_BEDROOMS = "unknown_bedrooms"
    MISSING_AREA = "missing_area"
    INVALID_AMOUNT = "invalid_amount"
    INVALID_DATE = "invalid_date"
    AFTER_EXPORT_DATE = "after_export_date"
    DUPLICATE = "duplicate"
    OVERLAPPING_FORMAT = "overlapping_format"
    BULK_DEAL = "bulk_deal"
