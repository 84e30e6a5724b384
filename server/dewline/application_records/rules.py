"""The rules of an application record. The app repeats them: see dev/rule-cases."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID, uuid5

from dewline.application_records.models import ApplicationWarning
from dewline.products.rate_units import RateUnit, convert_to_rate_per_ha

SQUARE_METRES_PER_HECTARE = 10_000
HIGH_WIND_KPH = 20
# A total may imply a rate this much above the maximum: a sprayer's output is never exact.
TOTAL_TOLERANCE = 0.05
# Absorbs the rounding of a unit conversion, so that a value equal to its limit passes.
CONVERSION_TOLERANCE = 1e-9

REQUIRED_ACKNOWLEDGEMENTS = (ApplicationWarning.MISSING_CERTIFICATE, ApplicationWarning.HIGH_WIND)


def exceeds_limit(value: float, limit: float) -> bool:
    return value > limit * (1 + CONVERSION_TOLERANCE)


def calculate_total_quantity(rate: float, rate_unit: RateUnit, area_m2: float) -> float:
    """Return the quantity in litres for a volume rate, and in kilograms for a mass rate."""
    return convert_to_rate_per_ha(rate, rate_unit) * area_m2 / SQUARE_METRES_PER_HECTARE


def is_rate_above_maximum(rate: float, rate_unit: RateUnit, max_rate_per_ha: float) -> bool:
    return exceeds_limit(convert_to_rate_per_ha(rate, rate_unit), max_rate_per_ha)


def is_total_above_maximum(total_qty: float, area_m2: float, max_rate_per_ha: float) -> bool:
    max_quantity = max_rate_per_ha * area_m2 / SQUARE_METRES_PER_HECTARE
    return exceeds_limit(total_qty, max_quantity * (1 + TOTAL_TOLERANCE))


def calculate_area_shares(sizes_m2: Sequence[float]) -> list[float]:
    """Return each area's fraction of the tank."""
    total_size_m2 = sum(sizes_m2)
    return [size_m2 / total_size_m2 for size_m2 in sizes_m2]


def derive_record_id(tank_mix_id: UUID, product_id: UUID, area_id: UUID) -> UUID:
    """The app derives the same id, so that it can edit a record that has not synced."""
    return uuid5(tank_mix_id, f"{product_id}/{area_id}")


def list_operating_warnings(
    *, cert_no: str, cert_expiry: date | None, application_date: date, wind_kph: float
) -> list[ApplicationWarning]:
    """Return the warnings about the operator and the weather. A certificate covers cert_expiry."""
    warnings = []
    if not cert_no:
        warnings.append(ApplicationWarning.MISSING_CERTIFICATE)
    elif cert_expiry and cert_expiry < application_date:
        warnings.append(ApplicationWarning.EXPIRED_CERTIFICATE)
    if exceeds_limit(wind_kph, HIGH_WIND_KPH):
        warnings.append(ApplicationWarning.HIGH_WIND)
    return warnings


def repeats_resistance_group(
    *,
    member_area_ids: Sequence[UUID],
    resistance_groups: Sequence[str],
    previous_member_area_ids: Sequence[UUID],
    previous_resistance_groups: Sequence[str],
) -> bool:
    shared_area_ids = set(member_area_ids) & set(previous_member_area_ids)
    shared_groups = set(resistance_groups) & set(previous_resistance_groups)
    return bool(shared_area_ids and shared_groups)
