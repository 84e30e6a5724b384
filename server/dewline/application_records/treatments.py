"""The latest application of a product category on each area."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from dewline.application_records.models import IS_EFFECTIVE, ApplicationRecord
from dewline.application_records.queries import group_by_tank
from dewline.products.models import ProductCategory

DEFAULT_LOOKBACK_PERIOD = timedelta(days=365)


@dataclass(frozen=True)
class Treatment:
    """One tank, and the member areas on which no later tank had a product of its category."""

    tank_mix_id: UUID
    member_area_ids: list[UUID]
    area_names: list[str]
    product_ids: list[UUID]
    product_names: list[str]
    resistance_groups: list[str]
    applied_at: datetime


def build_treatment(records: list[ApplicationRecord], member_area_ids: set[UUID]) -> Treatment:
    area_names = {
        record.area_name
        for record in records
        if not member_area_ids.isdisjoint(record.member_area_ids)
    }
    return Treatment(
        tank_mix_id=records[0].tank_mix_id,
        member_area_ids=sorted(member_area_ids),
        area_names=sorted(area_names),
        product_ids=sorted({record.product_id for record in records}),
        product_names=sorted({record.product_name for record in records}),
        resistance_groups=sorted(
            {group for record in records for group in record.resistance_groups}
        ),
        applied_at=records[0].start_at,
    )


async def list_latest_treatments(
    session: AsyncSession,
    *,
    course_id: UUID,
    category: ProductCategory,
    as_of: datetime,
    lookback_period: timedelta = DEFAULT_LOOKBACK_PERIOD,
    excluded_tank_mix_id: UUID | None = None,
) -> list[Treatment]:
    """Return the treatments in the lookback_period up to as_of, newest first."""
    conditions = [
        ApplicationRecord.course_id == course_id,
        ApplicationRecord.product_category == category,
        ApplicationRecord.start_at.between(as_of - lookback_period, as_of),
        ApplicationRecord.tank_mix_id.is_distinct_from(excluded_tank_mix_id),
        IS_EFFECTIVE,
    ]
    newest_first = (ApplicationRecord.start_at.desc(), ApplicationRecord.created_at.desc())
    # A course treats the same few sets of areas repeatedly, and only each set's last tank counts.
    latest_tank_mix_ids = (
        select(ApplicationRecord.tank_mix_id)
        .ext(distinct_on(ApplicationRecord.member_area_ids))
        .where(*conditions)
        .order_by(ApplicationRecord.member_area_ids, *newest_first)
    )
    statement = (
        select(ApplicationRecord)
        .options(
            load_only(
                ApplicationRecord.tank_mix_id,
                ApplicationRecord.area_name,
                ApplicationRecord.member_area_ids,
                ApplicationRecord.product_id,
                ApplicationRecord.product_name,
                ApplicationRecord.resistance_groups,
                ApplicationRecord.start_at,
            )
        )
        .where(*conditions, ApplicationRecord.tank_mix_id.in_(latest_tank_mix_ids))
        .order_by(*newest_first)
    )
    treatments = []
    covered_ids: set[UUID] = set()
    for records in group_by_tank(await session.scalars(statement)):
        member_ids = {member_id for record in records for member_id in record.member_area_ids}
        if uncovered_ids := member_ids - covered_ids:
            treatments.append(build_treatment(records, uncovered_ids))
            covered_ids |= uncovered_ids
    return treatments
