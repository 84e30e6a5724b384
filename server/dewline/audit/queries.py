from uuid import UUID

from sqlalchemy import Select, Uuid, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.audit.models import AuditEntry
from dewline.audit.schemas import AuditEntryQuery
from dewline.pagination import fetch_page

BEFORE_ID = AuditEntry.before["id"].as_string().cast(Uuid)
AFTER_ID = AuditEntry.after["id"].as_string().cast(Uuid)


def select_chain_ids(record_id: UUID) -> Select[UUID]:
    """Select record_id, and the id of every copy that amendments link it to."""
    chain = select(literal(record_id, Uuid).label("id")).cte(recursive=True)
    linked_id = func.coalesce(func.nullif(BEFORE_ID, AuditEntry.record_id), AFTER_ID)
    chain = chain.union(select(linked_id).where(AuditEntry.record_id == chain.c.id))
    return select(chain.c.id)


async def list_audit_entries(
    session: AsyncSession, *, course_id: UUID, query: AuditEntryQuery
) -> tuple[list[AuditEntry], str | None]:
    statement = select(AuditEntry).where(
        AuditEntry.course_id == course_id,
        # An amendment has one entry on each copy; the list takes the original's.
        AuditEntry.record_id == func.coalesce(BEFORE_ID, AuditEntry.record_id),
    )
    if query.record_id:
        statement = statement.where(AuditEntry.record_id.in_(select_chain_ids(query.record_id)))
    return await fetch_page(
        session, statement, sort_column=AuditEntry.at, id_column=AuditEntry.id, query=query
    )
