"""Reads a GeoJSON feature collection, feature or bare geometry."""

from typing import Annotated

from pydantic import Field, FiniteFloat, TypeAdapter, ValidationError
from pydantic_core import from_json

from dewline.areas.importing.features import (
    PolygonRings,
    Position,
    SourceFeature,
    normalize_text,
    validate_feature_count,
    validate_positions,
)
from dewline.database import JsonObject
from dewline.uploads import UnreadableFileError, UnsupportedFileTypeError

ARRAY_ADAPTER = TypeAdapter(list[object])
POSITIONS_ADAPTER = TypeAdapter[list[list[float]]](
    Annotated[list[Annotated[list[FiniteFloat], Field(min_length=2)]], Field(fail_fast=True)]
)


def parse_positions(coordinates: object) -> list[Position]:
    """Return coordinates without their altitude."""
    positions = POSITIONS_ADAPTER.validate_python(coordinates)
    return validate_positions([(position[0], position[1]) for position in positions])


def parse_rings(coordinates: object) -> PolygonRings:
    return [parse_positions(ring) for ring in ARRAY_ADAPTER.validate_python(coordinates)]


def add_geometry(feature: SourceFeature, geometry: object) -> None:
    match geometry:
        case {"type": "Polygon", "coordinates": coordinates}:
            feature.polygons.append(parse_rings(coordinates))
        case {"type": "MultiPolygon", "coordinates": coordinates}:
            feature.polygons.extend(map(parse_rings, ARRAY_ADAPTER.validate_python(coordinates)))
        case {"type": "LineString", "coordinates": coordinates}:
            feature.lines.append(parse_positions(coordinates))
        case {"type": "MultiLineString", "coordinates": coordinates}:
            feature.lines.extend(parse_rings(coordinates))
        case {"type": "GeometryCollection", "geometries": list(members)}:
            for member in members:
                add_geometry(feature, member)


def parse_tags(properties: object) -> dict[str, str]:
    if not isinstance(properties, dict):
        return {}
    tags = {
        key.strip().lower(): normalize_text(str(value))
        for key, value in properties.items()
        if isinstance(value, str | int | float)
    }
    # Older versions of osmtogeojson nest the OpenStreetMap tags.
    return {key: value for key, value in tags.items() if value} | parse_tags(properties.get("tags"))


def parse_feature(geojson_feature: JsonObject) -> SourceFeature:
    feature = SourceFeature(tags=parse_tags(geojson_feature.get("properties")))
    try:
        add_geometry(feature, geojson_feature.get("geometry"))
    except ValidationError:
        feature.has_invalid_coordinates = True
    return feature


def read_geojson(text: str) -> list[SourceFeature]:
    try:
        document = from_json(text)
    except ValueError as error:
        raise UnreadableFileError(f"JSON is invalid: {error}") from error
    match document:
        case {"type": "FeatureCollection", "features": list(features)}:
            validate_feature_count(len(features))
            return [parse_feature(feature) for feature in features if isinstance(feature, dict)]
        case {"type": "Feature"}:
            return [parse_feature(document)]
        case {"type": "Polygon" | "MultiPolygon"}:
            return [parse_feature({"geometry": document})]
    raise UnsupportedFileTypeError("JSON document is not a GeoJSON collection, feature or polygon")
