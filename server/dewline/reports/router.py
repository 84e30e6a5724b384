from typing import Annotated

from fastapi import Query, Request, Response
from fastapi.responses import StreamingResponse

from dewline.auth.dependencies import CurrentManager
from dewline.auth.routing import create_router
from dewline.clock import validate_date_range
from dewline.database import DatabaseSession
from dewline.reports import readiness
from dewline.reports.catalog import DEFINITIONS
from dewline.reports.csv_export import stream_csv
from dewline.reports.pdf_export import generate_pdf
from dewline.reports.schemas import ReportFilter, ReportFormat, ReportQuery, ReportReadiness
from dewline.settings import AppSettings

router = create_router("reports")


@router.get("/reports/readiness")
async def check_report_readiness(
    session: DatabaseSession, manager: CurrentManager, query: Annotated[ReportFilter, Query()]
) -> ReportReadiness:
    validate_date_range(query.from_date, query.to_date)
    return await readiness.check_readiness(session, user=manager, report_filter=query)


@router.get(
    "/reports",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}, "text/csv": {}}}},
)
async def export_report(
    request: Request,
    session: DatabaseSession,
    manager: CurrentManager,
    settings: AppSettings,
    query: Annotated[ReportQuery, Query()],
) -> Response:
    validate_date_range(query.from_date, query.to_date)
    file_name = f"{query.type}-{query.from_date}-{query.to_date}.{query.format}"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    if query.format == ReportFormat.CSV:
        chunks = stream_csv(
            request.app.state.session_factory,
            DEFINITIONS[query.type],
            author=manager,
            report_filter=query,
        )
        return StreamingResponse(chunks, media_type="text/csv", headers=headers)

    await readiness.validate_pdf_size(session, user=manager, report_filter=query)
    # The worker has a connection of its own, so this one returns to the pool.
    await session.close()
    content = await generate_pdf(settings, author_id=manager.id, report_filter=query)
    return Response(content, media_type="application/pdf", headers=headers)
