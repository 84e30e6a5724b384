import smtplib
import ssl
from asyncio import to_thread
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from dewline.mail.sender import MailMessage
from dewline.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 20


class SmtpMailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings

    async def send(self, message: MailMessage) -> None:
        await to_thread(self.send_blocking, message)

    def send_blocking(self, message: MailMessage) -> None:
        settings = self.settings
        email = EmailMessage()
        email["From"] = settings.mail_from
        email["To"] = message.recipient
        # A subject can contain a course name, and a header cannot contain a line break.
        email["Subject"] = " ".join(message.subject.split())
        email["Date"] = formatdate()
        email["Message-ID"] = make_msgid(domain=settings.smtp_host)
        # Not every SMTP server accepts an 8-bit body.
        email.set_content(message.body, cte="quoted-printable")
        with self.open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(email)

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
