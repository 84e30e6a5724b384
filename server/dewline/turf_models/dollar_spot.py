"""The Smith-Kerns dollar spot model (Smith et al. 2018, PLOS ONE 13(3): e0194216)."""

from dataclasses import dataclass
from math import exp

WINDOW_DAYS = 5
MIN_TEMPERATURE_C = 10
MAX_TEMPERATURE_C = 35
ALERT_THRESHOLD = 0.2


@dataclass(frozen=True)
class DollarSpotCoefficients:
    intercept: float
    humidity: float
    temperature: float


# Keyed by the DOLLAR_SPOT_COEFFICIENTS setting. docs/turf-models.md compares the two.
COEFFICIENTS = {
    "published": DollarSpotCoefficients(intercept=-11.4041, humidity=0.0894, temperature=0.1932),
    "transposed": DollarSpotCoefficients(intercept=-11.4041, humidity=0.1932, temperature=0.0894),
}


def calculate_dollar_spot_risk(
    mean_temperature_c: float, mean_humidity: float, coefficients: DollarSpotCoefficients
) -> float | None:
    """Return the probability for the 5-day means, or None outside the model's temperature range."""
    if not MIN_TEMPERATURE_C <= mean_temperature_c <= MAX_TEMPERATURE_C:
        return None
    logit = (
        coefficients.intercept
        + coefficients.humidity * mean_humidity
        + coefficients.temperature * mean_temperature_c
    )
    return exp(logit) / (1 + exp(logit))
