"""The production entry point: `uvicorn dewline.main:app`."""

from dewline.app import create_app
from dewline.mail.smtp import SmtpMailSender
from dewline.notifications.push_sender import PostgresPushSender
from dewline.notifications.streams import StreamRegistry
from dewline.settings import ProductionSettings

settings = ProductionSettings()

app = create_app(
    settings,
    mail_sender=SmtpMailSender(settings),
    push_sender=PostgresPushSender(),
    streams=StreamRegistry(),
)
