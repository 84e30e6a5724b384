from tests.support.machines import create_machine


def test_update_keeps_omitted_fields(admin):
    machine = create_machine(admin, serviceIntervalHours=200)

    response = admin.patch(f"/machines/{machine['id']}", json={"outOfService": True})

    assert response.json() == machine | {"outOfService": True}


def test_list_excludes_other_courses(admin, other_course_admin):
    create_machine(admin)

    assert other_course_admin.list_items("/machines") == []
