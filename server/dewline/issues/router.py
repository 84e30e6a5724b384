from typing import Annotated
from uuid import UUID

from fastapi import Query

from dewline.auth.dependencies import CurrentManager, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.issues import queries, service
from dewline.issues.schemas import IssueCreate, IssueEventRead, IssueQuery, IssueRead, IssueUpdate
from dewline.pagination import Page

router = create_router("issues")


@router.get("/issues")
async def list_issues(
    session: DatabaseSession, user: CurrentUser, query: Annotated[IssueQuery, Query()]
) -> Page[IssueRead]:
    issues, next_cursor = await queries.list_issues(session, course=user.course, query=query)
    items = [IssueRead.model_validate(issue) for issue in issues]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/issues", status_code=201)
async def create_issue(session: DatabaseSession, user: CurrentUser, body: IssueCreate) -> IssueRead:
    return IssueRead.model_validate(await service.create_issue(session, user=user, body=body))


@router.get("/issues/{id}")
async def get_issue(session: DatabaseSession, user: CurrentUser, id: UUID) -> IssueRead:
    issue = await queries.get_issue(session, course_id=user.course_id, issue_id=id)
    return IssueRead.model_validate(issue)


@router.patch("/issues/{id}")
async def update_issue(
    session: DatabaseSession, user: CurrentUser, id: UUID, body: IssueUpdate
) -> IssueRead:
    issue = await service.update_issue(session, user=user, issue_id=id, changes=body)
    return IssueRead.model_validate(issue)


@router.delete("/issues/{id}", status_code=204)
async def delete_issue(session: DatabaseSession, manager: CurrentManager, id: UUID) -> None:
    await service.delete_issue(session, manager=manager, issue_id=id)


@router.get("/issues/{id}/events")
async def list_issue_events(
    session: DatabaseSession, user: CurrentUser, id: UUID
) -> Page[IssueEventRead]:
    issue = await queries.get_issue(session, course_id=user.course_id, issue_id=id)
    events = await queries.list_issue_events(session, issue=issue)
    return Page(items=[IssueEventRead.model_validate(event) for event in events])
