from sqlalchemy.ext.asyncio import AsyncSession

from dewline.course_settings.schemas import CourseRead, CourseUpdate
from dewline.courses.models import Course
from dewline.courses.outlines import parse_outline
from dewline.courses.service import load_boundary, set_boundary
from dewline.schemas import apply_changes


async def read_course(session: AsyncSession, *, course: Course) -> CourseRead:
    await load_boundary(session, course=course)
    return CourseRead.model_validate(course)


def update_course(*, course: Course, changes: CourseUpdate) -> None:
    """Apply changes. An explicit lat and lon take precedence over a new boundary's centroid."""
    if changes.boundary:
        set_boundary(course, parse_outline(changes.boundary))
    elif "boundary" in changes.model_fields_set:
        course.boundary = None
    apply_changes(course, changes, exclude={"boundary"})
