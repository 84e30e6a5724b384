"""Generates the demo course as GeoJSON. Shapes are built in metres east and north of ORIGIN."""

from collections.abc import Iterator
from itertools import pairwise
from math import atan2, cos, radians, sin, tau
from random import Random

import shapely
from shapely import LineString, Point, Polygon, affinity
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dewline.database import JsonObject
from dewline.projection import METERS_PER_DEGREE

ORIGIN_LAT = 41.3243
ORIGIN_LON = -73.8921
SIMPLIFICATION_TOLERANCE_M = 0.2
MAX_PAR_3_LENGTH_M = 230

# The line of play of holes 1 to 18: tee, landing areas, green. Each nine returns to the clubhouse.
ROUTING = [
    [(-70, -400), (-300, -370), (-420, -300)],
    [(-470, -280), (-590, -70), (-600, 110), (-560, 185)],
    [(-565, 245), (-470, 370)],
    [(-425, 405), (-190, 430), (-75, 365)],
    [(-110, 310), (-335, 275), (-420, 195)],
    [(-465, 145), (-465, -80), (-395, -190)],
    [(-350, -150), (-345, 5)],
    [(-335, 65), (-165, 200), (-55, 205)],
    [(-75, 130), (-205, -65), (-175, -245), (-110, -310)],
    [(85, -415), (315, -440), (440, -385)],
    [(495, -365), (575, -220)],
    [(605, -165), (650, 75), (600, 255), (535, 310)],
    [(500, 360), (330, 510), (205, 530)],
    [(150, 505), (45, 415)],
    [(95, 365), (320, 350), (425, 255)],
    [(480, 205), (505, -25), (450, -150)],
    [(395, -115), (340, 115), (235, 205)],
    [(150, 215), (45, 0), (20, -200), (55, -285)],
]
# Name, centre, semi-axes in metres and heading in radians.
PONDS = [
    ("Heron Pond", (205, -5), (95, 42), 1.35),
    ("Mill Pond", (-275, -195), (48, 22), 1.8),
    ("Irrigation lake", (455, -262), (44, 24), 0.9),
]
PRACTICE_GREEN_CENTER = (5, -375)
PRACTICE_RANGE_LINE = [(160, -300), (335, -255)]
CLUBHOUSE_CENTER = (5, -470)

Feature = tuple[JsonObject, BaseGeometry]


def build_blob(
    random: Random, center: Point, semi_axes: tuple[float, float], heading: float, roughness: float
) -> BaseGeometry:
    """Return an ellipse whose radius varies by up to roughness per harmonic."""
    harmonics = [
        (frequency, random.uniform(0.4, 1) * roughness * 3 / frequency, random.uniform(0, tau))
        for frequency in (3, 4, 5)
    ]
    positions = []
    for step in range(48):
        angle = tau * step / 48
        radius = 1 + sum(
            amplitude * sin(frequency * angle + phase) for frequency, amplitude, phase in harmonics
        )
        positions.append((semi_axes[0] * radius * cos(angle), semi_axes[1] * radius * sin(angle)))
    return position_shape(Polygon(positions), center, heading)


def position_shape(shape: BaseGeometry, center: Point, heading: float) -> BaseGeometry:
    rotated = affinity.rotate(shape, heading, origin=(0, 0), use_radians=True)
    return affinity.translate(rotated, center.x, center.y)


def smooth_line(line: LineString) -> LineString:
    """Round the line's corners with Chaikin's algorithm."""
    for _ in range(3):
        segments = [LineString(segment) for segment in pairwise(line.coords)]
        points = [
            segment.interpolate(fraction, normalized=True)
            for segment in segments
            for fraction in (0.25, 0.75)
        ]
        line = LineString([Point(line.coords[0]), *points, Point(line.coords[-1])])
    return line


def calculate_heading(line: LineString, distance_m: float) -> float:
    start, end = line.interpolate(max(distance_m - 1, 0)), line.interpolate(distance_m + 1)
    return atan2(end.y - start.y, end.x - start.x)


def locate_point(line: LineString, distance_m: float, left_m: float) -> Point:
    point, heading = line.interpolate(distance_m), calculate_heading(line, distance_m)
    return Point(point.x - left_m * sin(heading), point.y + left_m * cos(heading))


def build_tees(random: Random, line: LineString) -> BaseGeometry:
    pads = []
    for distance_m in (0, 22, 43):
        half_length_m = random.uniform(3.5, 6)
        pad = shapely.box(-half_length_m, -2.5, half_length_m, 2.5).buffer(2.5)
        center = locate_point(line, distance_m, random.uniform(-4, 4))
        pads.append(position_shape(pad, center, calculate_heading(line, distance_m)))
    return shapely.union_all(pads)


