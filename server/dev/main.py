"""The development entry point: `python -m dev.main`."""

import asyncio
from hashlib import sha256
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from dev.app import FakeAdapters, create_dev_app
from dev.controls.router import router as controls_router
from dev.databases import (
    SERVER_DIRECTORY,
    create_database,
    drop_database,
    get_database_url,
    migrate_database,
)
from dev.demo.seed import seed_demo_course
from dewline.settings import Settings


def run_dev_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    course_file: Annotated[
        Path | None, typer.Option(envvar="COURSE_FILE", exists=True, dir_okay=False)
    ] = None,
    e2e: Annotated[bool, typer.Option(help="Start from a new database and serve /dev.")] = False,
) -> None:
    """Create, migrate and seed the database, then serve the API with stand-in adapters."""
    suffix = ""
    if e2e:
        suffix = "_e2e"
    elif course_file:
        # Each course file has its own database, so switching files discards nothing.
        suffix = f"_{sha256(course_file.read_bytes()).hexdigest()[:8]}"
    settings = Settings(
        database_url=get_database_url(suffix),
        media_directory=SERVER_DIRECTORY / ".media",
        public_url=f"http://localhost:{port}",
    )
    if e2e:
        drop_database(settings.database_url)
    create_database(settings.database_url)
    migrate_database(settings.database_url)
    asyncio.run(seed_demo_course(settings, course_file=course_file, is_snapshot=e2e))

    fakes = FakeAdapters()
    app = create_dev_app(settings, fakes)
    if e2e:
        app.include_router(controls_router)
        # The same API and database, as a server with DOLLAR_SPOT_COEFFICIENTS=transposed.
        transposed_settings = settings.model_copy(update={"dollar_spot_coefficients": "transposed"})
        app.mount("/transposed", create_dev_app(transposed_settings, fakes, run_jobs=False))
    # Event streams never end by themselves, so shutdown must not wait for them.
    uvicorn.run(app, host=host, port=port, access_log=False, timeout_graceful_shutdown=1)


if __name__ == "__main__":
    typer.run(run_dev_server)
