"""Previews or saves a course file."""

import asyncio
from collections.abc import Sequence
from uuid import UUID, uuid4

from shapely import GeometryCollection
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas import groups
from dewline.areas.importing import summary
from dewline.areas.importing.comparison import build_missing_groups, find_new_areas
from dewline.areas.importing.course_selection import ParsedCourse
from dewline.areas.importing.errors import CourseSelectionError
from dewline.areas.importing.features import ParsedArea
from dewline.areas.importing.naming import assign_names, deduplicate_names
from dewline.areas.importing.parsing import parse_course_file
from dewline.areas.importing.schemas import (
    BoundaryAction,
    CourseImportQuery,
    CourseImportResult,
    ImportCourseOption,
)
from dewline.areas.models import Area
from dewline.areas.service import list_areas
from dewline.courses.models import Course
from dewline.courses.outlines import convert_to_geometry, serialize_outline
from dewline.courses.service import (
    load_boundary,
    lock_course,
    move_location_to_extent,
    set_boundary,
)
from dewline.users.models import Language


def resolve_course_index(options: CourseImportQuery, course_count: int) -> int | None:
    """Return the selected course's index, or None for a dry run that has yet to select one."""
    if options.course_index is None:
        if course_count == 1:
            return 0
        if options.dry_run:
            return None
    elif options.course_index < course_count:
        return options.course_index
    raise CourseSelectionError(
        f"courseIndex {options.course_index} selects none of the file's {course_count} courses"
    )


def build_area_records(course_id: UUID, areas: list[ParsedArea]) -> list[Area]:
    return [
        Area(
            id=uuid4(),
            course_id=course_id,
            name=area.name,
            kind=area.kind,
            polygon=serialize_outline(area.outline),
            size_m2=area.size_m2,
            hole_number=area.hole_number,
            active=True,
            import_fingerprint=area.fingerprint,
        )
        for area in areas
    ]


async def save_areas(
    session: AsyncSession,
    *,
    course_id: UUID,
    new_areas: list[ParsedArea],
    new_groups: list[Area],
    stored_areas: Sequence[Area],
) -> None:
    """Insert new_areas and new_groups. Areas removed from a stored group stay out of it."""
    records = await asyncio.to_thread(build_area_records, course_id, new_areas)
    for stored_area in stored_areas:
        if stored_area.is_group:
            groups.add_matching_members(stored_area, records)
    for group in new_groups:
        group.course_id = course_id
        groups.add_matching_members(group, [*stored_areas, *records])
    session.add_all([*records, *new_groups])
    await session.flush()
    await groups.recalculate_groups(session, course_id=course_id)


def save_boundary(
    course: Course,
    parsed_course: ParsedCourse,
    stored_boundary: BaseGeometry | None,
    action: BoundaryAction,
) -> None:
    if parsed_course.boundary is None:
        if course.lat is None:
            outlines = GeometryCollection([area.outline for area in parsed_course.areas])
            move_location_to_extent(course, outlines.envelope)
    elif stored_boundary is None or action == BoundaryAction.REPLACE:
        set_boundary(course, parsed_course.boundary)
    elif action == BoundaryAction.MERGE:
        set_boundary(course, stored_boundary.union(parsed_course.boundary))


async def import_course_file(
    session: AsyncSession,
    *,
    course: Course,
    data: bytes,
    language: Language,
    options: CourseImportQuery,
) -> CourseImportResult:
    parsed_file = await asyncio.to_thread(parse_course_file, data)
    course_options = [
        ImportCourseOption(name=option.name, area_count=len(option.areas))
        for option in parsed_file.courses
    ]
    course_index = resolve_course_index(options, len(course_options))
    if course_index is None:
        return CourseImportResult(courses=course_options)
    parsed_course = parsed_file.courses[course_index]
    await asyncio.to_thread(assign_names, parsed_course.areas, language)

    if not options.dry_run:
        await lock_course(session, course_id=course.id)
    stored_areas = await list_areas(session, course_id=course.id)
    stored_geojson = await load_boundary(session, course=course)
    stored_boundary = shape(stored_geojson) if stored_geojson else None
    new_areas = await asyncio.to_thread(find_new_areas, parsed_course.areas, stored_areas)
    deduplicate_names(new_areas, [area.name for area in stored_areas if area.active])
    new_groups = build_missing_groups(new_areas, stored_areas, language)
    if not options.dry_run:
        await save_areas(
            session,
            course_id=course.id,
            new_areas=new_areas,
            new_groups=new_groups,
            stored_areas=stored_areas,
        )
        save_boundary(course, parsed_course, stored_boundary, options.boundary_action)

    boundary = parsed_course.boundary
    return CourseImportResult(
        courses=course_options,
        course_index=course_index,
        boundary=convert_to_geometry(boundary) if boundary else None,
        has_boundary_conflict=bool(
            boundary and stored_boundary and not boundary.equals(stored_boundary)
        ),
        areas=await asyncio.to_thread(summary.describe_areas, parsed_course.areas),
        kind_totals=summary.calculate_kind_totals(parsed_course.areas),
        new_area_count=len(new_areas),
        new_group_count=len(new_groups),
        skipped=summary.list_skipped_features(parsed_file.skip_counts),
        skipped_count=parsed_file.skip_counts.total(),
    )
