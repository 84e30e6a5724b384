"""Reads a feature's role, kind, hole and course from its tags, its name or its folders."""

import re
from enum import Enum, auto

from dewline.areas.importing.features import SourceFeature
from dewline.areas.importing.name_parsing import ParsedName, parse_name
from dewline.areas.models import AreaKind

KINDS_BY_GOLF_TAG = {kind.value: kind for kind in AreaKind} | {
    "water_hazard": AreaKind.OTHER,
    "lateral_water_hazard": AreaKind.OTHER,
}
# A driving range is often tagged leisure=golf_course too, and is not a course.
BOUNDARY_GOLF_TAGS = {"", "yes", "course"}
OPENSTREETMAP_KEYS = ("golf", "building", "highway", "natural", "landuse", "amenity", "leisure")
KIND_KEYS = ("kind", "type", "category", "feature", "layer", "course_element", "tipo")
HOLE_KEYS = ("hole", "holenumber", "hole_number", "hole_num", "hole_no", "hoyo", "ref")
COURSE_KEYS = ("course", "course_name")
# Spreadsheet-backed exports write hole 7 as "7.0".
HOLE_TAG_PATTERN = re.compile(r"0?([1-9][0-9]?)(\.0+)?")


class FeatureRole(Enum):
    AREA = auto()
    BOUNDARY = auto()
    HOLE_LINE = auto()
    UNSUPPORTED = auto()


def get_golf_tag(feature: SourceFeature) -> str:
    return feature.tags.get("golf", "").lower()


def list_tag_values(feature: SourceFeature, keys: tuple[str, ...]) -> list[str]:
    return [feature.tags[key] for key in keys if key in feature.tags]


def parse_labels(feature: SourceFeature) -> list[ParsedName]:
    """Return the texts that may describe the feature, most specific first."""
    labels = [*list_tag_values(feature, KIND_KEYS), feature.name, *feature.folder_names]
    return [parse_name(label) for label in labels]


def get_feature_role(feature: SourceFeature) -> FeatureRole:
    golf_tag = get_golf_tag(feature)
    if golf_tag in KINDS_BY_GOLF_TAG:
        return FeatureRole.AREA
    if golf_tag == "hole" and feature.lines:
        return FeatureRole.HOLE_LINE
    if feature.tags.get("leisure", "").lower() == "golf_course" and golf_tag in BOUNDARY_GOLF_TAGS:
        return FeatureRole.BOUNDARY
    if list_tag_values(feature, OPENSTREETMAP_KEYS):
        return FeatureRole.UNSUPPORTED
    if feature.lines and parse_name(feature.name).is_hole_only:
        return FeatureRole.HOLE_LINE
    for label in parse_labels(feature):
        if label.is_boundary:
            return FeatureRole.BOUNDARY
        if label.kind:
            break
    return FeatureRole.AREA


def get_area_kind(feature: SourceFeature) -> AreaKind:
    if kind := KINDS_BY_GOLF_TAG.get(get_golf_tag(feature)):
        return kind
    return next((label.kind for label in parse_labels(feature) if label.kind), AreaKind.OTHER)


def get_hole_number(feature: SourceFeature) -> int | None:
    for value in list_tag_values(feature, HOLE_KEYS):
        if match := HOLE_TAG_PATTERN.fullmatch(value):
            return int(match[1])
        if hole_number := parse_name(value).explicit_hole_number:
            return hole_number
    labels = parse_labels(feature)
    # "Bunker 2" in the folder "Hole 7" is on hole 7.
    numbers = [label.explicit_hole_number for label in labels]
    numbers.append(parse_name(feature.name).implied_hole_number)
    numbers += [label.implied_hole_number for label in labels if label.is_hole_only]
    return next((number for number in numbers if number), None)


def get_course_name(feature: SourceFeature) -> str:
    """Return what may name the feature's course: a tag, a name prefix or a folder."""
    folder_names = [name for name in feature.folder_names if parse_name(name).may_name_course]
    names = [*list_tag_values(feature, COURSE_KEYS), parse_name(feature.name).prefix, *folder_names]
    return next((name for name in names if name), "")


def get_skip_label(feature: SourceFeature) -> str:
    tag_values = [
        key if feature.tags[key] == "yes" else feature.tags[key]
        for key in OPENSTREETMAP_KEYS
        if key in feature.tags
    ]
    return feature.name or next(iter(tag_values), "").replace("_", " ").capitalize()
