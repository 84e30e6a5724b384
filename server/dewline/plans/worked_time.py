from sqlalchemy import Double, case, extract

from dewline.clock import SECONDS_PER_MINUTE
from dewline.plans.models import Task

# Outside this ratio to the planned time, Start or Done was tapped at the wrong moment.
MAX_WORKED_TIME_RATIO = 3

ELAPSED_MINUTES = (extract("epoch", Task.finished_at - Task.started_at) / SECONDS_PER_MINUTE).cast(
    Double
)
IS_PLAUSIBLE = ELAPSED_MINUTES.between(
    Task.duration_min / MAX_WORKED_TIME_RATIO, Task.duration_min * MAX_WORKED_TIME_RATIO
)
# The minutes from Start to Done, or null when they are missing or implausible.
WORKED_MINUTES = case((IS_PLAUSIBLE, ELAPSED_MINUTES))
