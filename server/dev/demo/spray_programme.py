"""A season's applications. Rates are per hectare, in each demo product's unit."""

from dataclasses import dataclass

from dev.accounts import DEV_ACCOUNTS
from dewline.users.models import Role

CREW_NAME = DEV_ACCOUNTS[Role.CREW].name


@dataclass(frozen=True)
class DemoTank:
    area_name: str
    product_names: tuple[str, ...]
    operator_name: str
    days_ago: tuple[int, ...] = ()
    duration_minutes: int = 75
    water_l_per_ha: float = 800


RATE_AND_TARGET_BY_PRODUCT = {
    "Azora SC": (3, "Brown patch"),
    "Bastion 720": (8, "Dollar spot"),
    "Corvane EC": (3.2, "Dollar spot"),
    "Emberly WG": (0.5, "Dollar spot"),
    "Flintlock SC": (1.5, "Anthracnose"),
    "Gatepost 65 WG": (1.1, "Crabgrass"),
    "Trefoil Three": (3.5, "Clover"),
    "Rookery SC": (0.6, "White grubs"),
    "Evenkeel ME": (0.4, "Growth regulation"),
    "Foliar 18-3-6": (20, "Nutrition"),
    "Greens grade 14-2-14": (175, "Nutrition"),
    "Soluble iron": (4, "Nutrition"),
    "Wellspring 90": (12, "Dry patch"),
}

GREENS_FEED = ("Evenkeel ME", "Foliar 18-3-6", "Soluble iron")

PROGRAMME = [
    DemoTank("All greens", GREENS_FEED, CREW_NAME, (9, 22, 36, 51, 67)),
    DemoTank("All greens", ("Corvane EC", "Bastion 720"), CREW_NAME, (16, 100)),
    DemoTank("All greens", ("Emberly WG",), "Priya Nair", (37, 121)),
    DemoTank("All greens", ("Azora SC", "Bastion 720"), CREW_NAME, (58, 142)),
    DemoTank("All greens", ("Flintlock SC",), "Priya Nair", (79, 163)),
    DemoTank("All greens", ("Wellspring 90",), "Tom Olsen", (27, 55, 83, 111)),
    DemoTank("All greens", ("Greens grade 14-2-14",), "Tom Olsen", (74, 150), 150, 0),
    DemoTank("All tees", ("Corvane EC", "Foliar 18-3-6"), "Priya Nair", (12, 68)),
    DemoTank("All tees", ("Emberly WG", "Foliar 18-3-6"), "Priya Nair", (40,)),
    DemoTank("All fairways", ("Evenkeel ME", "Soluble iron"), "Tom Olsen", (5, 19, 33), 210, 400),
    DemoTank("All fairways", ("Flintlock SC",), "Priya Nair", (24,), 210, 400),
    DemoTank("All fairways", ("Rookery SC",), "Priya Nair", (46,), 210, 400),
    DemoTank("All fairways", ("Gatepost 65 WG",), "Tom Olsen", (88,), 210, 400),
]

AMENDED_TANK = DemoTank("All tees", ("Wellspring 90",), CREW_NAME, (6,))
UNCERTIFIED_TANK = DemoTank("Rough 12", ("Trefoil Three",), "Ben Carter", (4,), 40, 400)
RESTRICTING_TANK = DemoTank("Fairway 7", ("Trefoil Three",), CREW_NAME, (), 30, 400)
