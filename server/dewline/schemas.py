"""The base of every API schema, and the field types that bound all input."""

from datetime import UTC, date, datetime, time
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1970
MAX_YEAR = 2100
# PostgreSQL cannot store NUL in text.
NO_NUL_PATTERN = r"^[^\x00]*$"

# The default of a PATCH field that may be left out but may not be null.
OMITTED: Any = None


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def truncate_to_minute(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError(f"time {value} must be course-local, without a UTC offset")
    return value.replace(second=0, microsecond=0)


def format_hours_and_minutes(value: time) -> str:
    return value.isoformat(timespec="minutes")


def apply_changes(record: object, changes: BaseModel, *, exclude: set[str] | None = None) -> None:
    """Copy the fields that the request contained from changes onto record."""
    for name, value in changes.model_dump(
        exclude_unset=True, by_alias=False, exclude=exclude
    ).items():
        setattr(record, name, value)


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120, pattern=NO_NUL_PATTERN),
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=NO_NUL_PATTERN)
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000, pattern=NO_NUL_PATTERN)
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
IsoWeekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday and 7 is Sunday")]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(MIN_YEAR, 1, 1, tzinfo=UTC), lt=datetime(MAX_YEAR, 1, 1, tzinfo=UTC)),
]
LocalDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), lt=date(MAX_YEAR, 1, 1))]
LocalTime = Annotated[
    time,
    AfterValidator(truncate_to_minute),
    PlainSerializer(format_hours_and_minutes, when_used="json"),
]
