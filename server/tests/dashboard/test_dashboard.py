from datetime import UTC, date, datetime, time

import pytest
import time_machine

from dev.weather_scenarios import DayConditions
from dewline.absences.models import Absence
from dewline.machines.models import Machine
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task, TaskStatus
from dewline.users.models import Role
from tests.support.issues import create_issue, patch_issue
from tests.support.time_entries import NO_POSITION, create_shift, post_clock_in
from tests.support.weather import store_weather

CURRENT_TIME = datetime(2026, 6, 15, 18, tzinfo=UTC)  # Monday, 14:00 on the course


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(CURRENT_TIME) as traveller:
        yield traveller


@pytest.fixture
def insert_plan(factory, course):
    def insert(day, status, tasks):
        plan = factory.insert_record(
            Plan(course_id=course.id, date=date(2026, 6, day), scope=PlanScope.DAY, status=status)
        )
        for fields in tasks:
            defaults = {"type": "Mow greens", "start": time(6), "duration_min": 60}
            factory.insert_record(Task(course_id=course.id, plan_id=plan.id, **defaults | fields))

    return insert


def get_dashboard(manager):
    return manager.get("/dashboard").raise_for_status().json()


def get_action_items(manager):
    return get_dashboard(manager)["actionItems"]


def test_date_is_the_local_date_of_the_course(manager, clock):
    clock.move_to(datetime(2026, 6, 16, 3, tzinfo=UTC))

    assert get_dashboard(manager)["date"] == "2026-06-15"


def test_forecast_starts_today_and_has_model_outputs(factory, course, manager):
    store_weather(factory, course, DayConditions(t_min=15, t_max=25))

    day = get_dashboard(manager)["weather"]["days"][0]

    assert (day["date"], day["growthPotential"]) == ("2026-06-15", pytest.approx(1))


def test_attendance_lists_only_open_shifts(manager, crew, other_crew):
    post_clock_in(crew)
    create_shift(other_crew)

    assert get_dashboard(manager)["attendance"] == {
        "clockedIn": [{"id": crew.id, "name": "Maria Garcia"}],
        "expectedCount": 2,
    }


def test_forgotten_clock_out_is_not_attendance(manager, crew):
    post_clock_in(crew, "2026-06-12 05:30")

    assert get_dashboard(manager)["attendance"]["clockedIn"] == []


@pytest.mark.parametrize(
    "fields", [{"working_days": [6, 7]}, {"active": False}, {"password_hash": None}], ids=str
)
def test_crew_who_cannot_work_today_are_not_expected(factory, course, manager, fields):
    factory.create_user(course, role=Role.CREW, **fields)

    assert get_dashboard(manager)["attendance"]["expectedCount"] == 0


def test_absent_crew_are_not_expected(factory, course, manager, crew):
    day = date(2026, 6, 15)
    factory.insert_record(
        Absence(course_id=course.id, user_id=crew.user.id, start_date=day, end_date=day)
    )

    assert get_dashboard(manager)["attendance"]["expectedCount"] == 0


def test_clocked_in_manager_counts_as_expected(manager):
    post_clock_in(manager)

    assert get_dashboard(manager)["attendance"]["expectedCount"] == 1


def test_task_progress_counts_the_current_tasks_of_today(manager, insert_plan):
    tasks = [{"status": status} for status in TaskStatus] + [{"removed_at": CURRENT_TIME}]
    insert_plan(15, PlanStatus.PUBLISHED, tasks)
    insert_plan(16, PlanStatus.PUBLISHED, [{}])

    progress = get_dashboard(manager)["taskProgress"]

    assert progress == {"taskCount": 4, "doneCount": 1, "blockedCount": 1}


def test_draft_has_no_task_progress(manager, insert_plan):
    insert_plan(15, PlanStatus.DRAFT, [{}])

    assert get_dashboard(manager)["taskProgress"] is None


def test_unpublished_plans_are_the_drafts_with_tasks_from_today(manager, crew, insert_plan):
    insert_plan(14, PlanStatus.DRAFT, [{}])
    insert_plan(15, PlanStatus.PUBLISHED, [{}])
    insert_plan(16, PlanStatus.DRAFT, [{}, {"assignee_id": crew.user.id}])
    insert_plan(17, PlanStatus.DRAFT, [])

    assert get_action_items(manager)["unpublishedPlans"] == [
        {"date": "2026-06-16", "taskCount": 2, "unassignedCount": 1}
    ]


def test_blocked_task_has_its_reason(manager, insert_plan):
    blocked_task = {"status": TaskStatus.BLOCKED, "blocked_reason": "Flat tyre"}
    insert_plan(15, PlanStatus.PUBLISHED, [{}, blocked_task])

    [task] = get_action_items(manager)["blockedTasks"]

    assert (task["type"], task["blockedReason"]) == ("Mow greens", "Flat tyre")


def test_open_issues_lead_with_the_highest_priority(manager, crew):
    for priority in ("low", "high", "med"):
        create_issue(crew, priority=priority)

    summary = get_action_items(manager)["openIssues"]

    assert (summary["issueCount"], summary["priority"]) == (3, "high")


def test_resolved_issue_needs_no_action(manager, crew):
    patch_issue(manager, create_issue(crew), status="resolved").raise_for_status()

    assert get_action_items(manager)["openIssues"] is None


def test_flagged_time_entries_need_review(manager, crew, other_crew):
    create_shift(crew)
    post_clock_in(crew, "2026-06-12 05:30")
    post_clock_in(other_crew, **NO_POSITION)

    assert get_action_items(manager)["timeEntriesToReview"] == {
        "entryCount": 2,
        "userName": "Tom Olsen",
        "flags": ["noLocation"],
    }


def test_services_due_are_active_machines_past_their_interval(factory, course, manager):
    for name, hour_meter, active in [("Due", 100, True), ("New", 99, True), ("Sold", 100, False)]:
        fields = {"name": name, "hour_meter": hour_meter, "active": active}
        factory.insert_record(Machine(course_id=course.id, service_interval_hours=100, **fields))

    assert [machine["name"] for machine in get_action_items(manager)["servicesDue"]] == ["Due"]


def test_certificates_are_listed_from_60_days_before_expiry(factory, course, manager):
    for expiry in (date(2026, 8, 15), date(2026, 8, 14), date(2026, 1, 1)):
        factory.create_user(course, role=Role.CREW, spray_cert_expiry=expiry)

    certificates = get_action_items(manager)["expiringCertificates"]

    assert [certificate["expiry"] for certificate in certificates] == ["2026-01-01", "2026-08-14"]


def test_records_of_another_course_are_not_counted(
    factory, course, crew, other_course_admin, insert_plan
):
    expected = get_dashboard(other_course_admin)
    create_issue(crew)
    post_clock_in(crew, **NO_POSITION)
    insert_plan(15, PlanStatus.PUBLISHED, [{"status": TaskStatus.BLOCKED}])
    factory.insert_record(
        Machine(course_id=course.id, name="Due", hour_meter=9, service_interval_hours=1)
    )

    assert get_dashboard(other_course_admin) == expected
