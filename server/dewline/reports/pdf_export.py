"""Generates a PDF in a worker process, so that the API stays responsive meanwhile."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from anyio import CapacityLimiter, to_process
from reportlab.lib.pagesizes import A4, LETTER, landscape

from dewline.areas.models import Area
from dewline.clock import get_current_time
from dewline.courses.models import UnitSystem
from dewline.database import create_database_engine, create_session_factory
from dewline.media.models import Media
from dewline.media.storage import get_media_paths
from dewline.reports.catalog import DEFINITIONS
from dewline.reports.definition import ReportContext, stream_batches
from dewline.reports.formatting import ReportFormatter, join_texts
from dewline.reports.pdf.pages import Letterhead, PageWriter
from dewline.reports.pdf.table_writer import TableWriter
from dewline.reports.pdf.tables import Column, Table
from dewline.reports.schemas import ReportFilter
from dewline.scoping import get_course_record
from dewline.settings import Settings
from dewline.users.models import User

# Each worker can take a core and a few hundred megabytes. Further requests wait.
WORKER_LIMITER = CapacityLimiter(2)


async def describe_filter(context: ReportContext) -> str:
    session, course_id, query = context.session, context.author.course_id, context.report_filter
    dates = dict.fromkeys([query.from_date, query.to_date])
    texts = [" – ".join(map(context.formatter.format_date, dates))]
    if query.user_id:
        user = await get_course_record(session, User, course_id=course_id, record_id=query.user_id)
        texts.append(user.name)
    if query.area_id:
        area = await get_course_record(session, Area, course_id=course_id, record_id=query.area_id)
        texts.append(area.name)
    return join_texts(*texts)


async def build_letterhead(context: ReportContext) -> Letterhead:
    author, course, formatter = context.author, context.author.course, context.formatter
    logo = await context.session.get(Media, UUID(course.logo_key)) if course.logo_key else None
    return Letterhead(
        title=formatter.get_text(f"report.{context.report_filter.type}"),
        period=await describe_filter(context),
        course_name=course.name,
        address=course.address,
        brand_color=course.brand_color,
        logo_path=get_media_paths(context.media_directory, logo).image if logo else None,
        author_name=author.name,
        footer=formatter.get_text(
            "generated",
            time=formatter.format_instant(get_current_time()),
            author=author.name,
            timezone=course.timezone.replace("_", " "),
        ),
    )


async def load_tables(context: ReportContext) -> list[Table]:
    definition = DEFINITIONS[context.report_filter.type]
    statement = definition.select_rows(context.author, context.report_filter)
    rows = (row async for batch in stream_batches(context.session, statement) for row in batch)
    tables = await definition.build_tables(context, rows)
    empty_table = Table(context.formatter.get_text("noRecords"), [Column((), 1)], rows=[])
    return [table for table in tables if table.rows] or [empty_table]


async def render_pdf(context: ReportContext) -> bytes:
    page_size = LETTER if context.author.course.units == UnitSystem.US else A4
    if DEFINITIONS[context.report_filter.type].is_landscape:
        page_size = landscape(page_size)
    pages = PageWriter(await build_letterhead(context), page_size)
    for table in await load_tables(context):
        header_row = [
            tuple(map(context.formatter.get_text, column.header_keys)) for column in table.columns
        ]
        TableWriter(pages, table, header_row).draw_table()
    return pages.finish_document()


@asynccontextmanager
async def open_report_context(
    settings: Settings, author_id: UUID, report_filter: ReportFilter
) -> AsyncIterator[ReportContext]:
    engine = create_database_engine(settings.database_url)
    # One snapshot, so that the totals agree with the rows.
    snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
    try:
        async with create_session_factory(snapshot_engine)() as session:
            author = await session.get_one(User, author_id)
            formatter = ReportFormatter(author)
            yield ReportContext(session, author, report_filter, formatter, settings.media_directory)
    finally:
        await engine.dispose()


def run_pdf_worker(settings: Settings, author_id: UUID, report_filter: ReportFilter) -> bytes:
    async def load_and_render() -> bytes:
        async with open_report_context(settings, author_id, report_filter) as context:
            return await render_pdf(context)

    return asyncio.run(load_and_render())


async def generate_pdf(
    settings: Settings, *, author_id: UUID, report_filter: ReportFilter
) -> bytes:
    return await to_process.run_sync(
        run_pdf_worker, settings, author_id, report_filter, limiter=WORKER_LIMITER
    )
