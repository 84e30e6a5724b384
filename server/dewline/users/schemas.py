from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from dewline.schemas import OMITTED, ApiModel, IsoWeekday, LocalDate, LocalTime, Name, ShortText
from dewline.users.models import (
    DEFAULT_SHIFT_END,
    DEFAULT_SHIFT_START,
    DEFAULT_WORKING_DAYS,
    Language,
    Role,
)

MAX_EMAIL_LENGTH = 254


def validate_email_syntax(email: str) -> str:
    # test_environment allows the reserved .test domain, for a crew member who has no mailbox.
    validate_email(email, check_deliverability=False, test_environment=True)
    return email


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(validate_email_syntax),
]
CertificateNumber = Annotated[ShortText | None, AfterValidator(lambda number: number or None)]
WorkingDays = Annotated[
    list[IsoWeekday], Field(max_length=7), AfterValidator(lambda days: sorted(set(days)))
]


class UserCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    email: Email
    role: Role = Role.CREW
    language: Language = Language.ENGLISH
    spray_cert_no: CertificateNumber = None
    spray_cert_expiry: LocalDate | None = None
    working_days: WorkingDays = Field(default_factory=lambda: list(DEFAULT_WORKING_DAYS))
    shift_start: LocalTime = DEFAULT_SHIFT_START
    shift_end: LocalTime = DEFAULT_SHIFT_END


class ProfileUpdate(ApiModel):
    """The fields that users may change on their own account."""

    name: Name = OMITTED
    language: Language = OMITTED
    spray_cert_no: CertificateNumber = None
    spray_cert_expiry: LocalDate | None = None


class UserUpdate(ProfileUpdate):
    email: Email = OMITTED
    role: Role = OMITTED
    active: bool = OMITTED
    working_days: WorkingDays = OMITTED
    shift_start: LocalTime = OMITTED
    shift_end: LocalTime = OMITTED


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


class InvitedUserRead(UserRead):
    """invitationToken is null when a request is repeated, because the token is not stored."""

    invitation_token: str | None = None


class ResetTokenRead(ApiModel):
    """resetToken is null when a request is repeated, because the token is not stored."""

    reset_token: str | None
