import pytest

from tests.pipeline.registry.factories import BULK_SALE, PORTAL_RENT


def test_infers_bedrooms_from_the_project_sales_of_the_same_size(read_rows):
    result = read_rows([PORTAL_RENT | {"ACTUAL_AREA": "75.62"}], [BULK_SALE])

    assert result.records[0]["bedroom_count"] == 1


@pytest.mark.parametrize(
    "sales",
    [
        pytest.param([BULK_SALE | {"project_name_en": "Creek Gate"}], id="another project"),
        pytest.param([BULK_SALE | {"procedure_area": "80"}], id="another size"),
        pytest.param([BULK_SALE, BULK_SALE | {"transaction_id": "2", "rooms_en": "2 B/R"}], id="sales disagree"),
    ],
)
def test_leaves_bedrooms_unknown_without_clear_evidence(read_rows, sales):
    assert read_rows([PORTAL_RENT], sales).records[0]["bedroom_count"] is None


def test_keeps_a_stated_bedroom_count(read_rows):
    assert read_rows([PORTAL_RENT | {"ROOMS": "2"}], [BULK_SALE]).records[0]["bedroom_count"] == 2
