"""Who may read and change a record that one user logged."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from dewline.clock import get_current_time
from dewline.errors import ConflictError, InvalidInputError, NotFoundError
from dewline.users.models import User


class UserRecord(Protocol):
    id: UUID
    user_id: UUID
    corrected_at: datetime | None


class ReasonRequiredError(InvalidInputError):
    code = "reason_required"


class RecordCorrectedError(ConflictError):
    code = "record_corrected"


def require_record_access(*, user: User, record: UserRecord) -> None:
    """Crew see only their own records."""
    if not user.is_manager and record.user_id != user.id:
        raise NotFoundError(f"user {user.id} has no record {record.id}")


def authorize_change(*, user: User, record: UserRecord, reason: str | None) -> None:
    """Raise unless user may edit or delete record. Set corrected_at if it is someone else's."""
    require_record_access(user=user, record=record)
    if record.user_id != user.id:
        if not reason:
            raise ReasonRequiredError(
                f"reason is required to change record {record.id} of another user",
                field_errors={"reason": "missing"},
            )
        record.corrected_at = get_current_time()
    elif record.corrected_at and not user.is_manager:
        raise RecordCorrectedError(f"a manager corrected record {record.id}")
