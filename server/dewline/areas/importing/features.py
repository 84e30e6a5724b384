"""What the readers produce, and what the later stages of an import pass along."""

import unicodedata
from collections import Counter
from dataclasses import dataclass, field

from shapely.geometry.base import BaseGeometry

from dewline.areas.importing.errors import ProjectedCoordinatesError, TooManyAreasError
from dewline.areas.importing.schemas import SkipReason
from dewline.areas.models import AreaKind

# Includes the trees, paths and buildings that an export may carry besides its areas.
MAX_FEATURE_COUNT = 50_000
# Leaves room for a suffix within the limit of an area's name.
MAX_TEXT_LENGTH = 100

Position = tuple[float, float]
PolygonRings = list[list[Position]]
SkipCounts = Counter[tuple[SkipReason, str]]


@dataclass
class SourceFeature:
    """A GeoJSON feature or KML placemark. Tag keys are lower case."""

    tags: dict[str, str]
    # Enclosing KML folders, innermost first.
    folder_names: tuple[str, ...] = ()
    polygons: list[PolygonRings] = field(default_factory=list)
    lines: list[list[Position]] = field(default_factory=list)
    has_invalid_coordinates: bool = False

    @property
    def name(self) -> str:
        return self.tags.get("name", "")


@dataclass(eq=False)
class ParsedArea:
    kind: AreaKind
    outline: BaseGeometry
    size_m2: float
    fingerprint: str
    name: str
    hole_number: int | None
    course_name: str
    # The name of an unnumbered hole line.
    hole_name: str = ""
    # Orders the areas of one hole and kind.
    distance_to_green_m: float = 0


@dataclass(eq=False)
class HoleLine:
    """The line of play, from the tee to the green."""

    line: BaseGeometry
    number: int | None
    name: str


def normalize_text(text: str) -> str:
    composed_text = unicodedata.normalize("NFC", text)
    return " ".join(composed_text.replace("\x00", " ").split())[:MAX_TEXT_LENGTH]


def validate_feature_count(feature_count: int) -> None:
    if feature_count > MAX_FEATURE_COUNT:
        raise TooManyAreasError(f"feature count {feature_count} exceeds {MAX_FEATURE_COUNT}")


def validate_positions(positions: list[Position]) -> list[Position]:
    for lon, lat in positions:
        if abs(lon) > 180 or abs(lat) > 90:
            raise ProjectedCoordinatesError(
                f"position [{lon}, {lat}] is not a WGS 84 [longitude, latitude]"
            )
    return positions
