"""Turns a course file into courses of named areas. Pure CPU work, with no database access."""

from collections import Counter, defaultdict
from dataclasses import dataclass

from shapely import LineString
from shapely.geometry.base import BaseGeometry

from dewline.areas.importing.classification import (
    FeatureRole,
    get_area_kind,
    get_course_name,
    get_feature_role,
    get_golf_tag,
    get_hole_number,
    get_skip_label,
)
from dewline.areas.importing.course_selection import ParsedCourse, list_courses
from dewline.areas.importing.errors import NoAreasFoundError, TooManyAreasError
from dewline.areas.importing.features import HoleLine, ParsedArea, SkipCounts, SourceFeature
from dewline.areas.importing.file_reader import read_features
from dewline.areas.importing.holes import assign_holes
from dewline.areas.importing.name_parsing import remove_boundary_words
from dewline.areas.importing.schemas import SkipReason
from dewline.areas.importing.shapes import (
    UnusableOutlineError,
    build_outline,
    calculate_fingerprint,
    list_polygons,
)
from dewline.areas.schemas import MAX_AREA_COUNT


@dataclass
class ParsedFile:
    courses: list[ParsedCourse]
    skip_counts: SkipCounts


def group_by_role(
    features: list[SourceFeature], skip_counts: SkipCounts
) -> dict[FeatureRole, list[SourceFeature]]:
    features_by_role: dict[FeatureRole, list[SourceFeature]] = defaultdict(list)
    for feature in features:
        role = get_feature_role(feature)
        if feature.has_invalid_coordinates:
            skip_counts[SkipReason.INVALID_OUTLINE, get_skip_label(feature)] += 1
        elif role != FeatureRole.HOLE_LINE and not list_polygons(feature):
            skip_counts[SkipReason.NOT_POLYGON, get_skip_label(feature)] += 1
        elif role == FeatureRole.UNSUPPORTED:
            skip_counts[SkipReason.UNSUPPORTED_TAG, get_skip_label(feature)] += 1
        elif len(features_by_role[role]) == MAX_AREA_COUNT:
            raise TooManyAreasError(f"{role.name.lower()} count exceeds {MAX_AREA_COUNT}")
        else:
            features_by_role[role].append(feature)
    return features_by_role


def build_outlines(
    features: list[SourceFeature], skip_counts: SkipCounts
) -> list[tuple[SourceFeature, BaseGeometry, float]]:
    """Return each usable feature with its outline and its size in m²."""
    outlines = []
    for feature in features:
        try:
            outlines.append((feature, *build_outline(feature)))
        except UnusableOutlineError as error:
            skip_counts[error.reason, get_skip_label(feature)] += 1
    return outlines


def parse_areas(
    features: list[SourceFeature], skip_counts: SkipCounts
) -> dict[ParsedArea, SourceFeature]:
    features_by_area = {}
    fingerprints = set()
    for feature, outline, size_m2 in build_outlines(features, skip_counts):
        fingerprint = calculate_fingerprint(outline)
        if fingerprint in fingerprints:
            skip_counts[SkipReason.DUPLICATE, get_skip_label(feature)] += 1
            continue
        fingerprints.add(fingerprint)
        area = ParsedArea(
            kind=get_area_kind(feature),
            outline=outline,
            size_m2=size_m2,
            fingerprint=fingerprint,
            name=feature.name or get_golf_tag(feature),
            hole_number=get_hole_number(feature),
            course_name=get_course_name(feature),
        )
        features_by_area[area] = feature
    return features_by_area


def parse_hole_lines(features: list[SourceFeature], skip_counts: SkipCounts) -> list[HoleLine]:
    hole_lines = []
    for feature in features:
        positions = [position for line in feature.lines for position in line]
        if len(set(positions)) < 2:
            skip_counts[SkipReason.INVALID_OUTLINE, get_skip_label(feature)] += 1
            continue
        hole_lines.append(HoleLine(LineString(positions), get_hole_number(feature), feature.name))
    return hole_lines


def parse_course_file(data: bytes) -> ParsedFile:
    skip_counts: SkipCounts = Counter()
    features = group_by_role(read_features(data), skip_counts)
    features_by_area = parse_areas(features[FeatureRole.AREA], skip_counts)
    areas = list(features_by_area)
    named_boundaries = [
        (remove_boundary_words(feature.name), outline)
        for feature, outline, _ in build_outlines(features[FeatureRole.BOUNDARY], skip_counts)
    ]
    if not areas and not named_boundaries:
        raise NoAreasFoundError(f"file has no usable polygon; skipped {skip_counts.total()}")
    assign_holes(areas, parse_hole_lines(features[FeatureRole.HOLE_LINE], skip_counts))
    courses = list_courses(named_boundaries, areas)
    assigned_areas = {area for course in courses for area in course.areas}
    for area, feature in features_by_area.items():
        if area not in assigned_areas:
            skip_counts[SkipReason.OUTSIDE_COURSE, get_skip_label(feature)] += 1
    return ParsedFile(courses, skip_counts)
