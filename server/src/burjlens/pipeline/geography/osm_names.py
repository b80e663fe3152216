"""Chooses an element's names from its tags. In the UAE, `name` holds English, Arabic or both."""

import re
from collections.abc import Mapping

ARABIC_PHRASE = re.compile(r"[\u0600-\u06ff]+(?:[\s\d]+[\u0600-\u06ff]+)*")
LATIN_LETTER = re.compile(r"[A-Za-z]")
# Mappers append the district and the developer: "Burj Vista - Downtown - Emaar".
DEVELOPER_SUFFIX = re.compile(r"(?: - Downtown)? - Emaar$")


def get_name(tags: Mapping[str, str]) -> str | None:
    """Return the English name, or the Arabic name where there is no other."""
    name = tags.get("name:en") or tags.get("name") or tags.get("addr:housename") or tags.get("name:ar")
    if not name:
        return None
    name = DEVELOPER_SUFFIX.sub("", name.split(";")[0])
    if LATIN_LETTER.search(name):
        name = ARABIC_PHRASE.sub(" ", name).replace("( )", " ")
    return " ".join(name.split()).strip(" ,-/") or None


def get_arabic_name(tags: Mapping[str, str]) -> str | None:
    if "name:ar" in tags:
        return tags["name:ar"].strip()
    name = tags.get("name", "")
    phrase = ARABIC_PHRASE.search(name)
    if phrase is None:
        return None
    return phrase.group() if LATIN_LETTER.search(name) else name.strip()


def get_alternative_names(tags: Mapping[str, str]) -> list[str]:
    values = (tags.get(key, "") for key in ("alt_name", "short_name", "old_name"))
    return [name.strip() for value in values for name in value.split(";") if name.strip()]
