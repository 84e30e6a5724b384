"""The invitation and reset mails, in the recipient's language."""

from dataclasses import dataclass

from dewline.auth.link_page import build_link_url
from dewline.mail.sender import MailMessage
from dewline.users.models import Language, User


@dataclass(frozen=True)
class MailTemplate:
    subject: str
    paragraphs: tuple[str, ...]


INVITATION_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        subject="Join {course_name} on Dewline",
        paragraphs=(
            "Hello {user_name},",
            "{course_name} has invited you to Dewline, the app for the day's work on the course.",
            "Install Dewline, then open this link on your phone to choose a password:\n{link_url}",
            'Or tap "Enter your invitation code" in the app and type:\n{token}',
            "The code works once and expires in 7 days.",
        ),
    ),
    Language.SPANISH: MailTemplate(
        subject="Únete a {course_name} en Dewline",
        paragraphs=(
            "Hola, {user_name}:",
            "{course_name} te invita a Dewline, la app para el trabajo diario en el campo.",
            "Instala Dewline y abre este enlace en tu teléfono para elegir una contraseña:\n"
            "{link_url}",
            'O toca "Introduce tu código de invitación" en la app y escribe:\n{token}',
            "El código sirve una sola vez y caduca en 7 días.",
        ),
    ),
}
RESET_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        subject="Reset your Dewline password",
        paragraphs=(
            "Hello {user_name},",
            "Open this link on your phone to choose a new password:\n{link_url}",
            "Or type this code in the app:\n{token}",
            "The code works once and expires in 1 hour.",
            "If you didn't ask for it, ignore this email. Your password stays the same.",
        ),
    ),
    Language.SPANISH: MailTemplate(
        subject="Restablece tu contraseña de Dewline",
        paragraphs=(
            "Hola, {user_name}:",
            "Abre este enlace en tu teléfono para elegir una contraseña nueva:\n{link_url}",
            "O escribe este código en la app:\n{token}",
            "El código sirve una sola vez y caduca en 1 hora.",
            "Si no lo pediste, ignora este correo. Tu contraseña no cambia.",
        ),
    ),
}


def render_template(
    template: MailTemplate, *, user: User, token: str, public_url: str
) -> MailMessage:
    values = {
        "user_name": user.name,
        "course_name": user.course.name,
        "token": token,
        "link_url": build_link_url(public_url=public_url, token=token, language=user.language),
    }
    return MailMessage(
        recipient=user.email,
        subject=template.subject.format_map(values),
        body="\n\n".join(template.paragraphs).format_map(values),
    )


def build_invitation_message(*, user: User, token: str, public_url: str) -> MailMessage:
    template = INVITATION_TEMPLATES[user.language]
    return render_template(template, user=user, token=token, public_url=public_url)


def build_reset_message(*, user: User, token: str, public_url: str) -> MailMessage:
    template = RESET_TEMPLATES[user.language]
    return render_template(template, user=user, token=token, public_url=public_url)
