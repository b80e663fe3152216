"""Finds the names that could denote the same development as a given one, without comparing every pair."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from burjlens.pipeline.linking.names import Difference, ParsedName, compare_developments, normalize_text, parse_name
from burjlens.snapshots.schemas import Area

CITY_NAMES = ["dubai", "abu dhabi", "sharjah", "ajman"]
# "Acacia at Park Heights Building A" is also "Acacia Building A".
MASTER_DEVELOPMENT = re.compile(r"(?i) at .*?(?= building | tower |$)")
PARENTHESIS = re.compile(r"\([^()\d]{4,}\)")
SEGMENT_SEPARATOR = re.compile(r" -|- ")


@dataclass(frozen=True)
class SimilarName:
    """A name of the queried development. The designators are those of the two spellings that were compared."""

    name: str
    difference: Difference
    designators: tuple[str, ...]
    query_designators: tuple[str, ...]


class NameIndex:
    """Indexes the names of one area, each also under its shorter spellings."""

    def __init__(self, names: Iterable[str], area: Area) -> None:
        locations = sorted({*map(normalize_text, [area.name, *area.aliases]), *CITY_NAMES}, key=len, reverse=True)
        location = "|".join(locations)
        self._location = re.compile(rf"(?: at)?(?: (?:{location}))+$")
        self._area_prefix = f"{normalize_text(area.name)} "
        self._spellings: dict[str, list[tuple[str, ParsedName, int]]] = defaultdict(list)
        for name in sorted(set(names)):
            for spelling, omission_count in self._list_spellings(name).items():
                self._spellings[_get_index_key(spelling)].append((name, spelling, omission_count))
        self._keys = [key for key in self._spellings if not key.startswith("#")]

    def find_similar(self, query: str) -> list[SimilarName]:
        """Return the names of the query's development, whatever their designators, best first."""
        similar_names = []
        for query_spelling, query_omission_count in self._list_spellings(query).items():
            for name, spelling, omission_count in self._find_spellings(query_spelling):
                if difference := compare_developments(query_spelling, spelling):
                    difference = difference.add_omissions(query_omission_count + omission_count)
                    similar_names.append(
                        SimilarName(name, difference, spelling.designators, query_spelling.designators)
                    )
        return sorted(similar_names, key=lambda similar_name: (similar_name.difference, similar_name.name))

    def _find_spellings(self, query: ParsedName) -> list[tuple[str, ParsedName, int]]:
        key = _get_index_key(query)
        if not query.stem:
            return self._spellings.get(key, [])
        # Up to distance 1, OSA equals Damerau-Levenshtein, and has a much faster bit-parallel implementation.
        close_keys = process.extract(key, self._keys, scorer=OSA.distance, score_cutoff=1, limit=None)
        return [spelling for close_key, _, _ in close_keys for spelling in self._spellings[close_key]]

    def _list_spellings(self, name: str) -> dict[ParsedName, int]:
        """Map each distinctive spelling to 0 if it is the full name, or to 1 if it omits the surroundings."""
        text = normalize_text(PARENTHESIS.sub("", name))
        short_names = [
            text,
            self._location.sub("", text),
            text.removeprefix(self._area_prefix),
            MASTER_DEVELOPMENT.sub("", name),
        ]
        spellings = {spelling: 1 for spelling in map(parse_name, short_names) if spelling.stem}
        # "Emirates Garden II - Mulberry 1" is also "Mulberry 1".
        last_segment = parse_name(SEGMENT_SEPARATOR.split(name)[-1])
        if last_segment.stem and last_segment.designators:
            spellings[last_segment] = 1
        if parse_name(name).is_distinctive:
            spellings[parse_name(name)] = 0
        return spellings


def _get_index_key(name: ParsedName) -> str:
    return name.consonants or f"#{name.designators}"
