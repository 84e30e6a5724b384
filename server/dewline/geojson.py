"""GeoJSON geometry schemas (RFC 7946). A position is [longitude, latitude]."""

from typing import Annotated, Literal

from pydantic import Field

from dewline.schemas import ApiModel, Latitude, Longitude

MAX_RING_POSITION_COUNT = 20_000

LinearRing = Annotated[
    list[tuple[Longitude, Latitude]], Field(min_length=4, max_length=MAX_RING_POSITION_COUNT)
]
PolygonRings = Annotated[list[LinearRing], Field(min_length=1)]


class PolygonGeometry(ApiModel):
    type: Literal["Polygon"]
    coordinates: PolygonRings


class MultiPolygonGeometry(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: Annotated[list[PolygonRings], Field(min_length=1)]


Geometry = Annotated[PolygonGeometry | MultiPolygonGeometry, Field(discriminator="type")]
