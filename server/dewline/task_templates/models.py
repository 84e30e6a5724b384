from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dewline.areas.models import AreaKind
from dewline.machines.models import MachineCategory
from dewline.scoping import CourseRecord


class TaskIcon(StrEnum):
    MOWER = "mower"
    ROLLER = "roller"
    FLAG = "flag"
    TEE = "tee"
    RAKE = "rake"
    WATER = "water"
    SPRAY = "spray"
    SEED = "seed"
    LEAF = "leaf"
    SHOVEL = "shovel"
    SHEARS = "shears"
    TREE = "tree"
    MAGNIFIER = "magnifier"
    RULER = "ruler"
    WRENCH = "wrench"
    CLIPBOARD = "clipboard"


class TaskTemplate(CourseRecord):
    """The defaults and limits of every task whose type equals name."""

    __tablename__ = "task_templates"
    __table_args__ = (UniqueConstraint("course_id", "name"),)

    name: Mapped[str]
    # Identifies a template of the starter set, also after it is renamed.
    starter_key: Mapped[str | None]
    icon: Mapped[TaskIcon]
    area_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    # While area_id is null, the default area is the largest group of this kind.
    area_kind: Mapped[AreaKind | None]
    duration_min: Mapped[int]  # per person
    crew_size: Mapped[int]
    machine_category: Mapped[MachineCategory | None]
    requires_certificate: Mapped[bool]
    is_mowing: Mapped[bool]
    cut_height_mm: Mapped[float | None]
    interval_days: Mapped[int | None]  # null for work that is done only when needed
    max_rain_mm: Mapped[float | None]  # per day
    max_wind_kph: Mapped[float | None]
    avoid_frost: Mapped[bool]
    before_play: Mapped[bool]
    active: Mapped[bool]
