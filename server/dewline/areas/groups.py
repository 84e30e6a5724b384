"""Keeps each group's members, kind and size in step with the course's areas."""

from collections.abc import Sequence
from math import inf
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area, AreaKind, HoleRange

HOLE_NUMBERS = {HoleRange.FRONT_NINE: range(1, 10), HoleRange.BACK_NINE: range(10, 19)}


def is_in_hole_range(hole_number: int | None, hole_range: HoleRange) -> bool:
    return hole_range == HoleRange.ALL or hole_number in HOLE_NUMBERS[hole_range]


async def list_groups(session: AsyncSession, *, course_id: UUID) -> Sequence[Area]:
    statement = select(Area).where(Area.course_id == course_id, Area.polygon.is_(None))
    return (await session.scalars(statement)).all()


def matches_standard_group(area: Area, group: Area) -> bool:
    """Return whether group is a standard group, and area is of its kind and in its hole range."""
    return (
        group.hole_range is not None
        and area.kind == group.kind
        and area.active
        and not area.is_group
        and is_in_hole_range(area.hole_number, group.hole_range)
    )


def add_matching_members(group: Area, areas: Sequence[Area]) -> None:
    """Add the matching areas in playing order. A group that had lost every member reactivates."""
    members = sorted(
        (area for area in areas if matches_standard_group(area, group)),
        key=lambda area: (area.hole_number or inf, area.name),
    )
    if members and not group.member_ids:
        group.active = True
    group.member_ids = list(dict.fromkeys([*group.member_ids, *(area.id for area in members)]))


def remove_member(group: Area, area: Area) -> None:
    group.member_ids = [member_id for member_id in group.member_ids if member_id != area.id]


async def recalculate_groups(session: AsyncSession, *, course_id: UUID) -> None:
    """Drop inactive members, then derive each group's size and kind. Empty groups deactivate."""
    statement = select(Area.id, Area.kind, Area.size_m2).where(
        Area.course_id == course_id, Area.active, Area.polygon.is_not(None)
    )
    areas_by_id = {row.id: row for row in await session.execute(statement)}
    for group in await list_groups(session, course_id=course_id):
        members = [areas_by_id[area_id] for area_id in group.member_ids if area_id in areas_by_id]
        group.member_ids = [member.id for member in members]
        group.size_m2 = sum(member.size_m2 for member in members)
        kinds = {member.kind for member in members}
        if not members:
            group.active = False
        elif group.hole_range is None:
            group.kind = kinds.pop() if len(kinds) == 1 else AreaKind.OTHER
