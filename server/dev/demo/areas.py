"""Imports the demo course's geometry, and looks its areas up for the other seeds."""

import asyncio
import json
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.course_layout import generate_course_geojson
from dewline.areas.importing.errors import NoAreasFoundError
from dewline.areas.importing.name_parsing import parse_name
from dewline.areas.importing.schemas import CourseImportQuery
from dewline.areas.importing.service import import_course_file
from dewline.areas.models import Area, AreaKind
from dewline.areas.service import list_areas
from dewline.courses.models import Course
from dewline.errors import ApiError
from dewline.users.models import Language

GROUP_NAME_PREFIXES = ("All ", "Front nine ", "Back nine ")


@dataclass(frozen=True)
class DemoAreas:
    areas: Sequence[Area]

    def list_by_kind(self, kind: AreaKind) -> list[Area]:
        return [area for area in self.areas if area.kind == kind and not area.is_group]

    def get_by_name(self, name: str) -> Area:
        """Return the named area. A COURSE_FILE course may lack it, and gets a similar one."""
        parsed_name = parse_name(name)
        is_group = name.startswith(GROUP_NAME_PREFIXES)
        same_type = [area for area in self.areas if area.is_group == is_group]
        candidates = (
            [area for area in self.areas if area.name == name]
            or [area for area in same_type if area.kind == parsed_name.kind]
            or same_type
            or self.areas
        )
        return candidates[(parsed_name.implied_hole_number or 0) % len(candidates)]


async def load_demo_areas(session: AsyncSession, *, course: Course) -> DemoAreas:
    areas = await list_areas(session, course_id=course.id)
    return DemoAreas([area for area in areas if area.active])


async def import_first_course(session: AsyncSession, *, course: Course, data: bytes) -> str:
    """Import the first course in data and return its name, which may be empty."""
    options = CourseImportQuery(course_index=0)
    result = await import_course_file(
        session, course=course, data=data, language=Language.ENGLISH, options=options
    )
    if not result.areas:
        raise NoAreasFoundError("file has a boundary but no areas")
    return result.courses[0].name


async def seed_areas(session: AsyncSession, *, course: Course, course_file: Path | None) -> None:
    if course_file is None:
        data = json.dumps(generate_course_geojson()).encode()
        await import_first_course(session, course=course, data=data)
        return
    course.lat = course.lon = None
    course.address = ""
    data = await asyncio.to_thread(course_file.read_bytes)
    try:
        course.name = await import_first_course(session, course=course, data=data) or course.name
    except ApiError as error:
        raise SystemExit(f"COURSE_FILE {course_file} cannot be imported: {error}") from error
