"""Reads the placemarks of a KML document, in any of the format's namespaces."""

from math import isfinite
from xml.etree.ElementTree import Element

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import ParseError, fromstring

from dewline.areas.importing.errors import TooManyAreasError
from dewline.areas.importing.features import (
    PolygonRings,
    Position,
    SourceFeature,
    normalize_text,
    validate_feature_count,
    validate_positions,
)
from dewline.uploads import UnreadableFileError, UnsupportedFileTypeError

# Google Earth writes about 100 tags for a placemark that has its own style.
MAX_XML_TAG_COUNT = 600_000
MAX_FOLDER_DEPTH = 5


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def parse_positions(coordinates: Element) -> list[Position]:
    """Parse "lon,lat[,altitude]" tuples. Like Google Earth, accept spaces beside a comma."""
    text = " ".join((coordinates.text or "").split()).replace(", ", ",").replace(" ,", ",")
    positions = []
    for position_text in text.split():
        lon, lat = map(float, position_text.split(",")[:2])
        if position_text.count(",") > 2 or not (isfinite(lon) and isfinite(lat)):
            raise ValueError(f"position {position_text!r} is not lon,lat[,altitude]")
        positions.append((lon, lat))
    return validate_positions(positions)


def parse_rings(polygon: Element) -> PolygonRings:
    outer_rings = polygon.findall("{*}outerBoundaryIs/{*}LinearRing/{*}coordinates")
    inner_rings = polygon.findall("{*}innerBoundaryIs/{*}LinearRing/{*}coordinates")
    return [parse_positions(ring) for ring in outer_rings + inner_rings]


def parse_tags(placemark: Element) -> dict[str, str]:
    pairs = [("name", placemark.findtext("{*}name", ""))]
    for data in placemark.iterfind("{*}ExtendedData/{*}Data"):
        pairs.append((data.get("name", ""), data.findtext("{*}value", "")))
    for data in placemark.iterfind("{*}ExtendedData/{*}SchemaData/{*}SimpleData"):
        pairs.append((data.get("name", ""), data.text or ""))
    return {key.strip().lower(): normalize_text(value) for key, value in pairs if value.strip()}


def parse_placemark(placemark: Element, folder_names: tuple[str, ...]) -> SourceFeature:
    feature = SourceFeature(tags=parse_tags(placemark), folder_names=folder_names)
    line_coordinates = placemark.iterfind(".//{*}LineString/{*}coordinates")
    try:
        feature.polygons = [parse_rings(polygon) for polygon in placemark.iterfind(".//{*}Polygon")]
        feature.lines = [parse_positions(coordinates) for coordinates in line_coordinates]
    except ValueError:
        feature.has_invalid_coordinates = True
    return feature


def parse_kml_root(text: str) -> Element:
    tag_count = text.count("<")
    if tag_count > MAX_XML_TAG_COUNT:
        raise TooManyAreasError(f"XML tag count {tag_count} exceeds {MAX_XML_TAG_COUNT}")
    try:
        root: Element = fromstring(text)
    except (ParseError, DefusedXmlException) as error:
        raise UnreadableFileError(f"XML is invalid: {error}") from error
    if get_local_name(root) != "kml":
        raise UnsupportedFileTypeError("XML root element is not kml")
    return root


def read_kml(text: str) -> list[SourceFeature]:
    features = []
    stack: list[tuple[Element, tuple[str, ...]]] = [(parse_kml_root(text), ())]
    while stack:
        element, folder_names = stack.pop()
        local_name = get_local_name(element)
        if local_name == "Folder":
            folder_name = normalize_text(element.findtext("{*}name", ""))
            folder_names = (folder_name, *folder_names)[:MAX_FOLDER_DEPTH]
        if local_name == "Placemark":
            features.append(parse_placemark(element, folder_names))
            validate_feature_count(len(features))
        elif local_name in {"kml", "Document", "Folder"}:
            stack.extend((child, folder_names) for child in reversed(element))
    return features
