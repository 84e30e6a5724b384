from concurrent.futures import ThreadPoolExecutor

from tests.support.notifications import list_payloads
from tests.support.plans import PLAN_DATE, add_task, create_plan, patch_plan, publish_plan


def test_two_managers_share_one_plan_per_date(admin, plan):
    assert create_plan(admin)["id"] == plan["id"]


def test_publishing_makes_revision_1(manager, plan):
    published_plan = publish_plan(manager, plan)

    assert (published_plan["status"], published_plan["revision"]) == ("published", 1)


def test_assignee_gets_one_notification_for_all_their_tasks(manager, crew, plan):
    add_task(manager, plan, assigneeId=crew.id)
    add_task(manager, plan, assigneeId=crew.id, start="08:00")

    publish_plan(manager, plan)

    assert list_payloads(crew, "planPublished") == [
        {"kind": "planPublished", "date": PLAN_DATE, "dayCount": 1, "taskCount": 2}
    ]


def test_crew_without_a_task_are_not_notified(other_crew, published_task):
    assert other_crew.list_items("/notifications") == []


def test_concurrent_publishes_notify_once(manager, crew, plan):
    add_task(manager, plan, assigneeId=crew.id)

    with ThreadPoolExecutor(5) as executor:
        list(executor.map(lambda _: publish_plan(manager, plan), range(5)))

    assert len(list_payloads(crew, "planPublished")) == 1


def test_publishing_names_each_unassigned_task(manager, crew, plan):
    add_task(manager, plan, assigneeId=crew.id)
    unassigned_task = add_task(manager, plan)

    response = manager.post(f"/plans/{plan['id']}/publish")

    assert response.json()["fieldErrors"] == {unassigned_task["id"]: "task_unassigned"}


def test_removed_unassigned_task_does_not_block_publishing(manager, plan):
    patch_plan(manager, plan, removeTaskIds=[add_task(manager, plan)["id"]])

    assert publish_plan(manager, plan)["status"] == "published"


def test_week_contains_seven_day_plans(manager):
    week = create_plan(manager, scope="week")

    assert [day["date"] for day in week["days"]] == [f"2027-06-{day}" for day in range(14, 21)]


def test_week_adopts_an_existing_day_plan(manager, plan):
    task = add_task(manager, plan)

    assert create_plan(manager, scope="week")["days"][0]["tasks"] == [task]


def test_publishing_a_week_sends_one_notification_per_person(manager, crew):
    week = create_plan(manager, scope="week")
    for day_index in (1, 1, 3):
        add_task(manager, week["days"][day_index], assigneeId=crew.id)

    publish_plan(manager, week)

    assert list_payloads(crew, "planPublished") == [
        {"kind": "planPublished", "date": "2027-06-15", "dayCount": 2, "taskCount": 3}
    ]


def test_publishing_a_week_keeps_the_revision_of_a_published_day(manager, plan, published_task):
    patch_plan(manager, plan, notice="Shotgun start at 8")

    week = publish_plan(manager, create_plan(manager, scope="week"))

    assert [day["revision"] for day in week["days"]] == [2, 1, 1, 1, 1, 1, 1]


def test_one_unassigned_task_leaves_the_whole_week_unpublished(manager, crew):
    week = create_plan(manager, scope="week")
    add_task(manager, week["days"][0], assigneeId=crew.id)
    add_task(manager, week["days"][6])

    manager.post(f"/plans/{week['id']}/publish")

    assert crew.list_items("/plans", date=PLAN_DATE) == []
