"""Areas under re-entry restriction, and the notification of a new one."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from dewline.application_records.models import IS_EFFECTIVE, ApplicationRecord
from dewline.application_records.schemas import RestrictionRead
from dewline.areas.models import Area
from dewline.clock import get_current_time
from dewline.notifications.payloads import AreaRestrictedPayload
from dewline.notifications.service import notify
from dewline.users.models import User

# Built once, because every phone runs them each morning.
SELECT_RESTRICTING_RECORDS = (
    select(ApplicationRecord)
    .options(
        load_only(
            ApplicationRecord.tank_mix_id,
            ApplicationRecord.area_id,
            ApplicationRecord.area_name,
            ApplicationRecord.member_area_ids,
            ApplicationRecord.product_name,
            ApplicationRecord.start_at,
            ApplicationRecord.end_at,
            ApplicationRecord.restricted_until,
        )
    )
    .where(
        ApplicationRecord.course_id == bindparam("course_id"),
        ApplicationRecord.restricted_until > bindparam("ending_after"),
        IS_EFFECTIVE,
    )
    .order_by(ApplicationRecord.restricted_until.desc(), ApplicationRecord.area_name)
)
SELECT_GROUPS = select(Area.id, Area.member_ids).where(
    Area.course_id == bindparam("course_id"), func.cardinality(Area.member_ids) > 0
)


def build_restriction(
    records: Sequence[ApplicationRecord], member_ids_by_group: Mapping[UUID, list[UUID]]
) -> RestrictionRead:
    """Combine the records of one tank on one area. The longest re-entry interval applies."""
    longest_record = max(records, key=lambda record: record.restricted_until)
    member_ids = {member_id for record in records for member_id in record.member_area_ids}
    group_ids = {
        group_id
        for group_id, group_member_ids in member_ids_by_group.items()
        if not member_ids.isdisjoint(group_member_ids)
    }
    return RestrictionRead(
        tank_mix_id=longest_record.tank_mix_id,
        area_id=longest_record.area_id,
        area_name=longest_record.area_name,
        member_area_ids=sorted(member_ids),
        restricted_area_ids=sorted(member_ids | group_ids),
        product_names=sorted(record.product_name for record in records),
        start_at=min(record.start_at for record in records),
        end_at=longest_record.end_at,
        restricted_until=longest_record.restricted_until,
    )


async def list_restrictions(
    session: AsyncSession, *, course_id: UUID, ending_after: datetime
) -> list[RestrictionRead]:
    """Return the restrictions that end after the given instant, the last to end first."""
    parameters = {"course_id": course_id, "ending_after": ending_after}
    records = await session.scalars(SELECT_RESTRICTING_RECORDS, parameters)
    records_by_tank_and_area = defaultdict(list)
    for record in records:
        records_by_tank_and_area[record.tank_mix_id, record.area_id].append(record)
    if not records_by_tank_and_area:
        return []

    groups = await session.execute(SELECT_GROUPS, {"course_id": course_id})
    member_ids_by_group = {group.id: group.member_ids for group in groups}
    return [
        build_restriction(area_records, member_ids_by_group)
        for area_records in records_by_tank_and_area.values()
    ]


async def notify_restriction(
    session: AsyncSession, *, course_id: UUID, records: Sequence[ApplicationRecord]
) -> None:
    """Send every active user one notification, unless all of the records' areas have reopened."""
    current_time = get_current_time()
    active_records = [
        record for record in records if record.restricted_until > current_time and not record.voided
    ]
    if not active_records:
        return
    payload = AreaRestrictedPayload(
        area_names=list(dict.fromkeys(record.area_name for record in active_records)),
        restricted_until=max(record.restricted_until for record in active_records),
    )
    user_ids = await session.scalars(
        select(User.id).where(User.course_id == course_id, User.active)
    )
    notify(session, course_id=course_id, user_ids=user_ids, payload=payload)
