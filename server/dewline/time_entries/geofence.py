"""Decides whether a position is on the course."""

from math import cos, radians

from shapely import Point
from shapely.affinity import scale, translate
from shapely.geometry import shape

from dewline.database import JsonObject

METERS_PER_DEGREE = 111_195  # of a great circle, at the Earth's mean radius
POOR_ACCURACY_THRESHOLD_M = 30
POOR_ACCURACY_TOLERANCE_M = 100


def calculate_boundary_distance_m(boundary: JsonObject, *, lat: float, lon: float) -> float:
    """Return the distance from the position to boundary, which is 0 inside it."""
    # An equirectangular projection with the position as its origin.
    projected_boundary = scale(
        translate(shape(boundary), xoff=-lon, yoff=-lat),
        xfact=METERS_PER_DEGREE * cos(radians(lat)),
        yfact=METERS_PER_DEGREE,
        origin=(0, 0),
    )
    return float(projected_boundary.distance(Point(0, 0)))


def is_on_site(*, boundary_distance_m: float, accuracy_m: float | None) -> bool:
    has_poor_accuracy = accuracy_m is not None and accuracy_m > POOR_ACCURACY_THRESHOLD_M
    return boundary_distance_m <= (POOR_ACCURACY_TOLERANCE_M if has_poor_accuracy else 0)
