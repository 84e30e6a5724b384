"""Decides whether a position is on the course."""

from shapely import Point
from shapely.geometry import shape

from dewline.database import JsonObject
from dewline.projection import project_to_meters

POOR_ACCURACY_THRESHOLD_M = 30
POOR_ACCURACY_TOLERANCE_M = 100


def calculate_boundary_distance_m(boundary: JsonObject, *, lat: float, lon: float) -> float:
    """Return the distance from the position to boundary, which is 0 inside it."""
    outline, position = project_to_meters([shape(boundary), Point(lon, lat)], lat)
    return float(outline.distance(position))


def is_on_site(*, boundary_distance_m: float, accuracy_m: float | None) -> bool:
    has_poor_accuracy = accuracy_m is not None and accuracy_m > POOR_ACCURACY_THRESHOLD_M
    return boundary_distance_m <= (POOR_ACCURACY_TOLERANCE_M if has_poor_accuracy else 0)
