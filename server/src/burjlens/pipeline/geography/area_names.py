"""Reconciles the registry's, the municipality's and residents' names for an area."""

import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from burjlens.pipeline.tables import read_table, split_list
from burjlens.snapshots.schemas import Emirate

AREA_NAMES_PATH = Path(__file__).with_name("area_names.csv")
ORDINALS = {"first": "1", "second": "2", "third": "3", "fourth": "4", "fifth": "5", "sixth": "6"}
SPELLINGS = {"ind": "industrial", "centre": "center", "jebel": "jabal", "goze": "qouz", "quoz": "qouz"}


@dataclass(frozen=True)
class CommonName:
    name: str
    name_ar: str
    aliases: list[str]
    official_names: list[str]


def create_area_key(name: str) -> str:
    """Return a key that transliterations of one name share: "Nadd Al Shiba First" and "Nad Al Shiba 1"."""
    words = re.findall(r"[^\W_]+", re.sub(r"['`’]", "", name.casefold()))
    words = [ORDINALS.get(word) or SPELLINGS.get(word) or re.sub(r"^al|(?<=a)h$", "", word) for word in words]
    return re.sub(r"(\D)\1+", r"\1", "".join(words)).replace("iya", "ia")


def format_area_name(official_name: str) -> str:
    """Turn "AL QUSAIS IND. FIRST" into "Al Qusais Industrial 1"."""
    words = re.sub(r"(?i)\bind\.", "Industrial ", official_name.replace("`", "'")).split()
    if len(words) > 1:
        words[-1] = ORDINALS.get(words[-1].casefold(), words[-1])
    if official_name.isupper():
        words = [re.sub(r"[a-z]", lambda letter: letter.group().upper(), word.lower(), count=1) for word in words]
    return " ".join(words)


def find_common_name(emirate: Emirate, official_name: str) -> CommonName | None:
    return _read_common_names().get((emirate, create_area_key(official_name)))


@cache
def _read_common_names() -> dict[tuple[Emirate, str], CommonName]:
    common_names = {}
    for row in read_table(AREA_NAMES_PATH):
        official_names = split_list(row["official_names"])
        common_name = CommonName(row["name"], row["name_ar"], split_list(row["aliases"]), official_names)
        for name in [*official_names, row["name"]]:
            common_names[Emirate(row["emirate"]), create_area_key(name)] = common_name
    return common_names
