"""Assigns areas to holes by their distance from the hole lines."""

from dataclasses import dataclass

from shapely import LineString, Point, STRtree, affinity
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring

from dewline.areas.importing.features import HoleLine, ParsedArea
from dewline.areas.importing.name_parsing import parse_name
from dewline.areas.models import AreaKind
from dewline.projection import project_to_meters


@dataclass(frozen=True)
class SearchRange:
    """The stretch of a hole line beside which areas of one kind lie, as fractions from the tee."""

    start: float
    end: float
    max_distance_m: float
    # Many hole lines start at a forward tee, so the back tees lie behind them.
    backward_extension_m: float = 0


SEARCH_RANGES = {
    AreaKind.GREEN: SearchRange(1, 1, max_distance_m=10),
    AreaKind.TEE: SearchRange(0, 0.35, max_distance_m=45, backward_extension_m=130),
    AreaKind.FAIRWAY: SearchRange(0.3, 1, max_distance_m=40),
    AreaKind.BUNKER: SearchRange(0.35, 1, max_distance_m=60),
    AreaKind.ROUGH: SearchRange(0, 1, max_distance_m=60),
    AreaKind.OTHER: SearchRange(0, 1, max_distance_m=60),
}


def orient_toward_green(line: BaseGeometry, greens: STRtree) -> BaseGeometry:
    """Reverse a line that was drawn from the green to the tee."""
    starts_on_green = len(greens.query(Point(line.coords[0]), predicate="intersects")) > 0
    ends_on_green = len(greens.query(Point(line.coords[-1]), predicate="intersects")) > 0
    return line.reverse() if starts_on_green and not ends_on_green else line


def extract_stretch(line: BaseGeometry, search_range: SearchRange) -> BaseGeometry:
    stretch = substring(line, search_range.start, search_range.end, normalized=True)
    if not search_range.backward_extension_m:
        return stretch
    point_ahead = line.interpolate(search_range.backward_extension_m)
    point_behind = affinity.rotate(point_ahead, 180, origin=line.coords[0])
    return LineString([*point_behind.coords, *stretch.coords])


def assign_holes(areas: list[ParsedArea], hole_lines: list[HoleLine]) -> None:
    """Set the hole of each area that has none from its tags or name."""
    if not areas or not hole_lines:
        return
    latitude = areas[0].outline.centroid.y
    projected_outlines = project_to_meters([area.outline for area in areas], latitude)
    outlines = dict(zip(areas, projected_outlines, strict=True))
    greens = STRtree([outlines[area] for area in areas if area.kind == AreaKind.GREEN])
    lines = [
        orient_toward_green(line, greens)
        for line in project_to_meters([hole.line for hole in hole_lines], latitude)
    ]
    for kind, search_range in SEARCH_RANGES.items():
        stretches = STRtree([extract_stretch(line, search_range) for line in lines])
        for area in areas:
            if area.kind != kind or area.hole_number or parse_name(area.name).is_practice_area:
                continue
            center = outlines[area].point_on_surface()
            # A hole line may end anywhere on its green.
            target = outlines[area] if kind == AreaKind.GREEN else center
            for index in stretches.query_nearest(
                target, max_distance=search_range.max_distance_m, all_matches=False
            ):
                area.hole_number = hole_lines[index].number
                area.hole_name = hole_lines[index].name
                area.distance_to_green_m = center.distance(Point(lines[index].coords[-1]))
