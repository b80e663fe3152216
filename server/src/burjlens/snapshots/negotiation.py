"""The request headers that select a representation: Accept-Encoding and If-None-Match."""

import re
from functools import lru_cache

_ZERO_WEIGHT_PATTERN = re.compile(r"q=0(\.0*)?")


@lru_cache(maxsize=128)
def select_encoding(accept_encoding: str, available_encodings: tuple[str, ...]) -> str:
    """Returns the first of `available_encodings` that the client accepts, otherwise "identity"."""
    is_accepted = {}
    for entry in accept_encoding.lower().split(","):
        name, _, weight = entry.partition(";")
        is_accepted[name.strip()] = not _ZERO_WEIGHT_PATTERN.fullmatch(weight.strip())
    accepts_unlisted = is_accepted.get("*", False)
    return next((name for name in available_encodings if is_accepted.get(name, accepts_unlisted)), "identity")


def matches_entity_tag(if_none_match: str, quoted_tag: str) -> bool:
    """Weak comparison (RFC 9110). A tag contains no quote, so a substring test covers `W/` prefixes and lists."""
    return quoted_tag in if_none_match or if_none_match == "*"
