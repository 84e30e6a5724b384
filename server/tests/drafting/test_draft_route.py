from tests.support.plans import PLAN_DATE, add_task, create_plan, get_plan, patch_plan


def request_suggestions(manager, plan):
    response = manager.post("/ai/draft", json={"planId": plan["id"]})
    return response.raise_for_status().json()["items"]


def test_suggests_an_assigned_task_with_its_reason(manager, crew, plan):
    (suggestion,) = request_suggestions(manager, plan)

    expected_fields = {
        "planId": plan["id"],
        "type": "Mow greens",
        "assigneeId": crew.id,
        "start": "06:00",
        "aiSuggested": True,
        "reason": "No recent record; usually done daily",
    }
    assert suggestion.items() >= expected_fields.items()


def test_stores_and_publishes_nothing(manager, plan):
    request_suggestions(manager, plan)

    assert get_plan(manager) == plan


def test_an_accepted_suggestion_keeps_ai_suggested(manager, plan):
    patch_plan(manager, plan, upsertTasks=request_suggestions(manager, plan))

    assert [task["aiSuggested"] for task in get_plan(manager)["tasks"]] == [True]


def test_drafts_each_working_day_of_a_week(manager, plan):
    week = create_plan(manager, date="2099-06-01", scope="week")

    plan_ids = [item["planId"] for item in request_suggestions(manager, week)]

    assert plan_ids == [day["id"] for day in week["days"][:5]]


def test_schedules_around_a_planned_task(manager, crew, plan):
    add_task(manager, plan, type="Rake bunkers", assigneeId=crew.id, durationMin=90)

    assert request_suggestions(manager, plan)[0]["start"] == "07:30"


def test_does_not_assign_an_absent_person(manager, crew, other_crew, plan):
    manager.post(
        "/absences", json={"userId": crew.id, "startDate": PLAN_DATE, "endDate": PLAN_DATE}
    )

    assert request_suggestions(manager, plan)[0]["assigneeId"] == other_crew.id


def test_accepts_no_instructions_without_a_language_model(manager):
    assert manager.get("/ai/capabilities").json() == {"acceptsInstructions": False}
