from typing import Annotated
from uuid import UUID

from fastapi import Query

from dewline.auth.dependencies import CurrentManager, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.pagination import Page
from dewline.plans import editing, queries, service, task_status
from dewline.plans.schemas import (
    PlanCreate,
    PlanQuery,
    PlanRead,
    PlanUpdate,
    PlanUpdateBatch,
    TaskRead,
    TaskStatusUpdate,
)

router = create_router("plans")


@router.get("/plans")
async def list_plans(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PlanQuery, Query()]
) -> Page[PlanRead]:
    return Page(items=await queries.list_plans(session, user=user, query=query))


@router.post("/plans", status_code=201)
async def create_plan(
    session: DatabaseSession, manager: CurrentManager, body: PlanCreate
) -> PlanRead:
    plan = await service.create_plan(
        session, course_id=manager.course_id, scope=body.scope, plan_date=body.date
    )
    return await queries.read_plan(session, user=manager, plan=plan)


@router.patch("/plans", status_code=204)
async def update_plans(
    session: DatabaseSession, manager: CurrentManager, body: PlanUpdateBatch
) -> None:
    """Update several day plans or none, with one notification per affected user."""
    await editing.update_plans(session, manager=manager, changes_by_plan_id=body.updates_by_plan_id)


@router.patch("/plans/{id}")
async def update_plan(
    session: DatabaseSession, manager: CurrentManager, id: UUID, body: PlanUpdate
) -> PlanRead:
    [plan] = await editing.update_plans(session, manager=manager, changes_by_plan_id={id: body})
    return await queries.read_plan(session, user=manager, plan=plan)


@router.post("/plans/{id}/publish")
async def publish_plan(session: DatabaseSession, manager: CurrentManager, id: UUID) -> PlanRead:
    plan = await service.publish_plan(session, course_id=manager.course_id, plan_id=id)
    return await queries.read_plan(session, user=manager, plan=plan)


@router.patch("/tasks/{id}")
async def update_task_status(
    session: DatabaseSession, user: CurrentUser, id: UUID, body: TaskStatusUpdate
) -> TaskRead:
    task = await task_status.update_task_status(session, user=user, task_id=id, update=body)
    return TaskRead.model_validate(task)
