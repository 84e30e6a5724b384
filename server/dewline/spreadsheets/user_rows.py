"""The columns of a people file."""

from dewline.accounts.validation import validate_shift
from dewline.errors import InvalidTimeRangeError
from dewline.spreadsheets.columns import DateColumn, TextColumn
from dewline.spreadsheets.dates import parse_time, parse_weekdays
from dewline.spreadsheets.errors import CellErrorCode
from dewline.spreadsheets.tables import Table, read_table
from dewline.spreadsheets.text import Choices
from dewline.spreadsheets.validation import ValidRow, validate_rows
from dewline.users.models import Language, Role
from dewline.users.schemas import UserCreate

ROLES = Choices(
    {
        Role.CREW: ("Crew", "Equipo", "Crew member", "Greenkeeper", "Operario", "Cuadrilla"),
        Role.MANAGER: ("Manager", "Encargado", "Encargada", "Responsable", "Gerente"),
        Role.ADMIN: ("Administrator", "Administrador", "Administradora"),
    }
)
LANGUAGES = Choices(
    {Language.ENGLISH: ("English", "Inglés"), Language.SPANISH: ("Spanish", "Español")}
)

USER_COLUMNS = (
    TextColumn(
        "name",
        ("Name", "Nombre", "Full name", "Employee", "Employee name", "Nombre completo", "Empleado"),
        ("Dana Lee", "Ana Ruiz"),
        required=True,
    ),
    TextColumn(
        "email",
        ("Email", "Correo electrónico", "Email address", "Correo"),
        ("dana@example.com", "ana@example.com"),
        required=True,
    ),
    TextColumn(
        "role",
        ("Role", "Rol"),
        ("Crew", "Equipo"),
        parse_cell=ROLES.parse_cell,
        choices=ROLES.labels,
    ),
    TextColumn(
        "language",
        ("Language", "Idioma"),
        ("English", "Español"),
        parse_cell=LANGUAGES.parse_cell,
        choices=LANGUAGES.labels,
    ),
    TextColumn(
        "sprayCertNo",
        (
            "Certificate number",
            "Número de carné",
            "Número de certificado",
            "Spray certificate number",
            "Spray certificate",
            "Certificate",
            "Cert no",
        ),
        ("C3-123456", "C3-123456"),
    ),
    DateColumn(
        "sprayCertExpiry",
        (
            "Certificate expiry",
            "Caducidad del carné",
            "Caducidad del certificado",
            "Spray certificate expiry",
            "Expiry",
        ),
        ("2030-05-31", "2030-05-31"),
    ),
    TextColumn(
        "workingDays",
        ("Working days", "Días de trabajo", "Work days"),
        ("Mon-Fri", "Lun-Vie"),
        parse_cell=parse_weekdays,
    ),
    TextColumn(
        "shiftStart",
        ("Shift start", "Inicio del turno", "Start time"),
        ("06:00", "06:00"),
        parse_cell=parse_time,
    ),
    TextColumn(
        "shiftEnd",
        ("Shift end", "Fin del turno", "End time"),
        ("14:00", "14:00"),
        parse_cell=parse_time,
    ),
)


def read_user_rows(data: bytes, language: Language) -> tuple[Table, list[ValidRow[UserCreate]]]:
    table = read_table(data, USER_COLUMNS, language)
    rows = validate_rows(
        table, USER_COLUMNS, build_body=UserCreate.model_validate, key_field="email"
    )
    valid_rows = []
    for item in rows:
        try:
            validate_shift(shift_start=item.body.shift_start, shift_end=item.body.shift_end)
        except InvalidTimeRangeError:
            field_name = "shiftEnd" if "shift_end" in item.body.model_fields_set else "shiftStart"
            table.add_error(item.row, field_name, CellErrorCode.INVALID_TIME_RANGE)
        else:
            valid_rows.append(item)
    return table, valid_rows
