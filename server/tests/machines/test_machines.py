import pytest

from tests.support.machines import create_machine


def test_update_keeps_omitted_fields(admin):
    machine = create_machine(admin, serviceIntervalHours=200)

    response = admin.patch(f"/machines/{machine['id']}", json={"outOfService": True})

    assert response.json() == machine | {"outOfService": True}


def test_list_excludes_other_courses(admin, other_course_admin):
    create_machine(admin)

    assert other_course_admin.list_items("/machines") == []


@pytest.mark.parametrize("role", ["crew", "manager"])
def test_only_an_administrator_creates_a_machine(request, role):
    assert request.getfixturevalue(role).post("/machines", json={"name": "Cart"}).status_code == 403


@pytest.mark.parametrize(
    ("role", "expected_status"), [("crew", 403), ("manager", 403), ("other_course_admin", 404)]
)
def test_only_the_course_administrator_updates_a_machine(request, admin, role, expected_status):
    url = f"/machines/{create_machine(admin)['id']}"

    response = request.getfixturevalue(role).patch(url, json={"active": False})

    assert response.status_code == expected_status
