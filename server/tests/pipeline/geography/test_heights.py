import pytest
from hypothesis import given
from hypothesis import strategies as st

from burjlens.pipeline.geography.heights import MAX_HEIGHT_M, get_height_m, parse_height, parse_level_count


@pytest.mark.parametrize(
    ("text", "expected_m"),
    [("120", 120), ("120 m", 120), ("120M", 120), ("12,5", 12.5), ("~45 metres", 45), ("100 ft", 30.5), ("30;45", 45)],
)
def test_parses_a_height(text, expected_m):
    assert parse_height(text) == expected_m


@pytest.mark.parametrize("text", ["", "tall", "0", "-5", "5000", "nan", "1e3"])
def test_rejects_an_implausible_height(text):
    assert parse_height(text) is None


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("12", 12), ("G+12", 13), ("g + m + 7", 9), ("2B+G+4P+20+R", 25), ("10-12", 12), ("4;12", 12), ("12 floors", 12)],
)
def test_counts_levels_above_ground(text, expected_count):
    assert parse_level_count(text) == expected_count


@pytest.mark.parametrize("text", ["", "many", "0", "-2", "2019"])
def test_rejects_an_implausible_level_count(text):
    assert parse_level_count(text) is None


def test_prefers_height_to_levels():
    assert get_height_m({"height": "100", "building:levels": "10"}) == 100


def test_uses_levels_when_the_height_is_unreadable():
    assert get_height_m({"height": "tall", "building:levels": "10"}) == 32


def test_reads_levels_written_in_the_height_tag():
    assert get_height_m({"height": "G+9"}) == 32


@given(st.text(), st.text(alphabet="0123456789GBMP+-;,. "))
def test_any_tag_values_give_a_plausible_height_or_none(height, levels):
    height_m = get_height_m({"height": height, "building:levels": levels})

    assert height_m is None or 0 < height_m <= MAX_HEIGHT_M
