"""Finds the names that could denote the same development as a given one, without comparing every pair."""

from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import DamerauLevenshtein

from burjlens.pipeline.linking.names import Difference, ParsedName, compare_developments, parse_name


class NameIndex:
    def __init__(self, names: Iterable[str]) -> None:
        self._names_by_consonants: dict[str, list[str]] = defaultdict(list)
        for name in sorted(set(names)):
            self._names_by_consonants[parse_name(name).consonants].append(name)
        self._keys = list(self._names_by_consonants)

    def find_similar(self, query: ParsedName) -> dict[str, Difference]:
        """Return the names of the query's development, whatever their designators."""
        keys = process.extract(
            query.consonants, self._keys, scorer=DamerauLevenshtein.distance, score_cutoff=1, limit=None
        )
        return {
            name: difference
            for key, _, _ in keys
            for name in self._names_by_consonants[key]
            if (difference := compare_developments(query, parse_name(name))) is not None
        }
