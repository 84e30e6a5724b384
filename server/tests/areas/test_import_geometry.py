from random import Random

import pytest

from tests.support.areas import build_polygon, build_position, build_square
from tests.support.course_files import (
    build_boundary,
    build_feature,
    build_green,
    build_kml,
    build_kml_polygon,
    build_placemark,
    import_course,
    import_features,
)

[RING] = build_square(20)["coordinates"]
[INNER_RING] = build_square(10)["coordinates"]
[DISTANT_RING] = build_square(10, east_m=100)["coordinates"]
[OVERLAPPING_RING] = build_square(20, east_m=10)["coordinates"]
[CROSSING_RING] = build_polygon((0, 0), (20, 20), (20, 0), (0, 20))["coordinates"]


def build_random_ring(position_count):
    random = Random(0)
    return [
        build_position(random.uniform(0, 50), random.uniform(0, 50)) for _ in range(position_count)
    ]


@pytest.mark.parametrize(
    ("geometry_type", "coordinates", "expected_size_m2"),
    [
        pytest.param("Polygon", [RING], 400, id="counterclockwise"),
        pytest.param("Polygon", [RING[::-1]], 400, id="clockwise"),
        pytest.param("Polygon", [RING[:-1]], 400, id="unclosed"),
        pytest.param("Polygon", [[[*position, 85] for position in RING]], 400, id="altitude"),
        pytest.param("Polygon", [RING, INNER_RING], 300, id="inner ring, same winding"),
        pytest.param("Polygon", [RING, INNER_RING[::-1]], 300, id="inner ring"),
        pytest.param("Polygon", [CROSSING_RING], 200, id="self-crossing"),
        pytest.param("MultiPolygon", [[RING], [DISTANT_RING[::-1]]], 500, id="mixed winding"),
        pytest.param("MultiPolygon", [[RING], [OVERLAPPING_RING]], 600, id="overlapping parts"),
        pytest.param("LineString", RING, 400, id="closed line"),
    ],
)
def test_geojson_size(admin, geometry_type, coordinates, expected_size_m2):
    feature = build_feature({"type": geometry_type, "coordinates": coordinates}, golf="green")

    [area] = import_features(admin, feature)["areas"]

    assert area["sizeM2"] == pytest.approx(expected_size_m2, rel=0.005)


def test_geometry_collection_yields_its_polygon(admin):
    point = {"type": "Point", "coordinates": build_position()}
    collection = {"type": "GeometryCollection", "geometries": [point, build_square(20)]}

    [area] = import_features(admin, build_feature(collection, golf="green"))["areas"]

    assert area["sizeM2"] == pytest.approx(400, rel=0.005)


def test_kml_inner_ring_is_subtracted(admin):
    placemark = build_placemark("Green 1", build_kml_polygon(build_square(20), build_square(10)))

    [area] = import_course(admin, build_kml(placemark))["areas"]

    assert area["sizeM2"] == pytest.approx(300, rel=0.005)


def test_kml_multi_geometry_is_one_area(admin):
    polygons = build_kml_polygon() + build_kml_polygon(build_square(10, east_m=100))
    placemark = build_placemark("Tee 1", f"<MultiGeometry>{polygons}</MultiGeometry>")

    [area] = import_course(admin, build_kml(placemark))["areas"]

    assert area["sizeM2"] == pytest.approx(500, rel=0.005)


@pytest.mark.parametrize(
    ("geometry", "expected_reason"),
    [
        (None, "notPolygon"),
        ({"type": "Point", "coordinates": build_position()}, "notPolygon"),
        ({"type": "LineString", "coordinates": RING[:3]}, "notPolygon"),
        ({"type": "Polygon", "coordinates": []}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": [RING[:2]]}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": [[RING[0], RING[1], RING[0]]]}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": [[RING[0]] * 4]}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": RING}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": [[["east", None]] * 4]}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": [[[float("nan"), 0]] * 4]}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": [build_random_ring(2000)]}, "invalidOutline"),
        ({"type": "Polygon", "coordinates": [build_random_ring(20_001)]}, "tooManyPositions"),
        (build_square(0.2, east_m=50), "sizeOutOfRange"),
        (build_square(20_000), "sizeOutOfRange"),
        (build_square(east_m=3000), "outsideCourse"),
        ({"type": "Polygon", "coordinates": [RING[::-1]]}, "duplicate"),
    ],
)
def test_unusable_feature_is_skipped_with_its_reason(admin, geometry, expected_reason):
    feature = build_feature(geometry, golf="bunker", name="Pot bunker")

    result = import_features(admin, build_boundary(), build_green(), feature)

    assert result["skipped"] == [{"reason": expected_reason, "label": "Pot bunker", "count": 1}]


def test_unsupported_features_are_counted_by_tag(admin):
    buildings = [build_feature(build_square(east_m=offset), building="yes") for offset in (50, 90)]

    result = import_features(admin, build_green(), *buildings)

    assert result["skipped"] == [{"reason": "unsupportedTag", "label": "Building", "count": 2}]
