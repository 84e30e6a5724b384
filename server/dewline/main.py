"""The production entry point: `uvicorn dewline.main:app`."""

import gc

import httpx2

from dewline.app import create_app
from dewline.drafting.language_model import OpenAiCompatibleModel
from dewline.mail.smtp import SmtpMailSender
from dewline.push.sender import PostgresPushSender
from dewline.push.streams import StreamRegistry
from dewline.settings import read_production_settings
from dewline.weather.open_meteo import OpenMeteoProvider

# At the default of 700, collections traverse the short-lived objects of requests in progress.
GC_ALLOCATION_THRESHOLD = 50_000

settings = read_production_settings()

language_model = None
if settings.llm_api_url and settings.llm_model:
    language_model = OpenAiCompatibleModel(
        httpx2.AsyncClient(),
        url=settings.llm_api_url,
        api_key=settings.llm_api_key,
        model=settings.llm_model,
    )


app = create_app(
    settings,
    mail_sender=SmtpMailSender(settings),
    push_sender=PostgresPushSender(),
    streams=StreamRegistry(),
    weather_provider=OpenMeteoProvider(
        httpx2.AsyncClient(), url=settings.weather_api_url, api_key=settings.weather_api_key
    ),
    language_model=language_model,
)

# Modules, routes and schemas live as long as the process, so no collection needs to visit them.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
