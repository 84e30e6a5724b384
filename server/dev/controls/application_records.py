"""Ages an application record, so that an end-to-end test need not wait for its lock."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from dewline.application_records.models import ApplicationRecord
from dewline.database import DatabaseSession
from dewline.schemas import ApiModel

router = APIRouter()


class BackdateRequest(ApiModel):
    hours: float


@router.post("/application-records/{id}/backdate", status_code=204)
async def backdate_application_record(
    session: DatabaseSession, id: UUID, body: BackdateRequest
) -> None:
    record = await session.get_one(ApplicationRecord, id)
    record.created_at -= timedelta(hours=body.hours)
