from dataclasses import dataclass
from typing import Annotated, Protocol

from fastapi import Depends, Request


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    async def send(self, message: MailMessage) -> None: ...


async def get_mail_sender(request: Request) -> MailSender:
    mail_sender: MailSender = request.app.state.mail_sender
    return mail_sender


AppMailSender = Annotated[MailSender, Depends(get_mail_sender)]
