"""Reads application records as a given user may see them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records.models import IS_EFFECTIVE, IS_LATEST_COPY, ApplicationRecord
from dewline.application_records.schemas import TankMixRead, TankProductRead
from dewline.areas.models import Area
from dewline.audit.corrections import require_record_access
from dewline.errors import NotFoundError
from dewline.pagination import RecordFilter, RecordQuery, build_date_conditions, fetch_page
from dewline.scoping import get_course_record
from dewline.users.models import User

RECENT_TANK_COUNT = 20
# Recent tanks are taken from this many records, so that the cost does not grow with the history.
RECENT_RECORD_COUNT = 300


def build_visibility_conditions(user: User) -> list[ColumnElement[bool]]:
    conditions = [ApplicationRecord.course_id == user.course_id]
    if not user.is_manager:
        conditions.append(ApplicationRecord.user_id == user.id)
    return conditions


def build_area_condition(*, course_id: UUID, area_id: UUID) -> ColumnElement[bool]:
    """Match the records on area_id, and those on any area or group that shares a member with it."""
    member_ids = select(func.array_append(Area.member_ids, Area.id)).where(
        Area.id == area_id, Area.course_id == course_id
    )
    return or_(
        ApplicationRecord.area_id == area_id,
        ApplicationRecord.member_area_ids.overlap(member_ids.scalar_subquery()),
    )


def build_record_conditions(
    *, user: User, record_filter: RecordFilter, include_voided: bool = False
) -> list[ColumnElement[bool]]:
    """Return the conditions for the latest copy of each record. Totals leave voided ones out."""
    conditions = [
        *build_visibility_conditions(user),
        *build_date_conditions(ApplicationRecord.start_at, record_filter, user.course.timezone),
        IS_LATEST_COPY if include_voided else IS_EFFECTIVE,
    ]
    if record_filter.user_id:
        conditions.append(ApplicationRecord.user_id == record_filter.user_id)
    if record_filter.area_id:
        conditions.append(
            build_area_condition(course_id=user.course_id, area_id=record_filter.area_id)
        )
    return conditions


async def list_records(
    session: AsyncSession, *, user: User, query: RecordQuery
) -> tuple[list[ApplicationRecord], str | None]:
    conditions = build_record_conditions(user=user, record_filter=query, include_voided=True)
    return await fetch_page(
        session,
        select(ApplicationRecord).where(*conditions),
        sort_column=ApplicationRecord.start_at,
        id_column=ApplicationRecord.id,
        query=query,
    )


async def get_visible_record(
    session: AsyncSession, *, user: User, record_id: UUID, for_update: bool = False
) -> ApplicationRecord:
    record = await get_course_record(
        session,
        ApplicationRecord,
        course_id=user.course_id,
        record_id=record_id,
        for_update=for_update,
    )
    require_record_access(user=user, record=record)
    return record


def group_by_tank(records: Iterable[ApplicationRecord]) -> list[list[ApplicationRecord]]:
    """Return the records of each tank, in the order of each tank's first record."""
    records_by_tank = defaultdict(list)
    for record in records:
        records_by_tank[record.tank_mix_id].append(record)
    return list(records_by_tank.values())


def summarize_tank(records: Sequence[ApplicationRecord]) -> TankMixRead:
    first_record = records[0]
    area_records = {record.area_id: record for record in records}.values()
    product_records = {record.product_id: record for record in records}.values()
    return TankMixRead(
        id=first_record.tank_mix_id,
        area_ids=[record.area_id for record in area_records],
        area_names=[record.area_name for record in area_records],
        products=[TankProductRead.model_validate(record) for record in product_records],
        start_at=first_record.start_at,
        end_at=first_record.end_at,
        area_treated_m2=sum(record.area_treated_m2 for record in area_records),
        water_l=sum(record.water_l for record in area_records),
        tank_size_l=first_record.tank_size_l,
        machine_id=first_record.machine_id,
        method=first_record.method,
        site_type=first_record.site_type,
        eppo_code=first_record.eppo_code,
    )


async def read_tank_mixes(
    session: AsyncSession, *, user: User, tank_condition: ColumnElement[bool]
) -> list[TankMixRead]:
    statement = (
        select(ApplicationRecord)
        .where(*build_visibility_conditions(user), IS_EFFECTIVE, tank_condition)
        .order_by(
            ApplicationRecord.start_at.desc(),
            ApplicationRecord.product_name,
            ApplicationRecord.area_name,
        )
    )
    return [summarize_tank(records) for records in group_by_tank(await session.scalars(statement))]


async def list_recent_tank_mixes(session: AsyncSession, *, user: User) -> list[TankMixRead]:
    statement = (
        select(ApplicationRecord.tank_mix_id)
        .where(*build_visibility_conditions(user), IS_EFFECTIVE)
        .order_by(ApplicationRecord.start_at.desc())
        .limit(RECENT_RECORD_COUNT)
    )
    tank_mix_ids = list(dict.fromkeys(await session.scalars(statement)))[:RECENT_TANK_COUNT]
    return await read_tank_mixes(
        session, user=user, tank_condition=ApplicationRecord.tank_mix_id.in_(tank_mix_ids)
    )


async def get_tank_mix(session: AsyncSession, *, user: User, tank_mix_id: UUID) -> TankMixRead:
    tank_mixes = await read_tank_mixes(
        session, user=user, tank_condition=ApplicationRecord.tank_mix_id == tank_mix_id
    )
    if not tank_mixes:
        raise NotFoundError(f"{ApplicationRecord.__tablename__} has no tank_mix_id {tank_mix_id}")
    return tank_mixes[0]


async def list_certificate_holders(session: AsyncSession, *, course_id: UUID) -> Sequence[User]:
    statement = (
        select(User)
        .where(User.course_id == course_id, User.active, User.spray_cert_no != "")
        .order_by(User.name)
    )
    return (await session.scalars(statement)).all()
