"""Finds the area that an issue's pin is on or next to."""

import asyncio
from collections.abc import Mapping
from uuid import UUID

import shapely
from shapely.geometry import Point, shape
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.database import JsonObject
from dewline.projection import project_to_meters

MAX_DISTANCE_M = 100


def select_nearest_area_id(
    polygons_by_area_id: Mapping[UUID, JsonObject], *, lat: float, lon: float
) -> UUID | None:
    """Return the nearest area within MAX_DISTANCE_M. Of nested areas, the smallest wins."""
    pin, *polygons = project_to_meters(
        [Point(lon, lat), *map(shape, polygons_by_area_id.values())], lat
    )
    distances_m = shapely.distance(polygons, pin)
    candidates = zip(distances_m, shapely.area(polygons), polygons_by_area_id, strict=True)
    distance_m, _, area_id = min(candidates)
    return area_id if distance_m <= MAX_DISTANCE_M else None


async def find_nearest_area_id(
    session: AsyncSession, *, course_id: UUID, lat: float, lon: float
) -> UUID | None:
    rows = await session.execute(
        select(Area.id, Area.polygon).where(Area.course_id == course_id, Area.active)
    )
    polygons_by_area_id = {area_id: polygon for area_id, polygon in rows if polygon}
    if not polygons_by_area_id:
        return None
    return await asyncio.to_thread(select_nearest_area_id, polygons_by_area_id, lat=lat, lon=lon)
