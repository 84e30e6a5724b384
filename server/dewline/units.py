"""Display units. Storage and the API are metric."""

from dataclasses import dataclass
from typing import Literal

from dewline.courses.models import UnitSystem
from dewline.products.rate_units import KILOGRAMS_PER_POUND

QuantityKind = Literal["area", "volume", "mass", "speed", "temperature", "rainfall", "height"]

M2_PER_SQUARE_FOOT = 0.09290304
LITRES_PER_GALLON = 3.785411784
KM_PER_MILE = 1.609344
MM_PER_INCH = 25.4


@dataclass(frozen=True)
class DisplayUnit:
    symbol: str
    fraction_digits: int
    # The size of one display unit in the stored unit, and the display value of a stored zero.
    size: float = 1
    offset: float = 0

    def convert_value(self, stored_value: float) -> float:
        return stored_value / self.size + self.offset


METRIC_AND_US_UNITS: dict[QuantityKind, tuple[DisplayUnit, DisplayUnit]] = {
    "area": (DisplayUnit("m²", 0), DisplayUnit("ft²", 0, M2_PER_SQUARE_FOOT)),
    "volume": (DisplayUnit("L", 2), DisplayUnit("gal", 2, LITRES_PER_GALLON)),
    "mass": (DisplayUnit("kg", 2), DisplayUnit("lb", 2, KILOGRAMS_PER_POUND)),
    "speed": (DisplayUnit("km/h", 0), DisplayUnit("mph", 0, KM_PER_MILE)),
    "temperature": (DisplayUnit("°C", 1), DisplayUnit("°F", 0, 5 / 9, offset=32)),
    "rainfall": (DisplayUnit("mm", 0), DisplayUnit("in", 2, MM_PER_INCH)),
    "height": (DisplayUnit("mm", 1), DisplayUnit("in", 3, MM_PER_INCH)),
}


def get_display_unit(kind: QuantityKind, units: UnitSystem) -> DisplayUnit:
    metric_unit, us_unit = METRIC_AND_US_UNITS[kind]
    return us_unit if units == UnitSystem.US else metric_unit
