"""Validates and measures the outline of a course or an area."""

import shapely
from pydantic import TypeAdapter
from pyproj import Geod
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from dewline.database import JsonObject
from dewline.errors import InvalidInputError
from dewline.geojson import MAX_RING_POSITION_COUNT, Geometry

MIN_SIZE_M2 = 0.1
MAX_SIZE_M2 = 100_000_000
MAX_OUTLINE_POSITION_COUNT = MAX_RING_POSITION_COUNT

WGS84 = Geod(ellps="WGS84")
GEOMETRY_ADAPTER = TypeAdapter[Geometry](Geometry)


class InvalidOutlineError(InvalidInputError):
    code = "invalid_outline"


class OutlineSizeError(InvalidInputError):
    code = "outline_size_out_of_range"


def calculate_size_m2(outline: BaseGeometry) -> float:
    """Return the geodesic size of outline, less its inner rings, in either winding."""
    size_m2, _perimeter_m = WGS84.geometry_area_perimeter(shapely.orient_polygons(outline))
    return size_m2


def validate_position_count(outline: BaseGeometry) -> None:
    position_count = shapely.get_num_coordinates(outline)
    if position_count > MAX_OUTLINE_POSITION_COUNT:
        raise InvalidOutlineError(
            f"position count {position_count} exceeds {MAX_OUTLINE_POSITION_COUNT}"
        )


def convert_to_geometry(outline: BaseGeometry) -> Geometry:
    validate_position_count(outline)
    return GEOMETRY_ADAPTER.validate_json(shapely.to_geojson(outline))


def serialize_outline(outline: BaseGeometry) -> JsonObject:
    return convert_to_geometry(outline).model_dump(mode="json")


def parse_outline(geometry: Geometry) -> BaseGeometry:
    """Return geometry as a shape, unless it crosses itself or has an implausible size."""
    outline = shape(geometry.model_dump())
    validate_position_count(outline)
    if not outline.is_valid:
        raise InvalidOutlineError(f"outline is invalid: {shapely.is_valid_reason(outline)}")
    size_m2 = calculate_size_m2(outline)
    if not MIN_SIZE_M2 <= size_m2 <= MAX_SIZE_M2:
        raise OutlineSizeError(f"size_m2 {size_m2} is outside {MIN_SIZE_M2} to {MAX_SIZE_M2}")
    return outline
