from sqlalchemy import Date, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.measurements.models import Measurement, MeasurementType
from dewline.measurements.queries import build_filter_conditions
from dewline.measurements.schemas import MeasurementFilter
from dewline.summaries.schemas import MeasurementDay, MeasurementSummary, MeasurementTrend
from dewline.users.models import User

ML_PER_LITRE = 1000


async def summarize_measurements(
    session: AsyncSession, *, user: User, record_filter: MeasurementFilter
) -> MeasurementSummary:
    local_date = func.timezone(user.course.timezone, Measurement.taken_at).cast(Date)
    values = (
        select(Measurement.type, local_date.label("date"), Measurement.value, Area.size_m2)
        .join(Area, Area.id == Measurement.area_id)
        .where(*build_filter_conditions(user=user, record_filter=record_filter))
        .subquery()
    ).c
    clipping_litres = func.sum(values.value).filter(
        values.type == MeasurementType.CLIPPING_VOLUME_L
    )
    rows = await session.execute(
        select(
            values.type,
            values.date,
            func.count().label("measurement_count"),
            func.avg(values.value).label("mean"),
            func.min(values.value).label("minimum"),
            func.max(values.value).label("maximum"),
            (ML_PER_LITRE * clipping_litres / func.nullif(func.sum(values.size_m2), 0)).label(
                "ml_per_m2"
            ),
        )
        # The rollup adds each type's row for the whole period, which has no date.
        .group_by(values.type, func.rollup(values.date))
        .order_by(values.type, values.date.nulls_first())
    )
    trends: list[MeasurementTrend] = []
    for row in rows.mappings():
        if row["date"] is None:
            trends.append(MeasurementTrend(**row, days=[]))
        else:
            trends[-1].days.append(MeasurementDay(**row))
    trends.sort(key=lambda trend: list(MeasurementType).index(trend.type))
    return MeasurementSummary(trends=trends)
