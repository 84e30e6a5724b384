"""Lets end-to-end tests read the mail that the fake sender kept."""

from fastapi import APIRouter, Request

from dev.fake_mail import FakeMailSender

router = APIRouter()


@router.get("/mail")
async def list_mail_bodies(request: Request, recipient: str) -> list[str]:
    mail_sender: FakeMailSender = request.app.state.mail_sender
    return [message.body for message in mail_sender.sent_messages if message.recipient == recipient]
