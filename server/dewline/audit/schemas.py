from datetime import datetime
from uuid import UUID

from dewline.database import JsonObject
from dewline.pagination import PageQuery
from dewline.schemas import ApiModel


class AuditEntryQuery(PageQuery):
    """With recordId, the history of that record and of its originals and amendments."""

    record_id: UUID | None = None


class AuditEntryRead(ApiModel):
    """before and after have the schema of the record. Their ids differ for an amendment."""

    id: UUID
    table: str
    record_id: UUID
    user_id: UUID
    user_name: str
    before: JsonObject | None
    after: JsonObject | None
    reason: str | None
    at: datetime
