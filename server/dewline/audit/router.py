from typing import Annotated

from fastapi import Query

from dewline.audit import queries
from dewline.audit.schemas import AuditEntryQuery, AuditEntryRead
from dewline.auth.dependencies import CurrentManager
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.pagination import Page

router = create_router("audit")


@router.get("/audit-entries")
async def list_audit_entries(
    session: DatabaseSession, manager: CurrentManager, query: Annotated[AuditEntryQuery, Query()]
) -> Page[AuditEntryRead]:
    entries, next_cursor = await queries.list_audit_entries(
        session, course_id=manager.course_id, query=query
    )
    items = [AuditEntryRead.model_validate(entry) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)
