from uuid import UUID

from shapely import Point
from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course
from dewline.courses.outlines import parse_outline, serialize_outline
from dewline.courses.schemas import CourseUpdate
from dewline.database import JsonObject
from dewline.schemas import apply_changes

# About 1 km. A clubhouse or maintenance yard may lie this far outside the boundary.
MAX_LOCATION_OFFSET_DEGREES = 0.01


async def load_boundary(session: AsyncSession, *, course: Course) -> JsonObject | None:
    """Load the deferred boundary column onto course and return it."""
    await session.flush()
    await session.refresh(course, ["boundary"])
    return course.boundary


async def lock_course(session: AsyncSession, *, course_id: UUID) -> None:
    """Serialize changes to the course's geometry. Rows that refer to the course are unaffected."""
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


def update_course(*, course: Course, changes: CourseUpdate) -> None:
    """Apply changes. An explicit lat and lon take precedence over a new boundary's centroid."""
    if changes.boundary:
        set_boundary(course, parse_outline(changes.boundary))
    elif "boundary" in changes.model_fields_set:
        course.boundary = None
    apply_changes(course, changes, exclude={"boundary"})
