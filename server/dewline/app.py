"""Builds the application from its settings and adapters."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dewline.api import ROUTERS
from dewline.body_limits import BodyLimitMiddleware
from dewline.database import create_database_engine, create_session_factory
from dewline.drafting.language_model import LanguageModel
from dewline.errors import ErrorResponse, add_error_handlers
from dewline.jobs import list_jobs
from dewline.mail.sender import MailSender
from dewline.notifications.dispatcher import DISPATCH_EVENT_KEY, run_dispatcher
from dewline.push.broadcast import listen_for_signals
from dewline.push.sender import PushSender
from dewline.push.streams import StreamRegistry
from dewline.scheduler import run_scheduler
from dewline.settings import Settings
from dewline.weather.provider import WeatherProvider


def create_app(
    settings: Settings,
    *,
    mail_sender: MailSender,
    push_sender: PushSender,
    streams: StreamRegistry,
    weather_provider: WeatherProvider,
    language_model: LanguageModel | None = None,
    run_jobs: bool = True,
) -> FastAPI:
    """Return the application. With run_jobs false, it starts no periodic job."""
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        dispatch_event = asyncio.Event()
        session_factory.configure(info={DISPATCH_EVENT_KEY: dispatch_event})
        tasks = [
            asyncio.create_task(run_dispatcher(session_factory, push_sender, dispatch_event)),
            asyncio.create_task(listen_for_signals(settings.database_url, streams)),
        ]
        jobs = list_jobs(
            session_factory, settings, push_sender=push_sender, weather_provider=weather_provider
        )
        async with run_scheduler(session_factory, jobs if run_jobs else []):
            yield
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await engine.dispose()

    app = FastAPI(
        title="Dewline",
        version="1.0.0",
        lifespan=run_background_tasks,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.state.mail_sender = mail_sender
    app.state.streams = streams
    app.state.language_model = language_model
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
