from dataclasses import dataclass, field

from burjlens.pipeline.registry.casts import ColumnType
from burjlens.pipeline.registry.exclusions import Exclusion


@dataclass(frozen=True)
class RegistryFormat:
    """Column names are normalized (see `normalize_column_name`). The SQL expressions read the cast columns."""

    name: str
    signature_columns: frozenset[str]
    required_columns: dict[str, ColumnType]
    # SQL expressions by `staged_rows` column. An omitted column takes its default.
    fields: dict[str, str]
    # SQL conditions, tested in order.
    exclusions: dict[Exclusion, str]
    optional_columns: dict[str, ColumnType] = field(default_factory=dict)
    # The publisher is known to write DD-MM-YYYY, so that spelling is never ambiguous.
    has_day_first_dates: bool = False
    # The area column mixes market names ("DUBAI MARINA") with cadastral names ("Marsa Dubai").
    has_market_area_names: bool = False

    @property
    def columns(self) -> dict[str, ColumnType]:
        return self.required_columns | self.optional_columns
