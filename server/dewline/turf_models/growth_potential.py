"""Growth potential (Gelernter and Stowell 2005)."""

from dataclasses import dataclass
from math import exp


@dataclass(frozen=True)
class GrowthCurve:
    optimum_c: float
    sigma_c: float


COOL_SEASON_CURVE = GrowthCurve(optimum_c=20, sigma_c=5.5)
WARM_SEASON_CURVE = GrowthCurve(optimum_c=31, sigma_c=7)


def calculate_growth_potential(mean_temperature_c: float, curve: GrowthCurve) -> float:
    """Return the growth rate as a fraction, 0 to 1, of the rate at curve.optimum_c."""
    return exp(-0.5 * ((mean_temperature_c - curve.optimum_c) / curve.sigma_c) ** 2)
