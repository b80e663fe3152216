import pytest

from tests.pipeline.map_factories import Deals, build_catalog, create_area, create_building, list_links


def test_each_tower_gets_only_its_own_records(tmp_path):
    towers = [create_building("Forte Tower 1"), create_building("Forte Tower 2")]

    catalog = build_catalog(tmp_path, towers, [Deals("Forte T1", "FORTE"), Deals("Forte T2", "FORTE")])

    assert list_links(catalog) == [("Forte Tower 1", "Forte T1", "FORTE"), ("Forte Tower 2", "Forte T2", "FORTE")]


def test_a_tower_without_records_does_not_get_its_neighbours(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Yansoon 1")], [Deals("YANSOON 2")])

    assert list_links(catalog) == []


def test_a_name_links_only_within_its_area(tmp_path):
    areas = [create_area(), create_area("BUSINESS BAY", east_m=8000)]

    catalog = build_catalog(
        tmp_path, [create_building("Opal Tower")], [Deals("Opal Tower", area="Business Bay")], areas
    )

    assert list_links(catalog) == []


def test_a_name_links_only_within_its_emirate(tmp_path):
    deals = [Deals("Opal Tower", area="Al Nahda", emirate="DXB")]

    catalog = build_catalog(tmp_path, [create_building("Opal Tower")], deals, [create_area("Al Nahda", "SHJ")])

    assert list_links(catalog) == []


@pytest.mark.parametrize(
    ("outline_name", "registry_name"),
    [
        ("Vida Residence", "VIDA RESIDENCE DOWNTOWN"),
        ("Acacia A", "Acacia at Park Heights Building A"),
        ("Mulberry 1", "Emirates Garden II - Mulberry 1"),
        ("Attareen (The Old Town)", "ATTAREEN"),
        ("The Attessa", "ATTESSA X2"),
        ("Marina Heights", "MARINA HEIGHTS 1"),
        ("G24", "G-24"),
    ],
)
def test_links_a_name_with_extra_words(tmp_path, outline_name, registry_name):
    catalog = build_catalog(tmp_path, [create_building(outline_name)], [Deals(registry_name)])

    assert list_links(catalog) == [(outline_name, registry_name, None)]


def test_an_unnumbered_name_is_tower_1_when_its_side_has_a_tower_2(tmp_path):
    towers = [create_building("Goldcrest Views 1"), create_building("Goldcrest Views 2")]

    catalog = build_catalog(tmp_path, towers, [Deals("Goldcrest Views"), Deals("Goldcrest Views 2")])

    assert ("Goldcrest Views 1", "Goldcrest Views", None) in list_links(catalog)


@pytest.mark.parametrize("registry_names", [["Beverly 2"], ["Beverly 1", "Beverly 2"]])
def test_an_unnumbered_outline_does_not_guess_a_tower(tmp_path, registry_names):
    catalog = build_catalog(tmp_path, [create_building("Beverly")], [Deals(name) for name in registry_names])

    assert list_links(catalog) == []


def test_an_outline_of_two_towers_gets_both(tmp_path):
    deals = [Deals("Sadaf 5"), Deals("Sadaf 6"), Deals("Sadaf 7")]

    catalog = build_catalog(tmp_path, [create_building("Sadaf 6 & 7")], deals)

    assert [building for _, building, _ in list_links(catalog)] == ["Sadaf 6", "Sadaf 7"]


def test_the_closer_spelling_takes_a_registry_name(tmp_path):
    towers = [create_building("Imperial Tower"), create_building("Imperial")]

    catalog = build_catalog(tmp_path, towers, [Deals("IMPERIAL")])

    assert list_links(catalog) == [("Imperial", "IMPERIAL", None)]


def test_an_outline_with_two_equally_close_names_stays_unlinked(tmp_path):
    catalog = build_catalog(
        tmp_path, [create_building("Mayfair")], [Deals("Mayfair Tower"), Deals("Mayfair Residency")]
    )

    assert list_links(catalog) == []


def test_distant_namesakes_stay_unlinked(tmp_path):
    towers = [create_building("Marina Tower", east_m=0), create_building("Marina Tower", east_m=2000)]

    assert list_links(build_catalog(tmp_path, towers, [Deals("MARINA TOWER")])) == []


def test_a_row_of_shops_yields_to_the_tower_of_the_same_name(tmp_path):
    outlines = [create_building("Murjan", "yes", height=6), create_building("Murjan Tower", height=150)]

    catalog = build_catalog(tmp_path, outlines, [Deals("AL Murjan")])

    assert list_links(catalog) == [("Murjan Tower", "AL Murjan", None)]


def test_a_generic_name_stays_unlinked(tmp_path):
    assert list_links(build_catalog(tmp_path, [create_building("Tower 1")], [Deals("Tower 1")])) == []


@pytest.mark.parametrize(
    ("registry_name", "expected_method"),
    [("ZAFRAAN TOWER", "exact"), ("The Zafraan", "normalized"), ("Zaafaran Tower", "spelling")],
)
def test_reports_the_match_method(tmp_path, registry_name, expected_method):
    catalog = build_catalog(tmp_path, [create_building("Zafraan Tower")], [Deals(registry_name)])

    assert [link.match_method for link in catalog.links.buildings] == [expected_method]


def test_coverage_counts_the_last_years_ready_sales(tmp_path):
    deals = [
        Deals("Claren 1", record_count=3),
        Deals("Claren 1", record_count=50, is_off_plan=True),
        Deals("Claren 1", record_count=50, record_type="rent"),
        Deals("Claren 1", record_count=50, date="2024-01-01"),
        Deals("Claren 2", record_count=4),
    ]

    [coverage] = build_catalog(tmp_path, [create_building("Claren 1")], deals).coverage

    assert (coverage.linked_sale_count, coverage.sale_count) == (3, 7)
