import pytest

from tests.support.areas import create_area
from tests.support.plans import add_task, build_task, create_plan, get_plan, patch_plan


def test_mowing_details_are_stored(manager, plan):
    details = {"cutDirection": 2, "cutHeightMm": 3.2, "cleanupPass": "clockwise"}

    assert add_task(manager, plan, **details).items() >= details.items()


def test_edits_to_different_fields_both_apply(manager, admin, plan):
    task_id = add_task(manager, plan)["id"]

    patch_plan(manager, plan, upsertTasks=[{"id": task_id, "start": "07:30"}])
    patch_plan(admin, plan, upsertTasks=[{"id": task_id, "notes": "Skip 4"}])

    (task,) = get_plan(manager)["tasks"]
    assert (task["start"], task["notes"]) == ("07:30", "Skip 4")


def test_edit_does_not_undo_done(manager, crew, plan, published_task):
    crew.patch(f"/tasks/{published_task['id']}", json={"status": "done"})

    patch_plan(manager, plan, upsertTasks=[published_task | {"start": "07:30"}])

    assert get_plan(crew)["tasks"][0]["status"] == "done"


def test_late_upsert_does_not_revive_a_removed_task(manager, plan):
    task = add_task(manager, plan)
    patch_plan(manager, plan, removeTaskIds=[task["id"]])

    response = patch_plan(manager, plan, upsertTasks=[task | {"notes": "Skip 4"}])

    assert response.json()["tasks"] == []


def test_carried_over_task_refers_to_its_original(manager, published_task):
    next_plan = create_plan(manager, date="2027-06-15")

    task = add_task(manager, next_plan, originalTaskId=published_task["id"])

    assert task["originalTaskId"] == published_task["id"]


def test_new_task_names_its_missing_fields(manager, plan):
    response = patch_plan(manager, plan, upsertTasks=[{"type": "Mow greens"}])

    assert response.json()["fieldErrors"] == {"durationMin": "missing", "start": "missing"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("type", " "),
        ("type", None),
        ("start", "24:00"),
        ("start", "06:00Z"),
        ("durationMin", 0),
        ("durationMin", 1441),
        ("cutDirection", 7),
        ("notes", "x" * 2001),
    ],
)
def test_invalid_field_is_named(manager, plan, field, value):
    response = patch_plan(manager, plan, upsertTasks=[build_task(**{field: value})])

    assert list(response.json()["fieldErrors"]) == [f"upsertTasks.0.{field}"]


def test_duplicate_task_id_is_rejected(manager, plan):
    assert patch_plan(manager, plan, upsertTasks=[build_task()] * 2).status_code == 422


def test_upserting_and_removing_one_task_is_rejected(manager, plan):
    task = build_task()

    response = patch_plan(manager, plan, upsertTasks=[task], removeTaskIds=[task["id"]])

    assert response.status_code == 422


def test_day_holds_at_most_1000_tasks(manager, plan):
    add_task(manager, plan)

    response = patch_plan(manager, plan, upsertTasks=[build_task() for _ in range(1000)])

    assert response.json()["code"] == "too_many_tasks"


def test_week_plan_holds_no_tasks(manager):
    week = create_plan(manager, scope="week")

    assert patch_plan(manager, week, upsertTasks=[build_task()]).status_code == 422


@pytest.mark.parametrize("field", ["assigneeId", "areaId", "machineId", "originalTaskId"])
def test_task_cannot_refer_to_another_course(
    factory, course, admin, other_course_admin, published_task, field
):
    ids_by_field = {
        "assigneeId": admin.id,
        "areaId": str(create_area(factory, course).id),
        "machineId": admin.post("/machines", json={"name": "Triplex 1"}).json()["id"],
        "originalTaskId": published_task["id"],
    }
    task = build_task(**{field: ids_by_field[field]})

    response = patch_plan(other_course_admin, create_plan(other_course_admin), upsertTasks=[task])

    assert response.status_code == 404


def test_task_id_of_another_course_changes_nothing(crew, other_course_admin, published_task):
    task = build_task(id=published_task["id"], type="Rake bunkers")

    response = patch_plan(other_course_admin, create_plan(other_course_admin), upsertTasks=[task])

    assert (response.status_code, get_plan(crew)["tasks"]) == (409, [published_task])
