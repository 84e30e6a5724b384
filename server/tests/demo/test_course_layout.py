import json

import pytest
from shapely import Point
from shapely.geometry import shape

from dev.demo.course_layout import generate_course_geojson
from tests.support.course_files import import_course, list_names


@pytest.fixture
def result(admin):
    return import_course(admin, json.dumps(generate_course_geojson()), dryRun=True)


def test_every_hole_has_each_playing_surface(result):
    nouns = ("Green", "Tee", "Fairway", "Rough")
    expected_names = {f"{noun} {number}" for noun in nouns for number in range(1, 19)}

    assert expected_names <= set(list_names(result))


def test_boundary_contains_the_course_location(result):
    assert shape(result["boundary"]).contains(Point(-73.8921, 41.3243))
