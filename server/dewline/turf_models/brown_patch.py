"""Brown patch on perennial ryegrass (Fidanza et al. 1996, Phytopathology 86:385)."""

ALERT_THRESHOLD = 6


def calculate_brown_patch_index(min_temperature_c: float, mean_humidity: float) -> float:
    """Return the paper's environmental favourability index for one day."""
    return -21.5 + 0.15 * mean_humidity + 1.4 * min_temperature_c - 0.033 * min_temperature_c**2
