from collections.abc import Sequence
from uuid import UUID

from shapely.geometry import shape
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas import groups
from dewline.areas.models import Area
from dewline.areas.schemas import AreaCreate, AreaUpdate
from dewline.courses.outlines import calculate_size_m2, parse_outline, serialize_outline
from dewline.courses.service import lock_course
from dewline.errors import InvalidInputError
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record, get_course_records


class InvalidGroupError(InvalidInputError):
    code = "invalid_group"


class EmptyGroupError(InvalidInputError):
    code = "empty_group"


async def list_areas(session: AsyncSession, *, course_id: UUID) -> Sequence[Area]:
    statement = (
        select(Area).where(Area.course_id == course_id).order_by(Area.hole_number, Area.name)
    )
    return (await session.scalars(statement)).all()


async def apply_group_changes(
    session: AsyncSession, *, group: Area, changes: AreaCreate | AreaUpdate
) -> None:
    if changes.polygon or changes.surveyed_size_m2:
        raise InvalidGroupError(f"group {group.id} cannot have polygon or surveyedSizeM2")
    apply_changes(group, changes, exclude={"kind"})
    group.member_ids = list(dict.fromkeys(group.member_ids))
    members = await get_course_records(
        session, Area, course_id=group.course_id, record_ids=set(group.member_ids)
    )
    if any(member.is_group for member in members.values()):
        raise InvalidGroupError(f"memberIds of group {group.id} contains a group")
    if group.active and not any(member.active for member in members.values()):
        raise EmptyGroupError(f"memberIds of group {group.id} contains no active area")


def apply_area_changes(area: Area, changes: AreaCreate | AreaUpdate) -> None:
    if changes.member_ids:
        raise InvalidGroupError(f"area {area.id} has a polygon and cannot have memberIds")
    apply_changes(area, changes, exclude={"polygon"})
    if changes.polygon:
        area.polygon = serialize_outline(parse_outline(changes.polygon))
    area.size_m2 = area.surveyed_size_m2 or calculate_size_m2(shape(area.polygon))


async def create_area(session: AsyncSession, *, course_id: UUID, body: AreaCreate) -> Area:
    await lock_course(session, course_id=course_id)
    area = Area(
        id=body.id, course_id=course_id, kind=body.kind, size_m2=0, member_ids=[], active=True
    )
    if body.member_ids:
        await apply_group_changes(session, group=area, changes=body)
    else:
        apply_area_changes(area, body)
        for group in await groups.list_groups(session, course_id=course_id):
            groups.add_matching_members(group, [area])
    session.add(area)
    await session.flush()
    await groups.recalculate_groups(session, course_id=course_id)
    return area


async def update_area(
    session: AsyncSession, *, course_id: UUID, area_id: UUID, changes: AreaUpdate
) -> Area:
    """Apply changes. A new kind or hole number moves the area between the standard groups."""
    await lock_course(session, course_id=course_id)
    area = await get_course_record(session, Area, course_id=course_id, record_id=area_id)
    if area.is_group:
        await apply_group_changes(session, group=area, changes=changes)
    else:
        course_groups = await groups.list_groups(session, course_id=course_id)
        previous_groups = {
            group for group in course_groups if groups.matches_standard_group(area, group)
        }
        apply_area_changes(area, changes)
        for group in course_groups:
            if group not in previous_groups:
                groups.add_matching_members(group, [area])
            elif not groups.matches_standard_group(area, group):
                groups.remove_member(group, area)
    await groups.recalculate_groups(session, course_id=course_id)
    return area
