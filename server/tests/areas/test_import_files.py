import json
from unicodedata import normalize

import pytest

from tests.support.course_files import (
    build_feature,
    build_geojson,
    build_green,
    build_kml,
    build_kml_polygon,
    build_placemark,
    build_zip,
    import_course,
    import_features,
    list_names,
    upload_course_file,
)

NAME = "Green de prácticas"
GEOJSON = build_geojson(build_green(name=NAME))
KML = build_kml(build_placemark(NAME))
OVERSIZED_PADDING = " " * 20 * 1024 * 1024
UTM_POLYGON = {
    "type": "Polygon",
    "coordinates": [[[592700, 4575300], [592720, 4575300], [592720, 4575320], [592700, 4575300]]],
}
READABLE_FILES = {
    "GeoJSON": GEOJSON,
    "GeoJSON with a byte-order mark": GEOJSON.encode("utf-8-sig"),
    "GeoJSON in UTF-16": GEOJSON.encode("utf-16"),
    "GeoJSON in Windows-1252": GEOJSON.encode("cp1252"),
    "GeoJSON with decomposed accents": normalize("NFD", GEOJSON),
    "single feature": json.dumps(build_green(name=NAME)),
    "KML": KML,
    "KML after a blank line": "\r\n" + KML,
    "KML in UTF-16": KML.encode("utf-16"),
    "KML without a namespace": KML.replace(' xmlns="http://www.opengis.net/kml/2.2"', ""),
    "KML with spaces after commas": KML.replace(",", ", "),
    "KMZ": build_zip({"files/icon.png": b"", "files/other.kml": build_kml(), "doc.kml": KML}),
}
REJECTED_FILES = {
    "empty": (b"", "unsupported_file_type"),
    "CSV": ("name,kind\nGreen 1,green", "unsupported_file_type"),
    "PNG": (b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "unsupported_file_type"),
    "GPX": ('<?xml version="1.0"?><gpx></gpx>', "unsupported_file_type"),
    "Overpass JSON": ('{"version": 0.6, "elements": []}', "unsupported_file_type"),
    "zipped shapefile": (build_zip({"course.shp": b"\x00"}), "unsupported_file_type"),
    "truncated GeoJSON": (GEOJSON[:-20], "unreadable_file"),
    "truncated KML": (KML[:-20], "unreadable_file"),
    "truncated KMZ": (build_zip({"doc.kml": KML})[:-30], "unreadable_file"),
    "deeply nested JSON": ('{"features": ' + "[" * 100_000, "unreadable_file"),
    "XML entity": ('<!DOCTYPE kml [<!ENTITY a "b">]><kml>&a;</kml>', "unreadable_file"),
    "no features": (build_geojson(), "no_areas_found"),
    "projected GeoJSON": (
        build_geojson(build_green(), build_feature(UTM_POLYGON, golf="tee")),
        "projected_coordinates",
    ),
    "projected KML": (
        build_kml(build_placemark("Green 1", build_kml_polygon(UTM_POLYGON))),
        "projected_coordinates",
    ),
    "5,001 areas": (build_geojson(*[build_green()] * 5001), "too_many_areas"),
    "over 20 MB": (GEOJSON + OVERSIZED_PADDING, "file_too_large"),
    "over 20 MB unzipped": (build_zip({"doc.kml": KML + OVERSIZED_PADDING}), "file_too_large"),
}


@pytest.mark.parametrize("description", READABLE_FILES)
def test_file_is_read(admin, description):
    assert list_names(import_course(admin, READABLE_FILES[description])) == [NAME]


@pytest.mark.parametrize("description", REJECTED_FILES)
def test_file_is_rejected_without_changes(admin, description):
    content, expected_code = REJECTED_FILES[description]

    response = upload_course_file(admin, content)

    assert response.json()["code"] == expected_code
    assert admin.list_items("/areas") == []


def test_5000_areas_are_imported(admin):
    greens = [build_green(index % 70 * 25, index // 70 * 25) for index in range(5000)]

    assert import_features(admin, *greens)["newAreaCount"] == 5000


def test_nul_character_in_a_name_becomes_a_space(admin):
    assert list_names(import_features(admin, build_green(name="Upper\x00green"))) == ["Upper green"]


def test_long_name_is_truncated(admin):
    assert list_names(import_features(admin, build_green(name="x" * 500))) == ["x" * 100]


def test_utf_8_with_mixed_scripts_is_not_read_as_windows_1252(admin):
    names = ["故畴寒禾故畴寒禾故畴", NAME]

    result = import_features(admin, build_green(name=names[0]), build_green(100, name=names[1]))

    assert list_names(result) == names
