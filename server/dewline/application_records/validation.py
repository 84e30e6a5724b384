"""Applies the rules to a record that is about to be saved."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records import rules
from dewline.application_records.errors import (
    RateExceedsMaximumError,
    RateUnitMismatchError,
    WarningNotAcknowledgedError,
)
from dewline.application_records.models import ApplicationRecord, ApplicationWarning
from dewline.application_records.treatments import Treatment, list_latest_treatments
from dewline.clock import get_local_date
from dewline.courses.models import Course
from dewline.errors import InvalidTimeRangeError
from dewline.products.models import Product, ProductCategory

MAX_DURATION = timedelta(hours=24)


def validate_rate(record: ApplicationRecord, product: Product) -> None:
    if record.unit != product.unit:
        raise RateUnitMismatchError(
            f"rate_unit {record.rate_unit} does not convert to product unit {product.unit}",
            field_errors={"rateUnit": RateUnitMismatchError.code},
        )
    if rules.is_rate_above_maximum(record.rate, record.rate_unit, product.max_rate_per_ha):
        raise RateExceedsMaximumError(
            f"rate {record.rate} {record.rate_unit} exceeds "
            f"max_rate_per_ha {product.max_rate_per_ha} of product {product.id}",
            field_errors={"rate": RateExceedsMaximumError.code},
        )


def validate_time_range(record: ApplicationRecord) -> None:
    if not timedelta(0) <= record.end_at - record.start_at <= MAX_DURATION:
        raise InvalidTimeRangeError(
            f"end_at {record.end_at} is not within {MAX_DURATION} after start_at {record.start_at}",
            field_errors={"endAt": InvalidTimeRangeError.code},
        )


def require_acknowledgements(record: ApplicationRecord) -> None:
    unacknowledged = [
        warning
        for warning in record.warnings
        if warning in rules.REQUIRED_ACKNOWLEDGEMENTS
        and warning not in record.acknowledged_warnings
    ]
    if unacknowledged:
        raise WarningNotAcknowledgedError(
            f"acknowledgedWarnings lacks {', '.join(unacknowledged)}",
            field_errors=dict.fromkeys(unacknowledged, WarningNotAcknowledgedError.code),
        )


def is_fungicide(record: ApplicationRecord) -> bool:
    return record.product_category == ProductCategory.FUNGICIDE


def list_warnings(
    record: ApplicationRecord, *, previous_fungicides: Sequence[Treatment], timezone: str
) -> list[ApplicationWarning]:
    warnings = rules.list_operating_warnings(
        cert_no=record.cert_no,
        cert_expiry=record.cert_expiry,
        application_date=get_local_date(record.start_at, timezone),
        wind_kph=record.wind_kph,
    )
    if rules.is_total_above_maximum(
        record.total_qty, record.area_treated_m2, record.max_rate_per_ha
    ):
        warnings.append(ApplicationWarning.TOTAL_ABOVE_MAXIMUM)
    if is_fungicide(record) and any(
        rules.repeats_resistance_group(
            member_area_ids=record.member_area_ids,
            resistance_groups=record.resistance_groups,
            previous_member_area_ids=previous.member_area_ids,
            previous_resistance_groups=previous.resistance_groups,
        )
        for previous in previous_fungicides
    ):
        warnings.append(ApplicationWarning.REPEATED_RESISTANCE_GROUP)
    return warnings


async def finalize_records(
    session: AsyncSession, *, course: Course, records: Sequence[ApplicationRecord]
) -> None:
    """Validate the times of one tank's records, and set their warnings and restricted_until."""
    previous_fungicides = []
    if any(is_fungicide(record) for record in records):
        previous_fungicides = await list_latest_treatments(
            session,
            course_id=course.id,
            category=ProductCategory.FUNGICIDE,
            as_of=records[0].start_at,
            excluded_tank_mix_id=records[0].tank_mix_id,
        )
    for record in records:
        validate_time_range(record)
        record.restricted_until = record.end_at + timedelta(hours=record.re_entry_hours)
        warnings = list_warnings(
            record, previous_fungicides=previous_fungicides, timezone=course.timezone
        )
        record.warnings = [warning.value for warning in warnings]
        require_acknowledgements(record)
