"""Imports every row of a file or none. A row whose record is already on the course is skipped."""

from asyncio import to_thread

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.accounts.invitations import Invitation, invite_user
from dewline.accounts.validation import find_taken_emails
from dewline.courses.service import lock_course
from dewline.machines.models import Machine
from dewline.machines.service import build_machine
from dewline.products.models import Product
from dewline.products.service import build_product
from dewline.spreadsheets.errors import CellErrorCode, InvalidRowsError
from dewline.spreadsheets.machine_rows import read_machine_rows
from dewline.spreadsheets.product_rows import read_product_rows
from dewline.spreadsheets.schemas import (
    MachinePreview,
    ProductPreview,
    RecordPreview,
    RowPreview,
    SpreadsheetImport,
    UserPreview,
)
from dewline.spreadsheets.tables import Table
from dewline.spreadsheets.text import format_cell
from dewline.spreadsheets.user_rows import read_user_rows
from dewline.spreadsheets.validation import BodyT, ValidRow
from dewline.users.models import User

MAX_LISTED_ITEMS = 100


def summarize_import(
    table: Table,
    rows: list[ValidRow[BodyT]],
    *,
    existing_keys: set[str],
    preview_schema: type[RecordPreview],
) -> SpreadsheetImport:
    existing_count = sum(item.key in existing_keys for item in rows)
    return SpreadsheetImport(
        sheet_name=table.sheet_name,
        new_count=len(rows) - existing_count,
        existing_count=existing_count,
        error_count=len(table.errors),
        ignored_columns=table.ignored_columns,
        rows=[
            RowPreview(
                row_number=item.row.number,
                exists=item.key in existing_keys,
                record=preview_schema.model_validate(item.body),
            )
            for item in rows[:MAX_LISTED_ITEMS]
        ],
        errors=sorted(table.errors, key=lambda error: error.row_number)[:MAX_LISTED_ITEMS],
    )


def require_no_errors(summary: SpreadsheetImport) -> None:
    if not summary.errors:
        return
    descriptions = [
        f"row {error.row_number}, column {error.column!r}, value {error.value!r}: {error.code}"
        for error in summary.errors
    ]
    field_errors = {
        f"{error.row_number}.{error.column}": error.code.value for error in summary.errors
    }
    raise InvalidRowsError("; ".join(descriptions), field_errors=field_errors)


async def list_name_keys(
    session: AsyncSession, model: type[Machine | Product], *, admin: User
) -> set[str]:
    names = await session.scalars(select(model.name).where(model.course_id == admin.course_id))
    return {format_cell(name).lower() for name in names}


async def import_machines(
    session: AsyncSession, *, admin: User, data: bytes, dry_run: bool
) -> SpreadsheetImport:
    table, rows = await to_thread(read_machine_rows, data, admin.language)
    await lock_course(session, course_id=admin.course_id)
    names = await list_name_keys(session, Machine, admin=admin)
    summary = summarize_import(table, rows, existing_keys=names, preview_schema=MachinePreview)
    if not dry_run:
        require_no_errors(summary)
        bodies = [item.body for item in rows if item.key not in names]
        session.add_all(build_machine(course_id=admin.course_id, body=body) for body in bodies)
    return summary


async def import_products(
    session: AsyncSession, *, admin: User, data: bytes, dry_run: bool
) -> SpreadsheetImport:
    table, rows = await to_thread(read_product_rows, data, admin.language)
    await lock_course(session, course_id=admin.course_id)
    names = await list_name_keys(session, Product, admin=admin)
    summary = summarize_import(table, rows, existing_keys=names, preview_schema=ProductPreview)
    if not dry_run:
        require_no_errors(summary)
        bodies = [item.body for item in rows if item.key not in names]
        session.add_all(build_product(course_id=admin.course_id, body=body) for body in bodies)
    return summary


async def import_users(
    session: AsyncSession, *, admin: User, data: bytes, dry_run: bool
) -> tuple[SpreadsheetImport, list[Invitation]]:
    """Return the summary, and the invitations for the caller to mail after the commit."""
    table, rows = await to_thread(read_user_rows, data, admin.language)
    await lock_course(session, course_id=admin.course_id)
    emails = set(await session.scalars(select(User.email).where(User.course_id == admin.course_id)))
    new_emails = {item.key for item in rows} - emails
    other_course_emails = await find_taken_emails(session, emails=new_emails)
    for item in rows:
        if item.key in other_course_emails:
            table.add_error(item.row, "email", CellErrorCode.EMAIL_TAKEN)
    rows = [item for item in rows if item.key not in other_course_emails]

    summary = summarize_import(table, rows, existing_keys=emails, preview_schema=UserPreview)
    if dry_run:
        return summary, []
    require_no_errors(summary)
    bodies = [item.body for item in rows if item.key not in emails]
    return summary, [invite_user(session, course=admin.course, body=body) for body in bodies]
