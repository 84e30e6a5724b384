"""Builds the application with stand-ins for its adapters."""

from dataclasses import dataclass, field

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_mail import FakeMailSender
from dev.fake_push import FakePushSender
from dev.fake_weather import FakeWeatherProvider
from dewline.app import create_app
from dewline.settings import Settings


@dataclass
class FakeAdapters:
    mail_sender: FakeMailSender = field(default_factory=FakeMailSender)
    push_sender: FakePushSender = field(default_factory=FakePushSender)
    weather_provider: FakeWeatherProvider = field(default_factory=FakeWeatherProvider)


def create_dev_app(settings: Settings, fakes: FakeAdapters, *, run_jobs: bool = True) -> FastAPI:
    app = create_app(
        settings,
        mail_sender=fakes.mail_sender,
        push_sender=fakes.push_sender,
        streams=fakes.push_sender.streams,
        weather_provider=fakes.weather_provider,
        run_jobs=run_jobs,
    )
    app.state.fakes = fakes
    # The browser preview has another origin. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
