from uuid import UUID

from shapely import Point
from shapely.geometry.base import BaseGeometry
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from dewline.courses.models import Course
from dewline.courses.outlines import serialize_outline
from dewline.database import JsonObject

# About 1 km. A clubhouse or maintenance yard may lie this far outside the boundary.
MAX_LOCATION_OFFSET_DEGREES = 0.01

SELECT_BOUNDARY = select(Course.boundary).where(Course.id == bindparam("course_id"))


async def load_boundary(session: AsyncSession, *, course: Course) -> JsonObject | None:
    """Load the deferred boundary column onto course and return it."""
    boundary = await session.scalar(SELECT_BOUNDARY, {"course_id": course.id})
    set_committed_value(course, "boundary", boundary)
    return course.boundary


async def lock_course(session: AsyncSession, *, course_id: UUID) -> None:
    """Serialize course-wide changes. Rows that refer to the course can still be written."""
    statement = select(Course.id).where(Course.id == course_id).with_for_update(key_share=True)
    await session.execute(statement)


def move_location_to_extent(course: Course, extent: BaseGeometry) -> None:
    """Set the course's location to the centroid of extent, unless it is already near extent."""
    if (
        course.lat is None
        or extent.distance(Point(course.lon, course.lat)) > MAX_LOCATION_OFFSET_DEGREES
    ):
        course.lon, course.lat = extent.centroid.coords[0]


def set_boundary(course: Course, boundary: BaseGeometry) -> None:
    course.boundary = serialize_outline(boundary)
    move_location_to_extent(course, boundary)
