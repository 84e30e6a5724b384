import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from dewline.database import Base, JsonObject


class SkyCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partlyCloudy"
    OVERCAST = "overcast"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


class WeatherFetchState(Base):
    """A course's fetch schedule. lat, lon and timezone are those of the last request."""

    __tablename__ = "weather_fetch_states"

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    timezone: Mapped[str]
    needs_backfill: Mapped[bool]
    next_fetch_at: Mapped[dt.datetime]
    # Requests since the last successful one.
    attempt_count: Mapped[int]
    fetched_at: Mapped[dt.datetime | None]
    current_sample: Mapped[JsonObject | None]  # a WeatherSample


class WeatherHour(Base):
    """A stored WeatherSample."""

    __tablename__ = "weather_hours"

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    time: Mapped[dt.datetime] = mapped_column(primary_key=True)
    temp_c: Mapped[float | None]
    humidity: Mapped[float | None]
    precip_mm: Mapped[float | None]
    wind_kph: Mapped[float | None]
    wind_direction_deg: Mapped[float | None]
    gust_kph: Mapped[float | None]
    weather_code: Mapped[int | None] = mapped_column(SmallInteger)
    dew_point_c: Mapped[float | None]
    soil_temp_c: Mapped[float | None]
    evapotranspiration_mm: Mapped[float | None]


class WeatherDay(Base):
    """The aggregate of one course-local date. A value is null when too few hours have one."""

    __tablename__ = "weather_days"

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    t_max: Mapped[float | None]
    t_min: Mapped[float | None]
    t_mean: Mapped[float | None]
    humidity: Mapped[float | None]  # mean
    precip_mm: Mapped[float | None]
    wind_kph: Mapped[float | None]  # maximum
    evapotranspiration_mm: Mapped[float | None]
    sky: Mapped[SkyCondition | None]
    # The rules that need hourly values are stored, so that reading days reads no hours.
    morning_min_c: Mapped[float | None]
    frost_end: Mapped[dt.time | None]  # course-local
    pythium_alert: Mapped[bool | None]
    fetched_at: Mapped[dt.datetime]


class RiskAlertState(Base):
    """The latest date for which a course's risk was over its threshold."""

    __tablename__ = "risk_alert_states"

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    risk: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date]
