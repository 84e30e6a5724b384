from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.errors import InvalidInputError
from dewline.idempotency.models import IdempotencyRecord

MAX_KEY_LENGTH = 128

INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord)


class DuplicateRequestError(Exception):
    """The key was used before. Carries the first response."""

    def __init__(self, record: IdempotencyRecord) -> None:
        super().__init__(f"Idempotency-Key {record.key} was already processed")
        self.status_code = record.status_code
        self.response_body = record.response_body


async def claim_idempotency_key(
    session: AsyncSession, *, user_id: UUID, key: str
) -> IdempotencyRecord:
    """Insert the key's record, or raise DuplicateRequestError.

    A concurrent request with the same key waits on the primary key until this transaction ends.
    """
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidInputError(f"Idempotency-Key length {len(key)} exceeds {MAX_KEY_LENGTH}")
    record = await session.scalar(INSERT_RECORD, {"user_id": user_id, "key": key})
    if record is None:
        raise DuplicateRequestError(await session.get_one(IdempotencyRecord, (user_id, key)))
    return record
