from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewline.clock import get_current_time
from dewline.machines.models import Machine
from dewline.plans.models import Task
from dewline.scoping import CourseRecord
from dewline.users.models import User


class MachineLog(CourseRecord):
    __tablename__ = "machine_logs"
    __table_args__ = (
        Index(None, "course_id", "date", "id"),
        Index(None, "user_id", "date", "id"),
        Index(None, "machine_id", "date", "id"),
        Index(None, "machine_id", "meter_end"),
    )

    machine_id: Mapped[UUID] = mapped_column(ForeignKey("machines.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    date: Mapped[date]  # course-local
    minutes: Mapped[int]  # derived when the log has both readings
    meter_start: Mapped[float | None]
    meter_end: Mapped[float | None]
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    corrected_at: Mapped[datetime | None]

    machine: Mapped[Machine] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    task: Mapped[Task | None] = relationship(lazy="joined")

    @property
    def machine_name(self) -> str:
        return self.machine.name

    @property
    def user_name(self) -> str:
        return self.user.name

    @property
    def task_type(self) -> str | None:
        return self.task.type if self.task else None

    @property
    def area_id(self) -> UUID | None:
        return self.task.area_id if self.task else None
