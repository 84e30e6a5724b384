"""Expands the areaId filter of record lists across groups."""

from uuid import UUID

from sqlalchemy import Select, Uuid, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from dewline.areas.models import Area


def select_related_area_ids(*, course_id: UUID, area_id: UUID) -> Select[UUID]:
    """Select area_id, its members, and every group that contains it or one of its members."""
    own_and_member_ids = func.array_append(Area.member_ids, Area.id, type_=ARRAY(Uuid))
    filter_ids = select(own_and_member_ids).where(Area.id == area_id).correlate(None)
    return (
        select(Area.id)
        .where(Area.course_id == course_id)
        .where(own_and_member_ids.overlap(filter_ids.scalar_subquery()))
        .correlate(None)
    )
