from sqlalchemy.ext.asyncio import AsyncSession

from dewline.audit.models import AuditEntry
from dewline.schemas import ApiModel
from dewline.scoping import CourseRecord
from dewline.users.models import User


def add_audit_entry(
    session: AsyncSession,
    *,
    user: User,
    record: CourseRecord,
    before: ApiModel | None,
    after: ApiModel | None,
    reason: str | None = None,
) -> None:
    """Add user's change of record to the caller's transaction, with the API's field names."""
    session.add(
        AuditEntry(
            course_id=record.course_id,
            table=record.__tablename__,
            record_id=record.id,
            user_id=user.id,
            before=before.model_dump(mode="json") if before else None,
            after=after.model_dump(mode="json") if after else None,
            reason=reason,
        )
    )
