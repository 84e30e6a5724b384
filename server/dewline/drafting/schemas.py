from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dewline.plans.models import CleanupPass
from dewline.schemas import ApiModel, LocalTime, LongText


class UnscheduledCause(StrEnum):
    RAIN = "rain"
    FROST = "frost"
    WIND = "wind"
    NO_SPRAY_WINDOW = "noSprayWindow"
    AREA_RESTRICTED = "areaRestricted"
    NO_MACHINE = "noMachine"
    NO_CERTIFICATE = "noCertificate"
    NO_CREW_TIME = "noCrewTime"


class DraftRequest(ApiModel):
    plan_id: UUID
    instructions: LongText | None = None


class SuggestionRead(ApiModel):
    """A task that is not stored. To accept it, send it in its plan's upsertTasks."""

    id: UUID
    plan_id: UUID
    date: date
    type: str
    area_id: UUID | None
    assignee_id: UUID
    machine_id: UUID | None
    start: LocalTime
    duration_min: int
    notes: str
    cut_direction: int | None
    cut_height_mm: float | None
    cleanup_pass: CleanupPass | None
    original_task_id: UUID | None
    issue_id: UUID | None
    ai_suggested: bool = True
    reason: str = Field(description="One line, in the caller's language and the course's units")


class UnscheduledRead(ApiModel):
    """Work that is due and does not fit."""

    date: date
    type: str
    area_id: UUID | None
    cause: UnscheduledCause


class DraftRead(ApiModel):
    items: list[SuggestionRead]
    unscheduled: list[UnscheduledRead]
    instructions_applied: bool = False


class DraftCapabilitiesRead(ApiModel):
    accepts_instructions: bool
