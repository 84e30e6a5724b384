"""Demo issues in every status and category. One of them is a task in today's plan."""

from dataclasses import dataclass
from datetime import time, timedelta
from pathlib import Path
from uuid import uuid4

from shapely.geometry import shape
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import DEV_ACCOUNTS
from dev.demo import issue_photos
from dev.demo.areas import load_demo_areas
from dev.demo.timeline import subtract_working_time
from dewline.areas.models import Area
from dewline.clock import get_current_date
from dewline.courses.models import Course
from dewline.issues.linked_tasks import link_task
from dewline.issues.models import Issue, IssueCategory, IssuePriority, IssueStatus
from dewline.issues.status import apply_user_status
from dewline.machines.models import Machine
from dewline.media.service import create_media
from dewline.plans.models import PlanScope, Task
from dewline.plans.service import create_plan
from dewline.users.models import Role, User
from dewline.users.service import list_users

CREW_NAME = DEV_ACCOUNTS[Role.CREW].name
MANAGER_NAME = DEV_ACCOUNTS[Role.MANAGER].name
RESPONSE_TIME = timedelta(hours=2, minutes=10)


@dataclass(frozen=True)
class DemoIssue:
    description: str
    category: IssueCategory
    area_name: str
    reporter_name: str
    age: timedelta  # in the reporter's working time
    photo_subjects: list[issue_photos.DrawSubject]
    priority: IssuePriority = IssuePriority.MEDIUM
    status: IssueStatus = IssueStatus.OPEN
    status_note: str | None = None
    machine_name: str | None = None
    task_type: str | None = None


DEMO_ISSUES = [
    DemoIssue(
        "Leaking head, back left",
        IssueCategory.IRRIGATION,
        area_name="Green 7",
        reporter_name=CREW_NAME,
        age=timedelta(minutes=12),
        photo_subjects=[issue_photos.draw_leaking_head, issue_photos.draw_puddle],
        priority=IssuePriority.HIGH,
    ),
    DemoIssue(
        "Face washed out to the liner",
        IssueCategory.OTHER,
        area_name="Bunker 3A",
        reporter_name="Luis Peña",
        age=timedelta(hours=7, minutes=5),
        photo_subjects=[issue_photos.draw_washout],
        task_type="Repair bunker",
    ),
    DemoIssue(
        "Oak limb down beside the cart path",
        IssueCategory.HAZARD,
        area_name="Tee 14",
        reporter_name="Callum Reid",
        age=timedelta(hours=8, minutes=50),
        photo_subjects=[issue_photos.draw_fallen_limb],
        priority=IssuePriority.HIGH,
        status=IssueStatus.IN_PROGRESS,
        status_note="Roped off. Tree surgeon is booked.",
    ),
    DemoIssue(
        "Straw-coloured spots, front edge",
        IssueCategory.TURF_DAMAGE,
        area_name="Green 11",
        reporter_name="Priya Nair",
        age=timedelta(hours=15, minutes=25),
        photo_subjects=[issue_photos.draw_spots],
    ),
    DemoIssue(
        "Hydraulic hose weeping",
        IssueCategory.EQUIPMENT,
        area_name="Tee 1",
        reporter_name="Tom Olsen",
        age=timedelta(hours=29, minutes=40),
        photo_subjects=[issue_photos.draw_oil_leak],
        priority=IssuePriority.HIGH,
        status=IssueStatus.RESOLVED,
        status_note="New hose fitted and oil topped up.",
        machine_name="Fairway mower 1",
    ),
    DemoIssue(
        "Cart ruts in the landing area",
        IssueCategory.TURF_DAMAGE,
        area_name="Fairway 16",
        reporter_name="Hannah Brooks",
        age=timedelta(hours=53, minutes=15),
        photo_subjects=[issue_photos.draw_ruts],
        priority=IssuePriority.LOW,
        status=IssueStatus.RESOLVED,
        status_note="Lifted, filled and seeded.",
    ),
]


async def create_photos(
    session: AsyncSession, *, demo_issue: DemoIssue, reporter: User, media_directory: Path
) -> list[str]:
    photos = [
        await create_media(
            session,
            user=reporter,
            media_id=uuid4(),
            content=issue_photos.draw_photo(draw_subject, seed=index),
            media_directory=media_directory,
        )
        for index, draw_subject in enumerate(demo_issue.photo_subjects)
    ]
    return [photo.key for photo in photos]


def build_issue(demo_issue: DemoIssue, *, reporter: User, area: Area) -> Issue:
    pin = shape(area.polygon).representative_point()
    return Issue(
        course_id=reporter.course_id,
        reporter=reporter,
        lat=pin.y,
        lon=pin.x,
        area_id=area.id,
        category=demo_issue.category,
        priority=demo_issue.priority,
        description=demo_issue.description,
        created_at=subtract_working_time(reporter, demo_issue.age),
    )


async def create_task(session: AsyncSession, *, issue: Issue, task_type: str, crew: User) -> Task:
    today = get_current_date(crew.course.timezone)
    plan = await create_plan(
        session, course_id=crew.course_id, scope=PlanScope.DAY, plan_date=today
    )
    task = Task(
        course_id=crew.course_id,
        plan_id=plan.id,
        area_id=issue.area_id,
        type=task_type,
        assignee_id=crew.id,
        start=time(13, 15),
        duration_min=15,
        notes=issue.description,
    )
    session.add(task)
    await session.flush()
    return task


async def seed_issues(session: AsyncSession, *, course: Course, media_directory: Path) -> None:
    areas = await load_demo_areas(session, course=course)
    users_by_name = {user.name: user for user in await list_users(session, course_id=course.id)}
    manager, crew = users_by_name[MANAGER_NAME], users_by_name[CREW_NAME]
    machines = await session.scalars(select(Machine).where(Machine.course_id == course.id))
    machine_ids_by_name = {machine.name: machine.id for machine in machines}

    for demo_issue in DEMO_ISSUES:
        reporter = users_by_name[demo_issue.reporter_name]
        area = areas.get_by_name(demo_issue.area_name)
        issue = build_issue(demo_issue, reporter=reporter, area=area)
        issue.photo_keys = await create_photos(
            session, demo_issue=demo_issue, reporter=reporter, media_directory=media_directory
        )
        if demo_issue.machine_name:
            issue.machine_id = machine_ids_by_name[demo_issue.machine_name]
        session.add(issue)
        await session.flush()

        if demo_issue.task_type:
            task = await create_task(
                session, issue=issue, task_type=demo_issue.task_type, crew=crew
            )
            link_task(session, user=manager, issue=issue, task_id=task.id)
        if demo_issue.status != IssueStatus.OPEN:
            apply_user_status(
                session,
                user=manager,
                issue=issue,
                status=demo_issue.status,
                at=issue.created_at + RESPONSE_TIME,
                note=demo_issue.status_note,
            )
