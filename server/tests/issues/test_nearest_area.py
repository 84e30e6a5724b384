import pytest

from tests.support.areas import build_position, build_square, create_area
from tests.support.issues import create_issue, patch_issue
from tests.support.rule_cases import load_rule_cases

RULE = load_rule_cases("nearest-area")


@pytest.mark.parametrize("case", RULE["cases"], ids=lambda case: case["name"])
def test_issue_takes_the_nearest_area(factory, course, crew, case):
    areas = [create_area(factory, course, **fields) for fields in RULE["areas"]]
    names_by_id = {str(area.id): area.name for area in areas}

    issue = create_issue(crew, lat=case["lat"], lon=case["lon"])

    assert names_by_id.get(issue["areaId"]) == case["expectedAreaName"]


def test_inactive_area_is_ignored(factory, course, crew):
    create_area(factory, course, active=False)

    assert create_issue(crew)["areaId"] is None


def test_moving_the_pin_updates_the_area(factory, course, crew):
    create_area(factory, course)
    tee = create_area(factory, course, name="Tee 8", polygon=build_square(east_m=80))
    lon, lat = build_position(east_m=80)

    response = patch_issue(crew, create_issue(crew), lat=lat, lon=lon)

    assert response.json()["areaId"] == str(tee.id)
