"""Divides a file's areas among the courses that it holds."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field

import shapely
from shapely import MultiPoint, STRtree
from shapely.geometry.base import BaseGeometry

from dewline.areas.importing.features import ParsedArea
from dewline.areas.models import AreaKind
from dewline.projection import project_to_meters

# Practice grounds often lie just outside the mapped boundary.
MAX_DISTANCE_FROM_COURSE_M = 500


@dataclass
class ParsedCourse:
    name: str
    boundary: BaseGeometry | None = None
    areas: list[ParsedArea] = field(default_factory=list)


def assign_by_distance(
    courses: list[ParsedCourse], extents: list[BaseGeometry], areas: list[ParsedArea]
) -> None:
    """Add each area to every course whose extent contains it, or else to the nearest."""
    if not areas:
        return
    centroids = shapely.centroid([area.outline for area in areas])
    latitude = centroids[0].y
    area_indices, course_indices = STRtree(project_to_meters(extents, latitude)).query_nearest(
        project_to_meters(centroids, latitude), max_distance=MAX_DISTANCE_FROM_COURSE_M
    )
    for area_index, course_index in zip(area_indices, course_indices, strict=True):
        courses[course_index].areas.append(areas[area_index])


def split_by_course_name(course: ParsedCourse) -> list[ParsedCourse]:
    """Split course if greens under different course names repeat a hole number."""
    green_keys = {
        (area.course_name, area.hole_number)
        for area in course.areas
        if area.kind == AreaKind.GREEN and area.course_name and area.hole_number
    }
    name_counts_by_hole = Counter(hole_number for _name, hole_number in green_keys)
    if all(count == 1 for count in name_counts_by_hole.values()):
        return [course]
    courses_by_name = {name: ParsedCourse(name, course.boundary) for name, _ in sorted(green_keys)}
    unnamed_areas = []
    for area in course.areas:
        if area.course_name in courses_by_name:
            courses_by_name[area.course_name].areas.append(area)
        else:
            unnamed_areas.append(area)
    courses = list(courses_by_name.values())
    extents = [
        MultiPoint([area.outline.centroid for area in named_course.areas]).convex_hull
        for named_course in courses
    ]
    assign_by_distance(courses, extents, unnamed_areas)
    return courses


def list_courses(
    named_boundaries: list[tuple[str, BaseGeometry]], areas: list[ParsedArea]
) -> list[ParsedCourse]:
    """Return the file's courses. Boundaries with the same name are parts of one course."""
    if not named_boundaries:
        return split_by_course_name(ParsedCourse(name="", areas=areas))
    parts_by_name: dict[str, list[BaseGeometry]] = defaultdict(list)
    for name, outline in named_boundaries:
        parts_by_name[name].append(outline)
    courses = [
        ParsedCourse(name, shapely.union_all(parts_by_name[name])) for name in sorted(parts_by_name)
    ]
    assign_by_distance(courses, [course.boundary for course in courses], areas)
    # An export of one course often includes a neighbour's boundary and none of its areas.
    mapped_courses = [course for course in courses if course.areas] or courses
    return [part for course in mapped_courses for part in split_by_course_name(course)]
