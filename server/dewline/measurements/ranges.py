"""The values that each measurement type can plausibly have."""

from dewline.errors import InvalidInputError
from dewline.measurements.models import MeasurementType

RANGE_BY_TYPE = {
    MeasurementType.GREEN_SPEED_FT: (3, 18),
    MeasurementType.MOISTURE_PERCENT: (0, 100),
    # Covers both penetration depths below 1 and impact readings above 100.
    MeasurementType.FIRMNESS: (0, 1500),
    MeasurementType.CLIP_HEIGHT_MM: (1, 200),
    MeasurementType.CLIPPING_VOLUME_L: (0, 2000),
    MeasurementType.SOIL_TEMPERATURE_C: (-20, 55),
}


class ImplausibleValueError(InvalidInputError):
    code = "implausible_value"


def validate_value(measurement_type: MeasurementType, value: float, *, field_path: str) -> None:
    minimum, maximum = RANGE_BY_TYPE[measurement_type]
    if not minimum <= value <= maximum:
        raise ImplausibleValueError(
            f"{field_path} {value} is outside {minimum} to {maximum} for type {measurement_type}",
            field_errors={field_path: ImplausibleValueError.code},
        )
