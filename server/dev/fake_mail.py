from dewline.mail.sender import MailMessage


class FakeMailSender:
    """Prints each message and keeps it in sent_messages."""

    def __init__(self) -> None:
        self.sent_messages: list[MailMessage] = []

    async def send(self, message: MailMessage) -> None:
        self.sent_messages.append(message)
        print(f"Mail to {message.recipient}: {message.subject}\n{message.body}", flush=True)
