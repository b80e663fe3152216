"""The outcomes that a backtest predicts, and the baselines that the estimator is compared with."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from duckdb import DuckDBPyConnection

from burjlens.pipeline.estimation.deals import RecordType
from burjlens.pipeline.estimation.scopes import Scope
from burjlens.snapshots.schemas import Emirate

MIN_OUTCOME_SAMPLE_SIZE = 5
OUTCOME_MONTHS = 3

# `name` is the registry building of a sale and the project of a rent contract. The simple time adjustment scales each
# deal by the emirate's median amount per square metre: that of the last month over that of the deal's month.
# A case without earlier deals of its own takes the area's median for every baseline.
_SELECT_CASES = f"""
WITH deals AS (
    SELECT *, if(record_type = 'sale', building, project) AS name, date_sub('month', date, $cutoff - 1) AS age_months
    FROM records
    WHERE NOT is_off_plan AND NOT is_renewal AND NOT is_average AND bedroom_count <= 3
),
outcomes AS (
    SELECT emirate, record_type, area, name, bedroom_count, list(amount_aed ORDER BY amount_aed) AS amounts_aed,
        list(DISTINCT project) FILTER (project IS NOT NULL) AS projects
    FROM deals
    WHERE date >= $cutoff AND date < $cutoff + INTERVAL {OUTCOME_MONTHS} MONTH AND name IS NOT NULL
    GROUP BY ALL HAVING count(*) >= {MIN_OUTCOME_SAMPLE_SIZE}
),
last_year AS (FROM deals WHERE date < $cutoff AND date >= $cutoff - INTERVAL 12 MONTH),
monthly_rates AS (
    SELECT emirate, record_type, age_months, median(amount_aed / size_sqm) AS rate FROM last_year GROUP BY ALL
),
adjustments AS (
    SELECT *, arg_min(rate, age_months) OVER (PARTITION BY emirate, record_type) / rate AS factor FROM monthly_rates
),
area_baselines AS (
    SELECT emirate, record_type, area, bedroom_count, median(amount_aed) AS area_median FROM last_year GROUP BY ALL
),
own_baselines AS (
    SELECT emirate, record_type, area, name, bedroom_count, median(amount_aed) AS own_median,
        median(amount_aed * coalesce(factor, 1)) AS adjusted_median
    FROM last_year JOIN adjustments USING (emirate, record_type, age_months) GROUP BY ALL
)
SELECT emirate, record_type, area, name, bedroom_count, coalesce(projects, []), amounts_aed, area_median,
    coalesce(own_median, area_median), coalesce(adjusted_median, area_median)
FROM outcomes
JOIN area_baselines USING (emirate, record_type, area, bedroom_count)
LEFT JOIN own_baselines USING (emirate, record_type, area, name, bedroom_count)
ORDER BY emirate, record_type, area, name, bedroom_count
"""


class Method(StrEnum):
    """A way to predict a case. The values are the report's labels."""

    AREA_MEDIAN = "Area median"
    OWN_MEDIAN = "Own median"
    TIME_ADJUSTED_MEDIAN = "Time adjusted"
    ESTIMATE = "Estimate"


BASELINE_METHODS = (Method.AREA_MEDIAN, Method.OWN_MEDIAN, Method.TIME_ADJUSTED_MEDIAN)


@dataclass(frozen=True)
class Case:
    """One bedroom count of a registry building (sales) or project (rents), with its deals after the cutoff."""

    cutoff: date
    record_type: RecordType
    scope: Scope
    bedroom_count: int
    amounts_aed: list[float]
    baselines_aed: dict[Method, float]


def load_cases(connection: DuckDBPyConnection, cutoff: date) -> list[Case]:
    cases = []
    rows = connection.execute(_SELECT_CASES, {"cutoff": cutoff}).fetchall()
    for emirate, record_type, area, name, bedroom_count, projects, amounts_aed, *baselines in rows:
        scope = Scope(
            Emirate(emirate),
            areas=frozenset([area]),
            projects=frozenset((area, project) for project in projects),
            buildings=frozenset([(area, name)] if record_type == RecordType.SALE else []),
        )
        baselines_aed = dict(zip(BASELINE_METHODS, baselines, strict=True))
        cases.append(Case(cutoff, RecordType(record_type), scope, bedroom_count, amounts_aed, baselines_aed))
    return cases
