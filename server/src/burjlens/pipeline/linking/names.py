"""Parses a building's name into the parts that identify it, and compares two parsed names."""

import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz.distance import DamerauLevenshtein

SYNONYMS = {
    "blvd": "boulevard",
    "bldg": "building",
    "bld": "building",
    "appartment": "apartment",
    "apt": "apartment",
    "residency": "residence",
    "residential": "residence",
    "centre": "center",
    "cent": "central",
    "harbor": "harbour",
    "poduim": "podium",
    **dict(zip(["ii", "iii", "iv", "vi", "vii", "viii", "ix"], "2346789", strict=True)),
    **dict(zip(["one", "two", "three", "four", "five", "six"], "123456", strict=True)),
}
# "BD", "DD" and "DM" are a developer's prefixes for Burj Dubai, Downtown Dubai and Dubai Marina.
IGNORED_WORDS = {"the", "al", "el", "and", "at", "of", "no", "bd", "dd", "dm", "block"}
BUILDING_KINDS = {"tower", "residence", "building", "apartment"}
DIRECTIONS = {"north", "south", "east", "west", "central", "podium"}
LOCATION_SUFFIX = re.compile(
    r"(?<=\w) (?:downtown(?: dubai)?|dubai marina|business bay|jlt|jvc|jvt|jbr|difc|dubai|abu dhabi)$"
)
DEVELOPER_SUFFIX = re.compile(r"(?<=\w) (?:by ([a-z]{2,}(?: [a-z]{2,})*?)|(emaar))(?= tower| building| \d| [a-z]\b|$)")
MIN_TRANSLITERATION_LENGTH = 5
MIN_TYPO_LENGTH = 9


@dataclass(frozen=True)
class ParsedName:
    """ "Bloom Towers B, JVC" has the stem "bloom", the designator "b", the kind "tower" and the location "jvc"."""

    stem: str
    designators: tuple[str, ...]
    kinds: frozenset[str]
    developer: str | None
    location: str | None

    @property
    def consonants(self) -> str:
        """The part of the stem that transliterations share: "Noujoum" and "Nujoom" both give "njm"."""
        return re.sub(r"(\D)\1+", r"\1", re.sub(r"(?<=.)[aeiouy]", "", self.stem))


@dataclass(frozen=True, order=True)
class Difference:
    """How far two names of one development are apart. The smaller value is the better match."""

    is_misspelled: bool
    omitted_word_count: int


@lru_cache(maxsize=100_000)
def parse_name(name: str) -> ParsedName:
    text = _normalize_text(name)
    developer = DEVELOPER_SUFFIX.search(text)
    text = DEVELOPER_SUFFIX.sub("", text)
    location = LOCATION_SUFFIX.search(text)
    words = [_normalize_word(word) for word in LOCATION_SUFFIX.sub("", text).split()]
    kinds = frozenset(words) & BUILDING_KINDS
    words = [word for word in words if word not in IGNORED_WORDS and word not in kinds]

    # A number or a direction ahead of the last proper word is part of the stem: "29 Boulevard", "South Ridge".
    stem_length = max((index + 1 for index, word in enumerate(words) if not _is_designator(word)), default=0)
    return ParsedName(
        stem="".join(word.removeprefix("al") if len(word) > 5 else word for word in words[:stem_length]),
        designators=tuple(words[stem_length:]),
        kinds=kinds,
        developer=developer and (developer[1] or developer[2]),
        location=location and location.group().split()[0],
    )


def compare_developments(first: ParsedName, second: ParsedName) -> Difference | None:
    """Compare everything except the designators. Return None where the names denote different developments."""
    if first.stem != second.stem and not _is_respelling(first, second):
        return None
    # "Marina Tower" is not "Marina Residence", though either can be written without its kind.
    if not (first.kinds <= second.kinds or second.kinds <= first.kinds):
        return None
    omitted_word_count = len(first.kinds ^ second.kinds)
    for first_value, second_value in ((first.developer, second.developer), (first.location, second.location)):
        if first_value != second_value:
            if first_value and second_value:
                return None
            omitted_word_count += 1
    return Difference(first.stem != second.stem, omitted_word_count)


def _is_respelling(first: ParsedName, second: ParsedName) -> bool:
    if re.findall(r"\d+", first.stem) != re.findall(r"\d+", second.stem):
        return False
    length = min(len(first.stem), len(second.stem))
    distance = DamerauLevenshtein.distance(first.stem, second.stem)
    is_transliteration = first.consonants == second.consonants and length >= MIN_TRANSLITERATION_LENGTH
    return (is_transliteration and distance <= 3) or (length >= MIN_TYPO_LENGTH and distance == 1)


def _normalize_text(name: str) -> str:
    text = "".join(char for char in unicodedata.normalize("NFKD", name.casefold()) if not unicodedata.combining(char))
    text = re.sub(r"['`’]", "", text)
    text = re.sub(r"(?<=[a-z]{3})(?=towers?\b)", " ", text)
    text = " ".join(re.findall(r"\d+|[^\W\d_]+", text))
    return re.sub(r"(?<=\w) t (?=\d\b|east|west|cent)", " tower ", text)


def _normalize_word(word: str) -> str:
    if word.isdecimal():
        return str(int(word))
    if len(word) > 3 and word not in SYNONYMS:
        word = word.removesuffix("s")
    return SYNONYMS.get(word, word)


def _is_designator(word: str) -> bool:
    return word.isdecimal() or len(word) == 1 or word in DIRECTIONS
