from asyncio import to_thread
from typing import Annotated

from fastapi import BackgroundTasks, Query, Response, UploadFile

from dewline.accounts.invitations import send_invitations
from dewline.auth.dependencies import CurrentAdmin
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.mail.sender import AppMailSender
from dewline.settings import AppSettings
from dewline.spreadsheets import service
from dewline.spreadsheets.schemas import SpreadsheetImport, SpreadsheetKind
from dewline.spreadsheets.templates import build_template
from dewline.uploads import read_import_file

DryRun = Annotated[bool, Query(alias="dryRun")]

router = create_router("spreadsheets")


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@router.post("/users/import")
async def import_users(
    background_tasks: BackgroundTasks,
    session: DatabaseSession,
    mail_sender: AppMailSender,
    settings: AppSettings,
    admin: CurrentAdmin,
    file: UploadFile,
    dry_run: DryRun = False,
) -> SpreadsheetImport:
    data = await read_import_file(file)
    summary, invitations = await service.import_users(
        session, admin=admin, data=data, dry_run=dry_run
    )
    background_tasks.add_task(
        send_invitations, mail_sender, invitations=invitations, public_url=settings.public_url
    )
    return summary


@router.post("/machines/import")
async def import_machines(
    session: DatabaseSession, admin: CurrentAdmin, file: UploadFile, dry_run: DryRun = False
) -> SpreadsheetImport:
    data = await read_import_file(file)
    return await service.import_machines(session, admin=admin, data=data, dry_run=dry_run)


@router.post("/products/import")
async def import_products(
    session: DatabaseSession, admin: CurrentAdmin, file: UploadFile, dry_run: DryRun = False
) -> SpreadsheetImport:
    data = await read_import_file(file)
    return await service.import_products(session, admin=admin, data=data, dry_run=dry_run)


@router.get("/import-templates/{kind}", response_class=WorkbookResponse)
async def get_import_template(admin: CurrentAdmin, kind: SpreadsheetKind) -> WorkbookResponse:
    content = await to_thread(build_template, kind, admin.language)
    headers = {"Content-Disposition": f'attachment; filename="dewline-{kind}.xlsx"'}
    return WorkbookResponse(content, headers=headers)
