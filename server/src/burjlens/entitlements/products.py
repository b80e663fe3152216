"""The subscription products. Their ids are the same in both stores and in the app."""

from enum import StrEnum
from typing import NamedTuple


class Plan(StrEnum):
    FREE = "FREE"
    PRO = "PRO"
    INVESTOR = "INVESTOR"


class Period(StrEnum):
    NONE = "NONE"
    MONTH = "MONTH"
    YEAR = "YEAR"


class Product(NamedTuple):
    plan: Plan
    period: Period


PLAN_RANKS = {Plan.FREE: 0, Plan.PRO: 1, Plan.INVESTOR: 2}

PRODUCTS = {
    "burjlens.pro.monthly": Product(Plan.PRO, Period.MONTH),
    "burjlens.pro.yearly": Product(Plan.PRO, Period.YEAR),
    "burjlens.investor.monthly": Product(Plan.INVESTOR, Period.MONTH),
}
