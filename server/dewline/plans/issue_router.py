from uuid import UUID

from dewline.auth.dependencies import CurrentManager, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.plans import issue_tasks
from dewline.plans.issue_tasks import IssueTaskCreate, IssueTaskRead

router = create_router("issues")


@router.post("/issues/{id}/task", status_code=201)
async def convert_issue(
    session: DatabaseSession, manager: CurrentManager, id: UUID, body: IssueTaskCreate
) -> IssueTaskRead:
    await issue_tasks.convert_issue(session, manager=manager, issue_id=id, body=body)
    return await issue_tasks.read_issue_task(session, task_id=body.id)


@router.get("/issues/{id}/task")
async def get_issue_task(session: DatabaseSession, user: CurrentUser, id: UUID) -> IssueTaskRead:
    return await issue_tasks.get_visible_issue_task(session, user=user, issue_id=id)
