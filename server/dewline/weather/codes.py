"""Converts the provider's numeric codes and bearings to the API's enum values."""

from enum import StrEnum

from dewline.weather.models import SkyCondition

# WMO code table 4677, as far as Open-Meteo uses it.
WMO_CODES_BY_SKY = {
    SkyCondition.CLEAR: (0, 1),
    SkyCondition.PARTLY_CLOUDY: (2,),
    SkyCondition.OVERCAST: (3,),
    SkyCondition.FOG: (45, 48),
    SkyCondition.DRIZZLE: (51, 53, 55, 56, 57),
    SkyCondition.RAIN: (61, 63, 65, 66, 67, 80, 81, 82),
    SkyCondition.SNOW: (71, 73, 75, 77, 85, 86),
    SkyCondition.THUNDERSTORM: (95, 96, 99),
}
SKY_BY_WMO_CODE = {code: sky for sky, codes in WMO_CODES_BY_SKY.items() for code in codes}


class CompassPoint(StrEnum):
    N = "N"
    NE = "NE"
    E = "E"
    SE = "SE"
    S = "S"
    SW = "SW"
    W = "W"
    NW = "NW"


def get_sky_condition(weather_code: int | None) -> SkyCondition | None:
    return None if weather_code is None else SKY_BY_WMO_CODE.get(weather_code)


def get_compass_point(direction_deg: float | None) -> CompassPoint | None:
    if direction_deg is None:
        return None
    points = list(CompassPoint)
    return points[round(direction_deg / 360 * len(points)) % len(points)]
