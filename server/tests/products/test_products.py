import pytest

from dewline.products.rate_units import RateUnit, convert_to_rate_per_ha
from tests.support.products import create_product

MINIMAL_PRODUCT = {"name": "Soluble iron", "unit": "kg", "maxRatePerHa": 12, "reEntryHours": 0}


def test_maximum_rate_is_stored_unrounded(admin):
    create_product(admin, maxRatePerHa=10.186458333333333)

    assert admin.list_items("/products")[0]["maxRatePerHa"] == 10.186458333333333


def test_resistance_groups_are_upper_case_and_distinct(admin):
    product = create_product(admin, resistanceGroups=[" m05", "11", "M05"])

    assert product["resistanceGroups"] == ["M05", "11"]


def test_update_keeps_omitted_fields(admin):
    product = create_product(admin, regulatorBaseC=0, regulatorTargetDegreeDays=200)

    response = admin.patch(f"/products/{product['id']}", json={"name": "Evenkeel"})

    assert response.json() == product | {"name": "Evenkeel"}


def test_crew_list_includes_inactive_products(admin, crew):
    create_product(admin, active=False)

    assert [product["active"] for product in crew.list_items("/products")] == [False]


def test_label_unit_must_convert_to_the_product_unit(admin):
    product = create_product(admin, unit="L", labelRateUnit="floz/acre")

    response = admin.patch(f"/products/{product['id']}", json={"unit": "kg"})

    assert response.json()["code"] == "label_unit_mismatch"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("maxRatePerHa", 0),
        ("reEntryHours", -1),
        ("reEntryHours", 721),
        ("unit", "gal"),
    ],
)
def test_invalid_field_is_named(admin, field, value):
    response = admin.post("/products", json=MINIMAL_PRODUCT | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize(
    ("rate_unit", "expected_rate"),
    [("floz/1000ft2", 3.1833), ("oz/1000ft2", 3.0515), ("lb/acre", 1.1209), ("g/m2", 10)],
)
def test_rate_unit_converts_to_hectares(rate_unit, expected_rate):
    assert round(convert_to_rate_per_ha(1, RateUnit(rate_unit)), 4) == expected_rate


def test_re_entry_hours_are_required(admin):
    response = admin.post("/products", json={"name": "Azora", "unit": "L", "maxRatePerHa": 6})

    assert response.json()["fieldErrors"] == {"reEntryHours": "missing"}
