from uuid import uuid4

import pytest
from sqlalchemy import select

from dewline.audit.models import AuditEntry
from tests.support.areas import create_area, create_area_group
from tests.support.measurements import build_measurement, create_measurement
from tests.support.rule_cases import load_rule_cases

RANGE_CASES = load_rule_cases("measurement-ranges")


@pytest.fixture
def green(factory, course):
    return create_area(factory, course, name="Green 7")


@pytest.fixture
def other_green(factory, course):
    return create_area(factory, course, name="Green 8")


@pytest.fixture
def measurement_url(crew, green):
    return f"/measurements/{create_measurement(crew, green)['id']}"


def post_batch(user, *items):
    return user.post("/measurement-batches", json={"items": items})


def list_values(user, **params):
    return [item["value"] for item in user.list_items("/measurements", **params)]


@pytest.mark.parametrize("limit", ["minimum", "maximum"])
@pytest.mark.parametrize("case", RANGE_CASES)
def test_value_at_a_limit_is_accepted(crew, green, case, limit):
    measurement = create_measurement(crew, green, type=case["type"], value=case[limit])

    assert measurement["value"] == case[limit]


@pytest.mark.parametrize(("limit", "offset"), [("minimum", -0.01), ("maximum", 0.01)])
@pytest.mark.parametrize("case", RANGE_CASES)
def test_value_past_a_limit_is_rejected(crew, green, case, limit, offset):
    body = build_measurement(green, type=case["type"], value=case[limit] + offset)

    assert crew.post("/measurements", json=body).json()["code"] == "implausible_value"


def test_batch_returns_its_items_in_order(crew, green, other_green):
    response = post_batch(crew, build_measurement(other_green), build_measurement(green))

    assert [item["areaName"] for item in response.json()["items"]] == ["Green 8", "Green 7"]


def test_batch_with_one_implausible_value_stores_nothing(crew, green):
    post_batch(crew, build_measurement(green), build_measurement(green, value=105))

    assert list_values(crew) == []


def test_repeated_batch_is_stored_once(crew, green):
    item = build_measurement(green, id=str(uuid4()))
    post_batch(crew, item)

    post_batch(crew, item).raise_for_status()

    assert list_values(crew) == [10.5]


def test_oversized_batch_is_rejected(crew, green):
    assert post_batch(crew, *[build_measurement(green)] * 501).status_code == 422


def test_id_of_another_user_is_a_conflict(crew, other_crew, green):
    existing_id = create_measurement(crew, green)["id"]

    assert post_batch(other_crew, build_measurement(green, id=existing_id)).status_code == 409


def test_area_of_another_course_is_not_found(other_course_admin, green):
    assert post_batch(other_course_admin, build_measurement(green)).status_code == 404


def test_crew_list_only_their_own_measurements(crew, other_crew, green):
    create_measurement(crew, green, value=9)
    create_measurement(other_crew, green, value=11)

    assert list_values(crew) == [9]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
@pytest.mark.parametrize("role", ["other_crew", "other_course_admin"])
def test_measurement_is_hidden_from_unrelated_users(request, measurement_url, role, method):
    assert (
        request.getfixturevalue(role).request(method, measurement_url, json={}).status_code == 404
    )


def test_list_filters_by_type(manager, green):
    create_measurement(manager, green)
    create_measurement(manager, green, type="moisturePercent", value=19)

    assert list_values(manager, type="moisturePercent") == [19]


def test_group_filter_matches_its_members(factory, course, manager, green, other_green):
    group = create_area_group(factory, course, [green])
    create_measurement(manager, green, value=9)
    create_measurement(manager, other_green, value=11)

    assert list_values(manager, areaId=str(group.id)) == [9]


def test_date_range_uses_the_course_timezone(manager, green):
    create_measurement(manager, green, value=9, takenAt="2026-05-11T03:59:00Z")
    create_measurement(manager, green, value=11, takenAt="2026-05-11T04:00:00Z")

    assert list_values(manager, to="2026-05-10") == [9]


def test_moving_a_measurement_returns_the_new_area_name(crew, measurement_url, other_green):
    response = crew.patch(measurement_url, json={"areaId": str(other_green.id)})

    assert response.json()["areaName"] == "Green 8"


def test_edit_to_an_implausible_value_is_rejected(crew, measurement_url):
    assert crew.patch(measurement_url, json={"value": 105}).json()["code"] == "implausible_value"


def test_correction_is_audited(database, course, manager, measurement_url):
    manager.patch(measurement_url, json={"value": 10, "reason": "Misread"})

    entry = database.scalars(select(AuditEntry).filter_by(course_id=course.id)).one()
    assert (entry.before["value"], entry.after["value"], entry.reason) == (10.5, 10, "Misread")


def test_crew_cannot_overwrite_a_correction(crew, manager, measurement_url):
    manager.patch(measurement_url, json={"value": 10, "reason": "Misread"})

    assert crew.patch(measurement_url, json={"value": 11}).json()["code"] == "record_corrected"


def test_crew_delete_their_own_measurement(crew, measurement_url):
    crew.delete(measurement_url)

    assert list_values(crew) == []
