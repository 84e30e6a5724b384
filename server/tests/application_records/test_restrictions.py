from datetime import datetime, timedelta

import pytest

from tests.support.application_records import (
    amend_application_record,
    build_tank_mix_body,
    build_tank_product,
    build_times,
    create_application_record,
)
from tests.support.areas import create_area, create_area_group
from tests.support.notifications import list_payloads
from tests.support.products import create_product


def list_restricted_ids(user):
    return [
        area_id
        for restriction in user.list_items("/restrictions")
        for area_id in restriction["restrictedAreaIds"]
    ]


@pytest.fixture
def greens(factory, course):
    return [create_area(factory, course, name=f"Green {number}") for number in (1, 10)]


@pytest.fixture
def all_greens(factory, course, greens):
    return create_area_group(factory, course, greens, name="All greens")


@pytest.fixture
def front_greens(factory, course, greens):
    return create_area_group(factory, course, greens[:1], name="Front nine greens")


def test_group_that_shares_a_member_is_restricted(
    crew, operator, product, all_greens, front_greens
):
    create_application_record(operator, product, all_greens)

    assert str(front_greens.id) in list_restricted_ids(crew)


def test_editing_the_sprayed_group_keeps_the_restriction(
    database, crew, operator, product, greens, all_greens, front_greens
):
    create_application_record(operator, product, all_greens)

    all_greens.member_ids = [greens[1].id]
    database.commit()

    assert str(front_greens.id) in list_restricted_ids(crew)


@pytest.mark.usefixtures("front_greens")
def test_group_without_a_sprayed_member_is_not_restricted(crew, operator, product, greens):
    create_application_record(operator, product, greens[1])

    assert list_restricted_ids(crew) == [str(greens[1].id)]


def test_longest_re_entry_interval_of_a_tank_applies(admin, operator, product, area):
    products = [product, create_product(admin, name="Bastion 720", reEntryHours=12)]
    body = build_tank_mix_body([build_tank_product(item) for item in products], [area])
    operator.post("/tank-mixes", json=body).raise_for_status()

    [restriction] = operator.list_items("/restrictions")

    expected_end = datetime.fromisoformat(body["endAt"]) + timedelta(hours=12)
    assert datetime.fromisoformat(restriction["restrictedUntil"]) == expected_end


def test_restriction_ends_after_the_re_entry_interval(operator, product, area):
    create_application_record(operator, product, area, **build_times(hours_ago=4))

    assert operator.list_items("/restrictions") == []


def test_voiding_a_record_ends_its_restriction(operator, record):
    amend_application_record(operator, record, voided=True)

    assert operator.list_items("/restrictions") == []


@pytest.mark.usefixtures("record")
def test_another_course_has_no_restriction(other_course_admin):
    assert other_course_admin.list_items("/restrictions") == []


def test_tank_mix_notifies_each_user_once(crew, manager, operator, product, greens):
    body = build_tank_mix_body([build_tank_product(product)], greens)

    records = operator.post("/tank-mixes", json=body).json()["items"]

    expected_payload = {
        "kind": "areaRestricted",
        "areaNames": ["Green 1", "Green 10"],
        "restrictedUntil": records[0]["restrictedUntil"],
    }
    assert list_payloads(crew) == list_payloads(manager) == [expected_payload]


def test_expired_restriction_notifies_nobody(crew, operator, product, area):
    create_application_record(operator, product, area, **build_times(hours_ago=5))

    assert list_payloads(crew) == []


def test_moving_a_record_to_another_area_notifies_again(operator, greens, record_url):
    operator.patch(record_url, json={"areaId": str(greens[0].id)}).raise_for_status()

    area_names = [payload["areaNames"] for payload in list_payloads(operator)]

    assert area_names == [["Green 1"], ["Fairway 7"]]


def test_editing_the_rate_does_not_notify_again(operator, record_url):
    operator.patch(record_url, json={"rate": 3}).raise_for_status()

    assert len(list_payloads(operator)) == 1
