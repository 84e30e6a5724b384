from datetime import date
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from dev.demo.areas import seed_areas
from dev.demo.plans import seed_plans
from dev.demo.users import EVERY_DAY
from dewline.courses.models import Course
from dewline.plans.models import Plan, PlanStatus, Task
from dewline.users.models import Role


@pytest.fixture
def run_seed(client, session_factory, factory, course):
    for name in ("Maria Garcia", "Ben Carter"):
        working_days = EVERY_DAY if name == "Maria Garcia" else []
        factory.create_user(course, role=Role.CREW, name=name, working_days=working_days)

    async def run_in_transaction(seed):
        async with session_factory.begin() as session:
            await seed(session, course=await session.get_one(Course, course.id))

    def run_seed(current_date):
        with time_machine.travel(f"{current_date}T15:00:00Z"):
            client.portal.call(run_in_transaction, partial(seed_plans, is_snapshot=True))

    client.portal.call(run_in_transaction, partial(seed_areas, course_file=None))
    return run_seed


@pytest.mark.parametrize("later_date", [date(2027, 6, 14), date(2027, 6, 15), date(2027, 6, 20)])
def test_later_start_leaves_four_published_tasks_for_today(database, course, run_seed, later_date):
    run_seed("2027-06-14")

    run_seed(later_date)

    statuses = database.scalars(
        select(Task.status)
        .join(Plan)
        .where(Plan.course_id == course.id, Plan.date == later_date)
        .where(Plan.status == PlanStatus.PUBLISHED)
        .order_by(Task.start)
    )
    assert list(statuses) == ["done", "inProgress", "todo", "todo"]
