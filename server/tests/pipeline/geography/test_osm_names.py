import pytest

from burjlens.pipeline.geography.osm_names import get_alternative_names, get_arabic_name, get_name


@pytest.mark.parametrize(
    ("tags", "expected_names"),
    [
        ({"name": "Pearl Tower"}, ("Pearl Tower", None)),
        ({"name": "برج اللؤلؤة", "name:en": "Pearl Tower"}, ("Pearl Tower", "برج اللؤلؤة")),
        ({"name": "Pearl Tower - برج اللؤلؤة"}, ("Pearl Tower", "برج اللؤلؤة")),
        ({"name": "Pearl Tower (برج اللؤلؤة)"}, ("Pearl Tower", "برج اللؤلؤة")),
        ({"name": "برج اللؤلؤة 2"}, ("برج اللؤلؤة 2", "برج اللؤلؤة 2")),
        ({"addr:housename": " Pearl   Tower "}, ("Pearl Tower", None)),
        ({"name": "Pearl Tower;Pearl Hotel"}, ("Pearl Tower", None)),
        ({}, (None, None)),
    ],
)
def test_separates_the_english_and_arabic_names(tags, expected_names):
    assert (get_name(tags), get_arabic_name(tags)) == expected_names


def test_lists_alternative_names():
    assert get_alternative_names({"alt_name": "Lulu; Perle", "old_name": "Plot 7"}) == ["Lulu", "Perle", "Plot 7"]
