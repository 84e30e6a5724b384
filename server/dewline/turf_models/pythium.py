"""Pythium blight (Nutter et al. 1983, Plant Disease 67:1126)."""

from collections.abc import Sequence
from itertools import dropwhile
from typing import NamedTuple

MAX_TEMPERATURE_THRESHOLD_C = 30
MIN_TEMPERATURE_THRESHOLD_C = 20
HUMIDITY_THRESHOLD = 90
MIN_HUMID_HOUR_COUNT = 14


class AirSample(NamedTuple):
    temperature_c: float
    humidity: float


def has_pythium_risk(samples: Sequence[AirSample]) -> bool:
    """Apply the rule to hourly samples from one noon to the next, in time order."""
    if any(sample.temperature_c <= MIN_TEMPERATURE_THRESHOLD_C for sample in samples):
        return False
    samples_after_threshold = dropwhile(
        lambda sample: sample.temperature_c <= MAX_TEMPERATURE_THRESHOLD_C, samples
    )
    humid_hour_count = sum(
        sample.humidity > HUMIDITY_THRESHOLD for sample in samples_after_threshold
    )
    return humid_hour_count >= MIN_HUMID_HOUR_COUNT
