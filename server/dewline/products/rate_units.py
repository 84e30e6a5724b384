"""The units in which a label states a rate, and their conversion to L/ha or kg/ha."""

from enum import StrEnum

# Exact definitions of the US customary units.
LITRES_PER_FLUID_OUNCE = 0.0295735295625
KILOGRAMS_PER_OUNCE = 0.028349523125
KILOGRAMS_PER_POUND = 0.45359237
HECTARES_PER_1000_FT2 = 0.009290304
HECTARES_PER_ACRE = 0.40468564224


class ProductUnit(StrEnum):
    LITRE = "L"
    KILOGRAM = "kg"


class RateUnit(StrEnum):
    L_PER_HA = "L/ha"
    ML_PER_HA = "mL/ha"
    FLOZ_PER_1000_FT2 = "floz/1000ft2"
    FLOZ_PER_ACRE = "floz/acre"
    KG_PER_HA = "kg/ha"
    G_PER_HA = "g/ha"
    G_PER_M2 = "g/m2"
    OZ_PER_1000_FT2 = "oz/1000ft2"
    OZ_PER_ACRE = "oz/acre"
    LB_PER_1000_FT2 = "lb/1000ft2"
    LB_PER_ACRE = "lb/acre"


LITRES_PER_HA_BY_RATE_UNIT = {
    RateUnit.L_PER_HA: 1.0,
    RateUnit.ML_PER_HA: 0.001,
    RateUnit.FLOZ_PER_1000_FT2: LITRES_PER_FLUID_OUNCE / HECTARES_PER_1000_FT2,
    RateUnit.FLOZ_PER_ACRE: LITRES_PER_FLUID_OUNCE / HECTARES_PER_ACRE,
}
KILOGRAMS_PER_HA_BY_RATE_UNIT = {
    RateUnit.KG_PER_HA: 1.0,
    RateUnit.G_PER_HA: 0.001,
    RateUnit.G_PER_M2: 10.0,
    RateUnit.OZ_PER_1000_FT2: KILOGRAMS_PER_OUNCE / HECTARES_PER_1000_FT2,
    RateUnit.OZ_PER_ACRE: KILOGRAMS_PER_OUNCE / HECTARES_PER_ACRE,
    RateUnit.LB_PER_1000_FT2: KILOGRAMS_PER_POUND / HECTARES_PER_1000_FT2,
    RateUnit.LB_PER_ACRE: KILOGRAMS_PER_POUND / HECTARES_PER_ACRE,
}
FACTOR_BY_RATE_UNIT = LITRES_PER_HA_BY_RATE_UNIT | KILOGRAMS_PER_HA_BY_RATE_UNIT


def get_product_unit(rate_unit: RateUnit) -> ProductUnit:
    """Return L for a volume rate and kg for a mass rate. Neither converts to the other."""
    return ProductUnit.LITRE if rate_unit in LITRES_PER_HA_BY_RATE_UNIT else ProductUnit.KILOGRAM


def convert_to_rate_per_ha(rate: float, rate_unit: RateUnit) -> float:
    """Return rate in get_product_unit(rate_unit) per hectare."""
    return rate * FACTOR_BY_RATE_UNIT[rate_unit]
