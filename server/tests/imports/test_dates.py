from datetime import date

import pytest

from crewmark.imports.dates import detect_date_order, parse_date
from crewmark.imports.schemas import DateOrder


@pytest.mark.parametrize(
    "text",
    [
        "2019-03-04",
        "2019/3/4",
        "20190304",
        "2019-03-04 00:00:00",
        "4.3.2019",
        "04/03/19",
        "4 Mar 2019",
        "March 4, 2019",
        "04-Mar-19",
        "4 mar. 2019",
        "lunes, 4 de marzo de 2019",
        "4 de Marzo del 2019",
    ],
)
def test_spelling_is_read_day_first(text):
    assert parse_date(text, DateOrder.DAY_FIRST) == date(2019, 3, 4)


@pytest.mark.parametrize(
    ("month_name", "expected_month"),
    [("ene", 1), ("abr", 4), ("mayo", 5), ("AGO", 8), ("sept", 9), ("setiembre", 9), ("dic", 12)],
)
def test_spanish_month_name_is_read(month_name, expected_month):
    assert parse_date(f"04-{month_name}-19", None) == date(2019, expected_month, 4)


@pytest.mark.parametrize("text", ["Mon 03/04/2019", "lunes 2019-03-04"])
def test_weekday_does_not_decide_the_order(text):
    assert parse_date(text, None) is None


@pytest.mark.parametrize(
    "text",
    ["43549", "201934", "March 2019", "4 March", "31/02/2019", "19-03-04", "0219-03-04", "soon"],
)
def test_incomplete_or_impossible_date_is_refused(text):
    assert parse_date(text, DateOrder.DAY_FIRST) is None


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["03/04/2025", "25/04/2025"], (DateOrder.DAY_FIRST, None)),
        (["03/04/2025", "04/25/2025"], (DateOrder.MONTH_FIRST, None)),
        (["03/04/2025"], (None, "03/04/2025")),
        (["25/04/2025", "04/25/2025"], (None, "25/04/2025")),
        (["04/04/2025", "2025-03-04"], (None, None)),
    ],
)
def test_order_is_proved_or_asked(texts, expected):
    assert detect_date_order(texts) == expected
