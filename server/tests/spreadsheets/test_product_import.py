from datetime import date

import pytest

from tests.support.spreadsheets import build_workbook, import_file, list_errors

HEADER = "Name;Maximum rate;Rate unit;REI"


@pytest.mark.parametrize(
    ("cells", "expected_rate", "expected_unit"),
    [
        ("1,5;L/ha", 1.5, "L"),
        ("0.125;kg", 0.125, "kg"),
        ("400;mL/ha", 0.4, "L"),
        ("1;fl oz per 1,000 ft²", 3.1833, "L"),
        ("1;oz/1000 sq ft", 3.0515, "kg"),
        ("1;fl oz/M", 3.1833, "L"),
        ("1;lb/1000", 48.8243, "kg"),
    ],
)
def test_rate_is_converted_to_hectares(admin, cells, expected_rate, expected_unit):
    [product] = import_file(admin, "products", f"{HEADER}\nAzora;{cells};4")

    assert (round(product["maxRatePerHa"], 4), product["unit"]) == (expected_rate, expected_unit)


def test_api_field_names_are_accepted_as_the_header(admin):
    fields = {
        "name": "Azora",
        "regNumber": "00123",
        "activeIngredient": "Azoxystrobin",
        "maxRatePerHa": 6,
        "unit": "L",
        "reEntryHours": 4,
    }
    content = ",".join(fields) + "\n" + ",".join(map(str, fields.values()))

    [product] = import_file(admin, "products", content)

    assert product.items() >= fields.items()


def test_resistance_groups_are_split(admin):
    content = f"{HEADER};Resistance groups\nAzora;6;L/ha;4;FRAC 11 + m05"

    assert import_file(admin, "products", content)[0]["resistanceGroups"] == ["11", "M05"]


def test_unit_without_an_area_is_not_guessed(admin):
    errors = list_errors(admin, "products", f"{HEADER}\nAzora;2;fl oz;4")

    assert errors == [(2, "Rate unit", "fl oz", "unknown_choice")]


def test_fractional_re_entry_hours_are_not_rounded(admin):
    errors = list_errors(admin, "products", f"{HEADER}\nAzora;2;L/ha;0,5")

    assert errors == [(2, "REI", "0,5", "not_integer")]


def test_registration_number_that_became_a_date_is_reported(admin):
    rows = [
        ["Name", "Max rate", "Unit", "REI", "Reg no"],
        ["Azora", 6, "L/ha", 4, date(2026, 10, 12)],
    ]

    errors = list_errors(admin, "products", build_workbook(Products=rows))

    assert errors == [(2, "Reg no", "2026-10-12", "unexpected_date")]


@pytest.mark.parametrize("category", ["Fungicide", "Herbicide", "Insecticide", "PGR", "Other", ""])
def test_possible_pesticide_needs_re_entry_hours(admin, category):
    errors = list_errors(admin, "products", f"{HEADER};Category\nAzora;6;L/ha;;{category}")

    assert errors == [(2, "REI", "", "missing_value")]


@pytest.mark.parametrize("category", ["Fertiliser", "Wetting agent"])
def test_re_entry_hours_of_a_non_pesticide_default_to_zero(admin, category):
    [product] = import_file(admin, "products", f"{HEADER};Category\nIron;6;L/ha;;{category}")

    assert product["reEntryHours"] == 0


def test_re_entry_column_in_days_is_not_read_as_hours(admin):
    errors = list_errors(admin, "products", "Name;Max rate;Unit;REI (days)\nAzora;6;L/ha;1")

    assert errors == [(1, "Re-entry (h)", "", "missing_column")]
