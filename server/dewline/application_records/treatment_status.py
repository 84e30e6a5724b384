"""Days since the last fungicide, and degree days since the last growth regulator."""

from collections.abc import Mapping
from dataclasses import asdict, dataclass
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records.schemas import FungicideStatusRead, RegulatorStatusRead
from dewline.application_records.treatments import list_latest_treatments
from dewline.clock import get_current_date, get_current_time, get_local_date
from dewline.courses.models import Course
from dewline.products.models import Product, ProductCategory
from dewline.scoping import get_course_records
from dewline.weather.provider import FORECAST_DAYS
from dewline.weather.queries import list_stored_days

# Longer than any reapplication interval: after it, the season's programme has ended.
REGULATOR_TRACKING_PERIOD = timedelta(days=90)


@dataclass(frozen=True)
class RegulatorProgress:
    base_c: float
    target_degree_days: float
    degree_days: float
    due_date: date | None
    missing_day_count: int


def calculate_regulator_progress(
    mean_c_by_date: Mapping[date, float],
    *,
    application_date: date,
    current_date: date,
    base_c: float,
    target_degree_days: float,
) -> RegulatorProgress:
    """Sum each day's mean temperature above base_c, starting with application_date."""
    running_total = elapsed_total = 0.0
    due_date = None
    missing_day_count = (current_date - application_date).days
    for day, mean_c in sorted(mean_c_by_date.items()):
        if day < application_date:
            continue
        running_total += max(0, mean_c - base_c)
        if day < current_date:
            elapsed_total = running_total
            missing_day_count -= 1
        if due_date is None and running_total >= target_degree_days:
            due_date = day
    return RegulatorProgress(base_c, target_degree_days, elapsed_total, due_date, missing_day_count)


async def list_fungicide_statuses(
    session: AsyncSession, *, course: Course
) -> list[FungicideStatusRead]:
    treatments = await list_latest_treatments(
        session, course_id=course.id, category=ProductCategory.FUNGICIDE, as_of=get_current_time()
    )
    current_date = get_current_date(course.timezone)
    statuses = []
    for treatment in treatments:
        elapsed_days = (current_date - get_local_date(treatment.applied_at, course.timezone)).days
        statuses.append(FungicideStatusRead(**asdict(treatment), elapsed_days=elapsed_days))
    return statuses


async def list_regulator_statuses(
    session: AsyncSession, *, course: Course
) -> list[RegulatorStatusRead]:
    """Return one status per treatment and product, for the products that have a target."""
    treatments = await list_latest_treatments(
        session,
        course_id=course.id,
        category=ProductCategory.GROWTH_REGULATOR,
        as_of=get_current_time(),
        lookback_period=REGULATOR_TRACKING_PERIOD,
    )
    if not treatments:
        return []
    product_ids = {product_id for treatment in treatments for product_id in treatment.product_ids}
    products = await get_course_records(
        session, Product, course_id=course.id, record_ids=product_ids
    )
    current_date = get_current_date(course.timezone)
    days = await list_stored_days(
        session,
        course_id=course.id,
        from_date=get_local_date(treatments[-1].applied_at, course.timezone),
        to_date=current_date + timedelta(days=FORECAST_DAYS),
    )
    mean_c_by_date = {day.date: day.t_mean for day in days if day.t_mean is not None}

    statuses = []
    for treatment in treatments:
        for product in (products[product_id] for product_id in treatment.product_ids):
            if product.regulator_target_degree_days is None:
                continue
            progress = calculate_regulator_progress(
                mean_c_by_date,
                application_date=get_local_date(treatment.applied_at, course.timezone),
                current_date=current_date,
                base_c=product.regulator_base_c or 0,
                target_degree_days=product.regulator_target_degree_days,
            )
            fields = asdict(treatment) | asdict(progress) | {"product_names": [product.name]}
            statuses.append(RegulatorStatusRead(**fields))
    return statuses
