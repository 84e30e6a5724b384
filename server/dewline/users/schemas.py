from datetime import date
from uuid import UUID

from dewline.schemas import ApiModel, IsoWeekday, LocalTime
from dewline.users.models import Language, Role


class UserRead(ApiModel):
    id: UUID
    course_id: UUID
    name: str
    email: str
    role: Role
    active: bool
    invitation_pending: bool
    language: Language
    spray_cert_no: str | None
    spray_cert_expiry: date | None
    working_days: list[IsoWeekday]
    shift_start: LocalTime
    shift_end: LocalTime
