from datetime import date
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dewline.application_records import rules
from dewline.products.rate_units import RateUnit, convert_to_rate_per_ha
from tests.support.rule_cases import load_rule_cases

CASES = load_rule_cases("application-records")


@pytest.mark.parametrize("case", CASES["totalQuantity"])
def test_total_quantity(case):
    total = rules.calculate_total_quantity(case["rate"], case["rateUnit"], case["areaM2"])

    assert total == pytest.approx(case["expected"])


@pytest.mark.parametrize("case", CASES["rateAboveMaximum"])
def test_rate_above_maximum(case):
    actual = rules.is_rate_above_maximum(case["rate"], case["rateUnit"], case["maxRatePerHa"])

    assert actual == case["expected"]


@pytest.mark.parametrize("case", CASES["totalAboveMaximum"])
def test_total_above_maximum(case):
    actual = rules.is_total_above_maximum(case["totalQty"], case["areaM2"], case["maxRatePerHa"])

    assert actual == case["expected"]


@pytest.mark.parametrize("case", CASES["areaShares"])
def test_area_shares(case):
    assert rules.calculate_area_shares(case["sizesM2"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["recordId"])
def test_record_id(case):
    ids = [UUID(case[name]) for name in ("tankMixId", "productId", "areaId")]

    assert str(rules.derive_record_id(*ids)) == case["expected"]


@pytest.mark.parametrize("case", CASES["operatingWarnings"], ids=lambda case: case["name"])
def test_operating_warnings(case):
    warnings = rules.list_operating_warnings(
        cert_no=case["certNo"],
        cert_expiry=case["certExpiry"] and date.fromisoformat(case["certExpiry"]),
        application_date=date.fromisoformat(case["applicationDate"]),
        wind_kph=case["windKph"],
    )

    assert warnings == case["expected"]


@pytest.mark.parametrize("case", CASES["repeatedResistanceGroup"], ids=lambda case: case["name"])
def test_repeated_resistance_group(case):
    actual = rules.repeats_resistance_group(
        member_area_ids=case["memberAreaIds"],
        resistance_groups=case["resistanceGroups"],
        previous_member_area_ids=case["previousMemberAreaIds"],
        previous_resistance_groups=case["previousResistanceGroups"],
    )

    assert actual == case["expected"]


@given(st.floats(min_value=0.001, max_value=1e6), st.sampled_from(RateUnit))
def test_maximum_expressed_in_any_unit_is_allowed(max_rate_per_ha, rate_unit):
    rate = max_rate_per_ha / convert_to_rate_per_ha(1, rate_unit)

    assert not rules.is_rate_above_maximum(rate, rate_unit, max_rate_per_ha)
