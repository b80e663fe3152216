from tests.pipeline.registry.factories import BULK_SALE, PORTAL_RENT, PORTAL_SALE


def test_replaces_a_market_name_with_its_cadastral_area(read_rows):
    result = read_rows([PORTAL_SALE | {"AREA_EN": "JUMEIRAH VILLAGE CIRCLE"}])

    assert result.get_column("area") == ["Al Barsha South Fourth"]


def test_prefers_an_area_spelling_that_is_not_all_capitals(read_rows):
    result = read_rows([PORTAL_RENT | {"AREA_EN": name} for name in ["BUSINESS BAY", "BUSINESS BAY", "Business Bay"]])

    assert set(result.get_column("area")) == {"Business Bay"}


def test_spells_a_project_as_the_bulk_sales_do(read_rows):
    result = read_rows(
        [PORTAL_RENT | {"PROJECT_EN": "Harbour  gate"}], [BULK_SALE | {"project_name_en": "HARBOUR-GATE"}]
    )

    assert result.get_column("project") == ["HARBOUR-GATE", "HARBOUR-GATE"]


def test_keeps_projects_with_different_numbers_apart(read_rows):
    names = ["Harbour Gate 1-1", "Harbour Gate 11", "Harbour Gate 1"]

    assert read_rows([PORTAL_RENT | {"PROJECT_EN": name} for name in names]).get_column("project") == names
