from uuid import UUID

from fastapi import Response

from dewline.auth.dependencies import CurrentManager, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.json_lists import fetch_json_list, select_json_items
from dewline.pagination import Page
from dewline.task_templates import service
from dewline.task_templates.models import TaskTemplate
from dewline.task_templates.schemas import TaskTemplateCreate, TaskTemplateRead, TaskTemplateUpdate

router = create_router("task-templates")

SELECT_TASK_TEMPLATES = select_json_items(TaskTemplate, TaskTemplateRead, TaskTemplate.name)


@router.get("/task-templates", response_model=Page[TaskTemplateRead])
async def list_task_templates(session: DatabaseSession, user: CurrentUser) -> Response:
    return await fetch_json_list(session, SELECT_TASK_TEMPLATES, course_id=user.course_id)


@router.post("/task-templates", status_code=201)
async def create_task_template(
    session: DatabaseSession, manager: CurrentManager, body: TaskTemplateCreate
) -> TaskTemplateRead:
    template = await service.create_template(session, course_id=manager.course_id, body=body)
    return TaskTemplateRead.model_validate(template)


@router.patch("/task-templates/{id}")
async def update_task_template(
    session: DatabaseSession, manager: CurrentManager, id: UUID, body: TaskTemplateUpdate
) -> TaskTemplateRead:
    template = await service.update_template(
        session, course_id=manager.course_id, template_id=id, changes=body
    )
    return TaskTemplateRead.model_validate(template)
