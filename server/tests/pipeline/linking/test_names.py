import pytest
from hypothesis import given
from hypothesis import strategies as st

from burjlens.pipeline.linking.names import Difference, compare_developments, parse_name


def is_same_building(first_name, second_name):
    first, second = parse_name(first_name), parse_name(second_name)
    return compare_developments(first, second) is not None and first.designators == second.designators


@pytest.mark.parametrize(
    ("outline_name", "registry_name"),
    [
        ("Forte Tower 1", "Forte T1"),
        ("29 Boulevard Tower 1", "29 BLVD T1"),
        ("Stand Point Tower A", "BD Standpoint A"),
        ("Marina Wharf 2", "MARINA WHARF II"),
        ("Dubai Gate 1", "Dubai Gate One"),
        ("Burj Views Tower A", "Burj ViewsTower A"),
        ("Bay Square 3", "Bay Square - 03"),
        ("Al Ghaf 1", "ALGHAF 1"),
        ("Samia by Azizi", "AZIZI SAMIA"),
        ("Damac Zada Tower", "ZADA TOWER"),
        ("Zafraan 2", "ZAAFARAN 2"),
        ("Stadium Point", "STADUIM POINT"),
        ("Privé", "PRIVE"),
    ],
)
def test_recognizes_spellings_of_one_building(outline_name, registry_name):
    assert is_same_building(outline_name, registry_name)


@pytest.mark.parametrize(
    ("outline_name", "registry_name"),
    [
        ("Forte Tower 1", "Forte T2"),
        ("Standpoint A", "Standpoint B"),
        ("Marina Tower", "Marina Residence"),
        ("23 Marina", "25 Marina"),
        ("East Heights 1", "West Heights 1"),
        ("Marina Quay East", "Marina Quay West"),
        ("Binghatti Rose", "Rose Tower"),
        ("Binghatti Pearls", "Pearls by Vision"),
        ("Azizi Mina", "Azizi Mona"),
    ],
)
def test_tells_different_buildings_apart(outline_name, registry_name):
    assert not is_same_building(outline_name, registry_name)


@pytest.mark.parametrize("name", ["Tower 1", "Block A", "Building 12", "44", "The Residences", ""])
def test_a_generic_name_is_not_distinctive(name):
    assert not parse_name(name).is_distinctive


@pytest.mark.parametrize("name", ["Tower 108", "G-24", "Forte", "برج اللؤلؤة"])
def test_a_proper_name_or_a_code_is_distinctive(name):
    assert parse_name(name).is_distinctive


@given(st.text(max_size=60))
def test_any_name_equals_itself(name):
    assert compare_developments(parse_name(name), parse_name(name)) == Difference()


@given(st.sampled_from(["{} T{}", "{} Tower {}", "{}-{}", "{} 0{}"]), st.sets(st.integers(1, 99), min_size=2))
def test_towers_with_different_numbers_never_match(template, numbers):
    first, second, *_ = numbers

    assert not is_same_building(f"Creek Horizon Tower {first}", template.format("CREEK HORIZON", second))
