"""Brand names, manufacturers, registration numbers and rates are invented: not label data."""

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course
from dewline.products.models import Product, ProductCategory
from dewline.products.rate_units import ProductUnit

MANUFACTURER_BY_COMPANY_NUMBER = {
    "99001": "Northfield Turf",
    "99002": "Larkspur Crop Science",
    "99003": "Tern Agronomics",
    "": "Millbrook Nutrients",
}

# Name, registration number, active ingredient, resistance groups, maximum per hectare, unit and
# re-entry hours.
PRODUCTS_BY_CATEGORY = {
    ProductCategory.FUNGICIDE: [
        ("Azora SC", "99001-101", "Azoxystrobin", "11", 6.0, "L", 4),
        ("Bastion 720", "99002-214", "Chlorothalonil", "M05", 10.0, "L", 12),
        ("Corvane EC", "99001-118", "Propiconazole", "3", 6.4, "L", 12),
        ("Emberly WG", "99003-307", "Boscalid", "7", 0.55, "kg", 12),
        ("Fenmark Duo", "99001-140", "Azoxystrobin, difenoconazole", "11 3", 2.3, "L", 12),
        ("Flintlock SC", "99002-236", "Fluazinam", "29", 1.6, "L", 12),
    ],
    ProductCategory.HERBICIDE: [
        ("Gatepost 65 WG", "99002-402", "Prodiamine", "3", 1.7, "kg", 12),
        ("Trefoil Three", "99003-415", "2,4-D, mecoprop-P, dicamba", "4", 4.7, "L", 24),
    ],
    ProductCategory.INSECTICIDE: [
        ("Rookery SC", "99001-520", "Chlorantraniliprole", "28", 1.2, "L", 4),
        ("Starling EC", "99003-533", "Bifenthrin", "3A", 3.2, "L", 12),
    ],
    ProductCategory.GROWTH_REGULATOR: [
        ("Evenkeel ME", "99001-610", "Trinexapac-ethyl", "", 0.8, "L", 0),
    ],
    ProductCategory.FERTILISER: [
        ("Foliar 18-3-6", "", "Urea, potassium nitrate", "", 40.0, "L", 0),
        ("Greens grade 14-2-14", "", "Methylene urea, potassium sulphate", "", 250.0, "kg", 0),
        ("Soluble iron", "", "Ferrous sulphate", "", 12.0, "kg", 0),
    ],
    ProductCategory.WETTING_AGENT: [
        ("Wellspring 90", "", "Alkoxylated block copolymers", "", 19.0, "L", 0),
    ],
}

# Kreuser and Soldat's interval for trinexapac-ethyl on bentgrass greens.
REGULATOR_BASE_C = 0
REGULATOR_TARGET_DEGREE_DAYS = 200


async def seed_products(session: AsyncSession, *, course: Course) -> None:
    for category, rows in PRODUCTS_BY_CATEGORY.items():
        for name, reg_number, ingredient, groups, max_rate_per_ha, unit, re_entry_hours in rows:
            product = Product(
                course_id=course.id,
                name=name,
                category=category,
                manufacturer=MANUFACTURER_BY_COMPANY_NUMBER[reg_number.partition("-")[0]],
                reg_number=reg_number,
                active_ingredient=ingredient,
                resistance_groups=groups.split(),
                unit=ProductUnit(unit),
                max_rate_per_ha=max_rate_per_ha,
                re_entry_hours=re_entry_hours,
            )
            if category == ProductCategory.GROWTH_REGULATOR:
                product.regulator_base_c = REGULATOR_BASE_C
                product.regulator_target_degree_days = REGULATOR_TARGET_DEGREE_DAYS
            session.add(product)
    await session.flush()
