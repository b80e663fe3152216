import duckdb
import pytest
from hypothesis import given, strategies

from burjlens.pipeline.registry.casts import CREATE_CAST_MACROS


@pytest.fixture(scope="module")
def evaluate():
    with duckdb.connect() as connection:
        connection.execute(CREATE_CAST_MACROS)
        yield lambda expression, cell: connection.execute(
            f"SELECT {expression} FROM (SELECT ?::VARCHAR AS cell)", [cell]
        ).fetchone()[0]


@pytest.mark.parametrize(
    "cell",
    [
        "1500000.00",
        "1,500,000",
        "1.500.000,00",
        "15,00,000",
        "1 500 000",
        "1'500'000",
        "AED 1,500,000",
        "1.5E+06",
        "١٬٥٠٠٬٠٠٠",
    ],
)
def test_reads_an_amount_spelling(evaluate, cell):
    assert evaluate("cast_amount(cell, 'amount')", cell) == 1_500_000


@pytest.mark.parametrize("separators", [",.", ".,", " ,"])
@given(fils=strategies.integers(0, 10**11))
def test_reads_any_amount_with_grouped_thousands(evaluate, separators, fils):
    cell = f"{fils / 100:,.2f}".translate(str.maketrans(",.", separators))

    assert evaluate("cast_amount(cell, 'amount')", cell) == fils / 100


@pytest.mark.parametrize(
    ("macro", "cell", "expected"),
    [
        ("cast_amount", "44.048", 44_048),
        ("cast_amount", "44,048", 44_048),
        ("cast_size", "78,456", 78.456),
        ("cast_size", "1,120", 1_120),
        ("cast_fraction", "1,000", 1),
    ],
)
def test_reads_one_separator_before_three_digits_as_the_plausible_value(evaluate, macro, cell, expected):
    assert evaluate(f"{macro}(cell, 'value')", cell) == expected


@pytest.mark.parametrize("cell", ["1,50,0", "USD 1500000", "1.500.00", "nan", "1500000-1600000"])
def test_rejects_text_that_is_not_one_number(evaluate, cell):
    with pytest.raises(duckdb.InvalidInputException, match="expected a number"):
        evaluate("cast_amount(cell, 'amount')", cell)


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("studio", 0),
        ("1 b/r", 1),
        ("1bed room+hall", 1),
        ("2 bed rooms+hall", 2),
        ("3.0", 3),
        ("6+ beds", 6),
        ("10 bed rooms+hall", 10),
        ("penthouse", None),
        ("2 shops", None),
    ],
)
def test_parses_a_bedroom_label(evaluate, label, expected):
    assert evaluate("parse_bedroom_count(cell)", label) == expected
