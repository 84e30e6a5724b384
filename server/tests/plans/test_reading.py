import pytest
import time_machine

from tests.support.plans import (
    PLAN_DATE,
    add_task,
    create_plan,
    create_published_task,
    get_plan,
    publish_plan,
)


def test_draft_is_hidden_from_crew(manager, crew, plan):
    add_task(manager, plan, assigneeId=crew.id)

    assert crew.list_items("/plans", date=PLAN_DATE) == []


def test_draft_week_is_hidden_from_crew(manager, crew):
    create_plan(manager, scope="week")

    assert crew.list_items("/plans", date=PLAN_DATE, scope="week") == []


def test_crew_see_only_their_own_tasks(manager, crew, other_crew, plan, published_task):
    add_task(manager, plan, assigneeId=other_crew.id)

    assert [task["id"] for task in get_plan(crew)["tasks"]] == [published_task["id"]]


def test_tasks_are_sorted_by_start(manager, crew, plan):
    for start in ("09:00", "05:30", "06:15"):
        add_task(manager, plan, assigneeId=crew.id, start=start)
    publish_plan(manager, plan)

    assert [task["start"] for task in get_plan(crew)["tasks"]] == ["05:30", "06:15", "09:00"]


def test_date_defaults_to_the_current_date_of_the_course(factory, manager, crew):
    create_published_task(manager, crew, date="2027-03-12")

    with time_machine.travel("2027-03-13T03:00:00Z"):
        plans = factory.create_session(crew.user).list_items("/plans")

    assert [plan["date"] for plan in plans] == ["2027-03-12"]


def test_range_includes_both_end_dates(manager):
    create_plan(manager, scope="week")

    plans = manager.list_items("/plans", date="2027-06-15", to="2027-06-17")

    assert [plan["date"] for plan in plans] == ["2027-06-15", "2027-06-16", "2027-06-17"]


@pytest.mark.parametrize("to_date", ["2027-06-13", "2027-07-26"])
def test_reversed_or_oversized_range_is_rejected(manager, to_date):
    response = manager.get("/plans", params={"date": PLAN_DATE, "to": to_date})

    assert response.json()["code"] == "invalid_date_range"


@pytest.mark.usefixtures("published_task")
def test_another_course_lists_no_plans(other_course_admin):
    assert other_course_admin.list_items("/plans", date=PLAN_DATE) == []
