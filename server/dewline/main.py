"""The production entry point: `uvicorn dewline.main:app`."""

import httpx2

from dewline.app import create_app
from dewline.mail.smtp import SmtpMailSender
from dewline.notifications.push_sender import PostgresPushSender
from dewline.notifications.streams import StreamRegistry
from dewline.settings import ProductionSettings
from dewline.weather.open_meteo import OpenMeteoProvider

settings = ProductionSettings()

app = create_app(
    settings,
    mail_sender=SmtpMailSender(settings),
    push_sender=PostgresPushSender(),
    streams=StreamRegistry(),
    weather_provider=OpenMeteoProvider(
        httpx2.AsyncClient(), url=settings.weather_api_url, api_key=settings.weather_api_key
    ),
)
