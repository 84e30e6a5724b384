"""The columns of a machines file."""

from dewline.machines.models import MachineCategory
from dewline.machines.schemas import MachineCreate
from dewline.spreadsheets.columns import NumberColumn, TextColumn
from dewline.spreadsheets.tables import Table, read_table
from dewline.spreadsheets.text import Choices
from dewline.spreadsheets.validation import ValidRow, validate_rows
from dewline.users.models import Language

CATEGORIES = Choices(
    {
        MachineCategory.GREENS_MOWER: ("Greens mower", "Segadora de greens", "Green mower"),
        MachineCategory.TEE_MOWER: ("Tee mower", "Segadora de tees", "Tees mower"),
        MachineCategory.FAIRWAY_MOWER: ("Fairway mower", "Segadora de calles"),
        MachineCategory.ROUGH_MOWER: ("Rough mower", "Segadora de rough"),
        MachineCategory.ROLLER: ("Roller", "Rodillo", "Greens roller", "Rulo"),
        MachineCategory.BUNKER_RAKE: ("Bunker rake", "Rastrillo de búnkeres"),
        MachineCategory.SPRAYER: ("Sprayer", "Pulverizador"),
        MachineCategory.SPREADER: ("Spreader", "Abonadora", "Topdresser", "Esparcidora"),
        MachineCategory.AERATOR: ("Aerator", "Aireadora"),
        MachineCategory.BLOWER: ("Blower", "Sopladora"),
        MachineCategory.UTILITY_VEHICLE: ("Utility vehicle", "Vehículo de trabajo", "Cart"),
        MachineCategory.TRACTOR: ("Tractor", "Tractor"),
        MachineCategory.OTHER: ("Other", "Otra", "Otro"),
    }
)
BOOLEANS = Choices(
    {True: ("Yes", "Sí", "Y", "X", "1", "Verdadero"), False: ("No", "No", "N", "0", "Falso")}
)

MACHINE_COLUMNS = (
    TextColumn(
        "name",
        ("Name", "Nombre", "Machine", "Machine name", "Equipment", "Máquina", "Equipo"),
        ("Triplex 1", "Tripleta 1"),
        required=True,
    ),
    TextColumn(
        "category",
        ("Category", "Categoría", "Type", "Tipo"),
        ("Greens mower", "Segadora de greens"),
        parse_cell=CATEGORIES.parse_cell,
        choices=CATEGORIES.labels,
    ),
    NumberColumn(
        "hourMeter",
        ("Hour meter", "Horómetro", "Hours", "Meter", "Engine hours", "Horas"),
        ("1204.6", "1204,6"),
    ),
    NumberColumn(
        "serviceIntervalHours",
        ("Service interval (h)", "Intervalo de revisión (h)"),
        ("200", "200"),
    ),
    NumberColumn(
        "lastServiceMeter",
        ("Meter at last service", "Horómetro en la última revisión"),
        ("1100", "1100"),
    ),
    TextColumn(
        "outOfService",
        ("Out of service", "Fuera de servicio"),
        ("No", "No"),
        parse_cell=BOOLEANS.parse_cell,
        choices=BOOLEANS.labels,
    ),
)


def read_machine_rows(
    data: bytes, language: Language
) -> tuple[Table, list[ValidRow[MachineCreate]]]:
    table = read_table(data, MACHINE_COLUMNS, language)
    return table, validate_rows(
        table, MACHINE_COLUMNS, build_body=MachineCreate.model_validate, key_field="name"
    )
