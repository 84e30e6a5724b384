from datetime import date
from uuid import UUID, uuid4

from pydantic import Field

from dewline.schemas import OMITTED, ApiModel, LocalDate


class AbsenceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    user_id: UUID
    start_date: LocalDate
    end_date: LocalDate


class AbsenceUpdate(ApiModel):
    start_date: LocalDate = OMITTED
    end_date: LocalDate = OMITTED


class AbsenceRead(ApiModel):
    id: UUID
    user_id: UUID
    start_date: date
    end_date: date
