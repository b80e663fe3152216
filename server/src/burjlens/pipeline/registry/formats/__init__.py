"""The supported formats: how each is recognized, and how its columns map to `staged_rows`."""

from burjlens.pipeline.registry.formats.abu_dhabi import ADREC_SALES
from burjlens.pipeline.registry.formats.ajman import AJMAN_SALES
from burjlens.pipeline.registry.formats.dubai import (
    DUBAI_BULK_RENTS,
    DUBAI_BULK_SALES,
    DUBAI_PORTAL_RENTS,
    DUBAI_PORTAL_SALES,
)
from burjlens.pipeline.registry.formats.operator import OPERATOR

# In order of preference, where two formats cover the same emirate, record type and period. The index is `format_rank`.
FORMATS = (
    DUBAI_BULK_SALES,
    DUBAI_BULK_RENTS,
    DUBAI_PORTAL_SALES,
    DUBAI_PORTAL_RENTS,
    ADREC_SALES,
    AJMAN_SALES,
    OPERATOR,
)
