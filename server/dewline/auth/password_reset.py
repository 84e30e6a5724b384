from sqlalchemy import select

from dewline.auth.mail_messages import build_reset_message
from dewline.auth.one_time_tokens import RESET_LIFETIME, create_one_time_token
from dewline.database import SessionFactory
from dewline.mail.sender import MailSender, send_or_log_failure
from dewline.users.models import User


async def send_reset_token(
    session_factory: SessionFactory, mail_sender: MailSender, *, email: str, public_url: str
) -> None:
    """Mail a reset token if email belongs to an active user.

    This runs after the response, so the response time does not reveal whether email exists.
    """
    async with session_factory.begin() as session:
        user = await session.scalar(select(User).where(User.email == email, User.active))
        if user is None:
            return
        token = create_one_time_token(session, user=user, lifetime=RESET_LIFETIME)
    message = build_reset_message(user=user, token=token, public_url=public_url)
    await send_or_log_failure(mail_sender, message)
