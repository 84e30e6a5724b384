from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.errors import ConflictError
from dewline.plans.models import Task
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record
from dewline.task_templates.models import TaskTemplate
from dewline.task_templates.schemas import TaskTemplateCreate, TaskTemplateUpdate
from dewline.task_templates.starters import STARTER_TEMPLATES


class TemplateNameTakenError(ConflictError):
    code = "template_name_taken"


async def list_templates(session: AsyncSession, *, course_id: UUID) -> Sequence[TaskTemplate]:
    statement = (
        select(TaskTemplate).where(TaskTemplate.course_id == course_id).order_by(TaskTemplate.name)
    )
    return (await session.scalars(statement)).all()


def find_default_area_id(template: TaskTemplate, areas: Iterable[Area]) -> UUID | None:
    """Return the template's area if it is active, else the largest group of its area_kind."""
    active_areas = [area for area in areas if area.active]
    if any(area.id == template.area_id for area in active_areas):
        return template.area_id
    groups = [area for area in active_areas if area.member_ids and area.kind == template.area_kind]
    return max(groups, key=lambda group: len(group.member_ids)).id if groups else None


async def require_unused_name(
    session: AsyncSession, *, course_id: UUID, template_id: UUID, name: str
) -> None:
    statement = select(TaskTemplate.id).where(
        TaskTemplate.course_id == course_id,
        TaskTemplate.id != template_id,
        func.lower(TaskTemplate.name) == func.lower(name),
    )
    if conflicting_id := await session.scalar(statement):
        raise TemplateNameTakenError(
            f"name {name!r} is used by template {conflicting_id}",
            field_errors={"name": TemplateNameTakenError.code},
        )


async def create_template(
    session: AsyncSession, *, course_id: UUID, body: TaskTemplateCreate
) -> TaskTemplate:
    await require_unused_name(session, course_id=course_id, template_id=body.id, name=body.name)
    if body.area_id:
        await get_course_record(session, Area, course_id=course_id, record_id=body.area_id)
    template = TaskTemplate(course_id=course_id, **body.model_dump(by_alias=False))
    session.add(template)
    await session.flush()
    return template


async def create_starter_templates(session: AsyncSession, *, course_id: UUID) -> None:
    session.add_all(
        TaskTemplate(
            course_id=course_id,
            **starter.model_dump(by_alias=False, exclude={"id", "spanish_name"}),
        )
        for starter in STARTER_TEMPLATES
    )
    await session.flush()


async def update_template(
    session: AsyncSession, *, course_id: UUID, template_id: UUID, changes: TaskTemplateUpdate
) -> TaskTemplate:
    """Apply changes. A new name also becomes the type of the template's tasks."""
    template = await get_course_record(
        session, TaskTemplate, course_id=course_id, record_id=template_id, for_update=True
    )
    if changes.area_id:
        await get_course_record(session, Area, course_id=course_id, record_id=changes.area_id)
    if changes.name and changes.name != template.name:
        await require_unused_name(
            session, course_id=course_id, template_id=template_id, name=changes.name
        )
        await session.execute(
            update(Task)
            .where(Task.course_id == course_id, Task.type == template.name)
            .values(type=changes.name)
        )
    apply_changes(template, changes)
    await session.flush()
    return template
