from datetime import UTC, date, datetime
from uuid import uuid4

from dewline.application_records.schemas import FungicideStatusRead, RegulatorStatusRead
from dewline.issues.models import Issue
from dewline.users.models import User
from tests.support.drafting import (
    GREEN_ID,
    build_context,
    build_day,
    build_machine,
    build_task,
    list_proposals,
    list_suggestions,
)

DOLLAR_SPOT_ALERT = {"dollar_spot_alert": True, "dollar_spot_risk": 0.34}
TWO_DAYS = [build_day(0), build_day(1)]


def build_fungicide_status(elapsed_days):
    return FungicideStatusRead.model_construct(
        member_area_ids=[GREEN_ID], elapsed_days=elapsed_days
    )


def build_issue():
    return Issue(
        id=uuid4(),
        area_id=GREEN_ID,
        category="irrigation",
        priority="high",
        description="Leaking head",
        created_at=datetime(2027, 6, 12, 12, tzinfo=UTC),
        reporter=User(name="Tom Olsen"),
    )


def test_a_disease_alert_calls_for_scouting():
    context = build_context("Scout for disease", weather={0: DOLLAR_SPOT_ALERT})

    assert list_proposals(context) == [("Scout for disease", "Dollar spot risk is 34%")]


def test_a_disease_alert_calls_for_a_spray_slot_on_unprotected_greens():
    statuses = [build_fungicide_status(elapsed_days=20)]

    context = build_context(
        "Spray greens", weather={0: DOLLAR_SPOT_ALERT}, fungicide_statuses=statuses
    )

    assert list_proposals(context) == [
        ("Spray greens", "Dollar spot risk is 34%; last fungicide 20 days before")
    ]


def test_a_recent_fungicide_needs_no_spray_slot():
    statuses = [build_fungicide_status(elapsed_days=5)]

    context = build_context(
        "Spray greens", weather={0: DOLLAR_SPOT_ALERT}, fungicide_statuses=statuses
    )

    assert list_proposals(context) == []


def test_a_lasting_alert_gets_one_spray_slot():
    weather = {0: DOLLAR_SPOT_ALERT, 1: DOLLAR_SPOT_ALERT}

    assert len(list_suggestions(build_context("Spray greens", weather=weather, days=TWO_DAYS))) == 1


def test_a_regulator_gets_a_spray_slot_on_its_due_date():
    due_date = date(2027, 6, 15)
    status = RegulatorStatusRead.model_construct(member_area_ids=[GREEN_ID], due_date=due_date)

    context = build_context("Spray greens", regulator_statuses=[status], days=TWO_DAYS)

    assert [item.date for item in list_suggestions(context)] == [due_date]


def test_a_water_deficit_calls_for_hand_watering():
    context = build_context("Hand water", weather={0: {"water_balance_mm": -22}})

    assert list_proposals(context) == [("Hand water", "Water deficit of 22 mm over 7 days")]


def test_carries_over_an_unfinished_task_once():
    task = build_task("Clear drains", -1, status="blocked")

    suggestions = list_suggestions(build_context(tasks=[task], days=TWO_DAYS))

    assert [item.original_task_id for item in suggestions] == [task.id]


def test_suggests_each_open_issue_once():
    issues = [build_issue(), build_issue()]

    suggestions = list_suggestions(build_context(unplanned_issues=issues, days=TWO_DAYS))

    assert [item.issue_id for item in suggestions] == [issues[0].id, issues[1].id]


def test_issue_age_counts_from_the_local_date_of_its_report():
    issue = build_issue()
    issue.created_at = datetime.fromisoformat("2027-06-12T01:00Z")  # 11 June in New York

    [suggestion] = list_suggestions(build_context(unplanned_issues=[issue]))

    assert suggestion.reason == "Reported by Tom Olsen; open for 3 days"


def test_proposes_a_service_that_is_due():
    machine = build_machine("greensMower", service_due=True, hour_meter=412, last_service_meter=200)

    context = build_context("Service machine", machines=[machine])

    assert list_proposals(context) == [
        ("Service machine", "Triplex 1 has run 212 h since its last service")
    ]


def test_skips_work_that_is_planned_on_part_of_the_area():
    context = build_context("Mow greens", tasks=[build_task("Mow greens", 0, area_id=GREEN_ID)])

    assert list_proposals(context) == []