def build_fairway(random: Random, line: LineString) -> BaseGeometry:
    """Return a ribbon that meanders along line and narrows toward the green."""
    start_m = line.length - 55 if line.length < MAX_PAR_3_LENGTH_M else random.uniform(105, 135)
    width_phase, offset_phase = random.uniform(0, tau), random.uniform(0, tau)
    circles = []
    for distance_m in range(round(start_m), round(line.length), 5):
        taper = min((line.length - distance_m) / 70, 1)
        radius_m = 7 + taper * (10.5 + 3.5 * sin(distance_m / 21 + width_phase))
        offset_m = taper * 6 * sin(distance_m / 33 + offset_phase)
        circles.append(locate_point(line, distance_m, offset_m).buffer(radius_m))
    return shapely.union_all([(first | second).convex_hull for first, second in pairwise(circles)])


def build_bunkers(random: Random, line: LineString) -> list[BaseGeometry]:
    bunkers = []
    side = random.choice((-1, 1))
    for distance_m in range(random.randint(205, 240), round(line.length) - 60, 130):
        center = locate_point(line, distance_m, side * random.uniform(22, 26))
        semi_axes = (random.uniform(9, 14), random.uniform(4.5, 6))
        heading = calculate_heading(line, distance_m)
        bunkers.append(build_blob(random, center, semi_axes, heading, roughness=0.14))
        side = -side
    green_center = Point(line.coords[-1])
    for bearing in random.sample((2.1, -2.0, 0.5 * side), random.randint(1, 3)):
        angle = calculate_heading(line, line.length) + bearing
        center = affinity.translate(green_center, 20.5 * cos(angle), 20.5 * sin(angle))
        semi_axes = (random.uniform(6.5, 10), random.uniform(3.2, 4.2))
        bunkers.append(build_blob(random, center, semi_axes, angle + tau / 4, roughness=0.14))
    return bunkers


def build_hole(hole_number: int, line: LineString) -> Iterator[Feature]:
    random = Random(hole_number)
    semi_axes = (random.uniform(14, 17), random.uniform(10.5, 12.5))
    heading = calculate_heading(line, line.length) + random.uniform(-0.5, 0.5)
    green = build_blob(random, Point(line.coords[-1]), semi_axes, heading, roughness=0.06)
    tees = build_tees(random, line)
    bunkers = [bunker - green.buffer(1.5) for bunker in build_bunkers(random, line)]
    fairway = build_fairway(random, line) - green - shapely.union_all(bunkers).buffer(2.5)
    playing_surfaces = shapely.union_all([green, tees, fairway, *bunkers])
    corridor = (playing_surfaces | line.buffer(5)).simplify(1).buffer(60).buffer(-49)
    rough = corridor - playing_surfaces.buffer(0.5).simplify(0.4)
    shapes = [("green", green), ("tee", tees), ("fairway", fairway), ("rough", rough)]
    for kind, shape in shapes + [("bunker", bunker) for bunker in bunkers]:
        yield {"golf": kind, "ref": hole_number}, shape


def build_grounds() -> Iterator[Feature]:
    random = Random(0)
    for name, center, semi_axes, heading in PONDS:
        pond = build_blob(random, Point(center), semi_axes, heading, roughness=0.11)
        yield {"golf": "water_hazard", "name": name}, pond
    practice_green = build_blob(random, Point(PRACTICE_GREEN_CENTER), (19, 12), 0.2, roughness=0.07)
    yield {"golf": "green", "name": "Practice green"}, practice_green
    tee_end, far_end = (Point(position) for position in PRACTICE_RANGE_LINE)
    practice_range = (tee_end.buffer(26) | far_end.buffer(44)).convex_hull
    yield {"golf": "fairway", "name": "Practice range"}, practice_range


def convert_to_degrees(shape: BaseGeometry) -> BaseGeometry:
    lon_scale = 1 / (METERS_PER_DEGREE * cos(radians(ORIGIN_LAT)))
    matrix = [lon_scale, 0, 0, 1 / METERS_PER_DEGREE, ORIGIN_LON, ORIGIN_LAT]
    return affinity.affine_transform(shape.simplify(SIMPLIFICATION_TOLERANCE_M), matrix)


def generate_course_geojson() -> JsonObject:
    features = list(build_grounds())
    for hole_number, positions in enumerate(ROUTING, start=1):
        features += build_hole(hole_number, smooth_line(LineString(positions)))
    extents = [shape.convex_hull for _tags, shape in features] + [
        Point(CLUBHOUSE_CENTER).buffer(40)
    ]
    boundary = shapely.union_all(extents).simplify(2).buffer(120).buffer(-72)
    features.append(({"leisure": "golf_course"}, Polygon(boundary.exterior).simplify(14)))
    return {
        "type": "FeatureCollection",
        "features": [
            {"type": "Feature", "properties": tags, "geometry": mapping(convert_to_degrees(shape))}
            for tags, shape in features
        ],
    }
