"""Builds valid outlines from a file's rings."""

from hashlib import sha256

import shapely
from shapely import MultiPolygon, Polygon
from shapely.geometry.base import BaseGeometry

from dewline.areas.importing.features import PolygonRings, SourceFeature
from dewline.areas.importing.schemas import SkipReason
from dewline.courses.outlines import (
    MAX_OUTLINE_POSITION_COUNT,
    MAX_SIZE_M2,
    MIN_SIZE_M2,
    calculate_size_m2,
)

COORDINATE_DECIMALS = 7  # about 1 cm
# Phones cache and draw every outline, so survey-grade detail is reduced to about 10 cm.
MAX_UNSIMPLIFIED_POSITION_COUNT = 500
SIMPLIFICATION_TOLERANCE_DEGREES = 1e-6
# Repair time grows with the number of crossings. An outline this many times longer than its
# bounding box's perimeter crosses itself throughout, and has no intended shape to recover.
MAX_REPAIRABLE_LENGTH_RATIO = 5


class UnusableOutlineError(Exception):
    def __init__(self, reason: SkipReason) -> None:
        super().__init__(f"outline is unusable: {reason}")
        self.reason = reason


def list_polygons(feature: SourceFeature) -> list[PolygonRings]:
    """Return the feature's polygons. GIS tools export some closed ways as lines."""
    closed_lines = [line for line in feature.lines if len(line) > 3 and line[0] == line[-1]]
    return feature.polygons or [[line] for line in closed_lines]


def repair_outline(outline: BaseGeometry) -> BaseGeometry:
    if outline.length > MAX_REPAIRABLE_LENGTH_RATIO * outline.envelope.length:
        raise UnusableOutlineError(SkipReason.INVALID_OUTLINE)
    repaired = shapely.make_valid(outline, method="structure", keep_collapsed=False)
    if repaired.is_empty or not isinstance(repaired, Polygon | MultiPolygon):
        raise UnusableOutlineError(SkipReason.INVALID_OUTLINE)
    return repaired


def check_position_limit(position_count: int) -> None:
    if position_count > MAX_OUTLINE_POSITION_COUNT:
        raise UnusableOutlineError(SkipReason.TOO_MANY_POSITIONS)


def build_outline(feature: SourceFeature) -> tuple[BaseGeometry, float]:
    """Return the feature's valid polygon or multipolygon, and its size in m²."""
    polygons = list_polygons(feature)
    position_count = sum(len(ring) for rings in polygons for ring in rings)
    check_position_limit(position_count)
    parts = [
        Polygon(rings[0], [ring for ring in rings[1:] if len(ring) >= 3])
        for rings in polygons
        if rings and len(rings[0]) >= 3
    ]
    if not parts:
        raise UnusableOutlineError(SkipReason.INVALID_OUTLINE)
    outline = shapely.transform(
        parts[0] if len(parts) == 1 else MultiPolygon(parts),
        lambda coordinates: coordinates.round(COORDINATE_DECIMALS),
    )
    if not outline.is_valid:
        outline = repair_outline(outline)
    if position_count > MAX_UNSIMPLIFIED_POSITION_COUNT:
        outline = outline.simplify(SIMPLIFICATION_TOLERANCE_DEGREES)
    # Closing and repairing rings add positions.
    check_position_limit(shapely.get_num_coordinates(outline))
    size_m2 = calculate_size_m2(outline)
    if not MIN_SIZE_M2 <= size_m2 <= MAX_SIZE_M2:
        raise UnusableOutlineError(SkipReason.SIZE_OUT_OF_RANGE)
    return shapely.orient_polygons(outline), size_m2


def calculate_fingerprint(outline: BaseGeometry) -> str:
    """Return a hash that ignores the winding and first position of outline's rings."""
    return sha256(outline.normalize().wkb).hexdigest()
