"""Projects WGS 84 shapes onto a plane, for distances within one course."""

from collections.abc import Sequence
from math import cos, radians

import shapely
from shapely.geometry.base import BaseGeometry

METERS_PER_DEGREE = 111_195  # of a great circle, at the Earth's mean radius


def project_to_meters(shapes: Sequence[BaseGeometry], latitude: float) -> list[BaseGeometry]:
    """Return shapes in an equirectangular projection that is true to scale at latitude."""
    scale = (METERS_PER_DEGREE * cos(radians(latitude)), METERS_PER_DEGREE)
    return list(shapely.transform(shapes, lambda coordinates: coordinates * scale))
