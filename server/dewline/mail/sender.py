import logging
from dataclasses import dataclass
from typing import Annotated, Protocol

from fastapi import Depends, Request

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    async def send(self, message: MailMessage) -> None:
        """Hand message to the mail server. Raises OSError on failure."""


async def send_or_log_failure(mail_sender: MailSender, message: MailMessage) -> None:
    """Send message from a background task, which has no response to report a failure in."""
    try:
        await mail_sender.send(message)
    except OSError as error:
        logger.error("mail to %s was not sent: %s", message.recipient, error)


async def get_mail_sender(request: Request) -> MailSender:
    mail_sender: MailSender = request.app.state.mail_sender
    return mail_sender


AppMailSender = Annotated[MailSender, Depends(get_mail_sender)]
