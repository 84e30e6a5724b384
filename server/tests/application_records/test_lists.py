import pytest

from dewline.users.models import Role
from tests.support.application_records import build_times, create_application_record
from tests.support.areas import create_area, create_area_group

RECORD_REQUESTS = [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("POST", "/amendments")]


def test_manager_lists_the_records_of_the_crew(manager, record):
    assert manager.list_items("/application-records") == [record]


@pytest.mark.usefixtures("record")
def test_crew_list_only_their_own_records(crew, operator):
    assert crew.list_items("/application-records", userId=operator.id) == []


@pytest.mark.parametrize(("method", "suffix"), RECORD_REQUESTS)
@pytest.mark.parametrize("user_fixture", ["crew", "other_course_admin"])
def test_record_is_not_found_without_access(request, record_url, user_fixture, method, suffix):
    user = request.getfixturevalue(user_fixture)

    assert user.request(method, record_url + suffix, json={"reason": "Typo"}).status_code == 404


def test_date_filter_uses_the_course_timezone(operator, product, area):
    late_on_31_may = {"startAt": "2026-06-01T02:00:00Z", "endAt": "2026-06-01T03:00:00Z"}
    record = create_application_record(operator, product, area, **late_on_31_may)

    assert operator.list_items("/application-records", to="2026-05-31") == [record]


@pytest.mark.usefixtures("record")
def test_area_filter_finds_a_record_on_its_group(factory, course, operator, product):
    green = create_area(factory, course)
    group = create_area_group(factory, course, [green])
    group_record = create_application_record(operator, product, group)

    assert operator.list_items("/application-records", areaId=str(green.id)) == [group_record]


def test_group_filter_finds_a_record_on_its_member(factory, course, operator, area, record):
    group = create_area_group(factory, course, [area])

    assert operator.list_items("/application-records", areaId=str(group.id)) == [record]


@pytest.mark.usefixtures("record")
def test_next_page_has_the_older_record(operator, product, area):
    older_record = create_application_record(operator, product, area, **build_times(hours_ago=48))
    cursor = operator.get("/application-records", params={"limit": 1}).json()["nextCursor"]

    assert operator.list_items("/application-records", cursor=cursor) == [older_record]


def test_certificate_holders_are_the_active_users_with_a_number(factory, course, crew, operator):
    factory.create_user(course, role=Role.CREW, spray_cert_no="C3-1", active=False)

    assert crew.list_items("/certificate-holders") == [{"id": operator.id, "name": "Priya Nair"}]
