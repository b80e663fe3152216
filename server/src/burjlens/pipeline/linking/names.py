"""Parses a building's name into the parts that identify it, and compares two parsed names."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cached_property, lru_cache

from rapidfuzz.distance import DamerauLevenshtein

NUMBER_WORDS = {"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "six": "6"}
ROMAN_NUMERALS = {"ii": "2", "iii": "3", "lll": "3", "iv": "4", "vi": "6", "vii": "7", "viii": "8", "ix": "9"}
SYNONYMS = {
    "blvd": "boulevard",
    "bldg": "building",
    "appartment": "apartment",
    "apt": "apartment",
    "residency": "residence",
    "centre": "center",
    "cent": "central",
    "harbor": "harbour",
    "poduim": "podium",
    **NUMBER_WORDS,
    **ROMAN_NUMERALS,
}
# "BD", "DD", "DM" and "GR" are a developer's prefixes for Burj Dubai, Downtown Dubai, Dubai Marina and The Greens.
IGNORED_WORDS = {"the", "al", "and", "at", "of", "block", "wing", "residential", "bd", "dd", "dm", "gr"}
BUILDING_KINDS = {"tower", "residence", "building", "apartment"}
DIRECTIONS = {"north", "south", "east", "west", "central", "podium"}
DEVELOPER_PREFIX = re.compile(r"^(damac|azizi|binghatti|sobha)(?: maison)? (?=(?!residence|tower|apartment)[a-z]{3})")
DEVELOPER_SUFFIX = re.compile(r" by (?:al )?([a-z]{2,})(?: [a-z]{2,})*?(?= tower| building| \d| [a-z]\b|$)")
MIN_TRANSLITERATION_LENGTH = 5
MAX_TRANSLITERATION_DISTANCE = 3
MIN_TYPO_LENGTH = 9
# "Tower 108" is a name. "Tower 2" could be in any development.
MIN_DISTINCTIVE_NUMBER = 20
NAME_CACHE_SIZE = 200_000


@dataclass(frozen=True)
class ParsedName:
    """For "Elz Tower B by Danube": the stem "elz", the designator "b", the kind "tower" and the developer "danube"."""

    stem: str
    designators: tuple[str, ...]
    kinds: frozenset[str]
    developer: str | None

    @cached_property
    def consonants(self) -> str:
        """The part of the stem that transliterations share: "Noujoum" and "Nujoom" both give "njm"."""
        return re.sub(r"(\D)\1+", r"\1", re.sub(r"(?<=.)[aeiouy]", "", self.stem))

    @property
    def is_distinctive(self) -> bool:
        """Whether the name identifies a building within an area. Codes such as "G-24" do, and "Block A" does not."""
        if self.stem:
            return True
        numbers = [int(designator) for designator in self.designators if designator.isdecimal()]
        is_code = bool(numbers) and len(self.designators) > 1
        return is_code or (bool(self.kinds) and max(numbers, default=0) >= MIN_DISTINCTIVE_NUMBER)


@dataclass(frozen=True, order=True)
class Difference:
    """How far apart two names of one development are. The smaller value is the better match."""

    is_respelled: bool = False
    omission_count: int = 0

    def add_omissions(self, count: int) -> "Difference":
        return Difference(self.is_respelled, self.omission_count + count)


@lru_cache(maxsize=NAME_CACHE_SIZE)
def normalize_text(name: str) -> str:
    """Return lowercase words and numbers, without accents or punctuation: "Forte T1" gives "forte tower 1"."""
    text = "".join(char for char in unicodedata.normalize("NFKD", name.casefold()) if not unicodedata.combining(char))
    text = re.sub(r"['`’]", "", text)
    text = re.sub(r"(?<=[a-z]{3})(?=towers?\b)", " ", text)
    text = " ".join(re.findall(r"\d+|[^\W\d_]+", text))
    return re.sub(r"(?<=\w) t (?=\d\b|east|west|cent)", " tower ", text)


@lru_cache(maxsize=NAME_CACHE_SIZE)
def parse_name(name: str) -> ParsedName:
    text, developer = normalize_text(name), None
    if match := DEVELOPER_SUFFIX.search(text) or DEVELOPER_PREFIX.search(text):
        text, developer = text[: match.start()] + text[match.end() :], match[1]
    words = [_normalize_word(word) for word in re.sub(r" i$", " 1", text).split()]
    kinds = frozenset(words) & BUILDING_KINDS
    words = [word for word in words if word not in IGNORED_WORDS and word not in kinds]

    # A number or a direction ahead of the last proper word is part of the stem: "29 Boulevard", "South Ridge".
    stem_length = max((index + 1 for index, word in enumerate(words) if not _is_designator(word)), default=0)
    stem = "".join(word.removeprefix("al") if len(word) > 5 else word for word in words[:stem_length])
    return ParsedName(stem, tuple(words[stem_length:]), kinds, developer)


def compare_developments(first: ParsedName, second: ParsedName) -> Difference | None:
    """Compare everything except the designators. Return None where the names denote different developments."""
    is_respelled = first.stem != second.stem
    if is_respelled and not _is_respelling(first, second):
        return None
    # "Marina Tower" is not "Marina Residence", though either can be written without its kind.
    if not (first.kinds <= second.kinds or second.kinds <= first.kinds):
        return None
    omission_count = len(first.kinds ^ second.kinds)
    if first.developer == second.developer:
        return Difference(is_respelled, omission_count)
    # "Binghatti Rose" is not "Rose Tower": a developer can be omitted only if nothing else differs.
    if (first.developer and second.developer) or is_respelled or omission_count:
        return None
    return Difference(omission_count=1)


def _is_respelling(first: ParsedName, second: ParsedName) -> bool:
    if re.findall(r"\d+", first.stem) != re.findall(r"\d+", second.stem):
        return False
    # "East Heights" and "West Heights" are close in spelling, and are never the same building.
    if any((direction in first.stem) != (direction in second.stem) for direction in DIRECTIONS):
        return False
    length = min(len(first.stem), len(second.stem))
    distance = DamerauLevenshtein.distance(first.stem, second.stem)
    if first.consonants == second.consonants and length >= MIN_TRANSLITERATION_LENGTH:
        return distance <= MAX_TRANSLITERATION_DISTANCE
    return length >= MIN_TYPO_LENGTH and distance == 1


def _normalize_word(word: str) -> str:
    if word.isdecimal():
        return str(int(word))
    singular = word.removesuffix("s") if len(word) > 3 else word
    return SYNONYMS.get(singular, singular)


def _is_designator(word: str) -> bool:
    return word.isdecimal() or len(word) == 1 or word in DIRECTIONS
