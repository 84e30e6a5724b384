"""Creates plans and tasks through the API. Task fields use the API's names."""

from uuid import uuid4

PLAN_DATE = "2027-06-14"  # a Monday


def build_task(**fields):
    return {"id": str(uuid4()), "type": "Mow greens", "start": "06:00", "durationMin": 60} | fields


def create_plan(manager, *, date=PLAN_DATE, scope="day"):
    return manager.post("/plans", json={"date": date, "scope": scope}).raise_for_status().json()


def patch_plan(manager, plan, **changes):
    return manager.patch(f"/plans/{plan['id']}", json=changes)


def add_task(manager, plan, **fields):
    upsert = build_task(**fields)
    tasks = patch_plan(manager, plan, upsertTasks=[upsert]).raise_for_status().json()["tasks"]
    return next(task for task in tasks if task["id"] == upsert["id"])


def publish_plan(manager, plan):
    return manager.post(f"/plans/{plan['id']}/publish").raise_for_status().json()


def create_published_task(manager, assignee, *, date=PLAN_DATE, **fields):
    plan = create_plan(manager, date=date)
    task = add_task(manager, plan, assigneeId=assignee.id, **fields)
    publish_plan(manager, plan)
    return task


def get_plan(user, *, date=PLAN_DATE):
    (plan,) = user.list_items("/plans", date=date)
    return plan
