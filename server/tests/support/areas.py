"""Builds outlines, areas and groups."""

from math import cos, radians

from dewline.areas.models import Area, AreaKind

COURSE_LAT = 41.3243
COURSE_LON = -73.8921
METERS_PER_DEGREE_LAT = 111_060
METERS_PER_DEGREE_LON = 111_482 * cos(radians(COURSE_LAT))


def build_position(east_m=0, north_m=0):
    """Return the [lon, lat] at an offset from the test course's location."""
    return [
        COURSE_LON + east_m / METERS_PER_DEGREE_LON,
        COURSE_LAT + north_m / METERS_PER_DEGREE_LAT,
    ]


def build_polygon(*offsets_m):
    """Return a GeoJSON polygon through (east_m, north_m) offsets."""
    ring = [build_position(*offset) for offset in (*offsets_m, offsets_m[0])]
    return {"type": "Polygon", "coordinates": [ring]}


def build_square(side_m=20, *, east_m=0, north_m=0):
    """Return a GeoJSON square centred on an offset from the test course's location."""
    west, east = east_m - side_m / 2, east_m + side_m / 2
    south, north = north_m - side_m / 2, north_m + side_m / 2
    return build_polygon((west, south), (east, south), (east, north), (west, north))


def create_area(factory, course, **fields):
    defaults = {"name": "Green 7", "kind": AreaKind.GREEN, "size_m2": 500}
    area = Area(course_id=course.id, **defaults | {"polygon": build_square()} | fields)
    return factory.insert_record(area)


def create_area_group(factory, course, members, **fields):
    defaults = {
        "name": "All greens",
        "kind": members[0].kind,
        "size_m2": sum(member.size_m2 for member in members),
        "member_ids": [member.id for member in members],
    }
    return factory.insert_record(Area(course_id=course.id, **defaults | fields))
