"""Determines which of a file's areas and standard groups the course does not have yet."""

from collections.abc import Sequence

from shapely import STRtree
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from dewline.areas.groups import is_in_hole_range
from dewline.areas.importing.features import ParsedArea
from dewline.areas.importing.naming import GROUP_NAMES, get_group_name
from dewline.areas.models import Area, HoleRange
from dewline.users.models import Language

# Intersection over union above which two outlines of one kind are the same area, redrawn.
MIN_MATCHING_OVERLAP = 0.5


def calculate_overlap(first: BaseGeometry, second: BaseGeometry) -> float:
    intersection_size = first.intersection(second).area
    return float(intersection_size / (first.area + second.area - intersection_size))


def find_new_areas(areas: list[ParsedArea], stored_areas: Sequence[Area]) -> list[ParsedArea]:
    """Return the areas that were neither imported before nor match a stored outline."""
    stored_fingerprints = {area.import_fingerprint for area in stored_areas}
    candidates = [area for area in areas if area.fingerprint not in stored_fingerprints]
    if not candidates:
        return []
    drawn_areas = [area for area in stored_areas if not area.is_group]
    outlines = STRtree([shape(area.polygon) for area in drawn_areas])
    return [
        area
        for area in candidates
        if not any(
            drawn_areas[index].kind == area.kind
            and calculate_overlap(outlines.geometries[index], area.outline) > MIN_MATCHING_OVERLAP
            for index in outlines.query(area.outline)
        )
    ]


def build_missing_groups(
    new_areas: list[ParsedArea], stored_areas: Sequence[Area], language: Language
) -> list[Area]:
    """Return the standard groups that new_areas need, without course_id or members."""
    stored_keys = {(area.kind, area.hole_range) for area in stored_areas}
    stored_names = {area.name.casefold() for area in stored_areas}
    groups = []
    for kind in GROUP_NAMES[language]:
        hole_numbers = {area.hole_number for area in new_areas if area.kind == kind}
        for hole_range in HoleRange:
            name = get_group_name(kind, hole_range, language)
            if (kind, hole_range) in stored_keys or name.casefold() in stored_names:
                continue
            if any(is_in_hole_range(number, hole_range) for number in hole_numbers):
                groups.append(
                    Area(name=name, kind=kind, hole_range=hole_range, size_m2=0, member_ids=[])
                )
    return groups
