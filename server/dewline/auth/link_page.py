"""The web page that a mail links to, because mail clients do not open a dewline:// link."""

from pathlib import Path
from string import Template

from dewline.users.models import Language

LINK_PAGE_PATH = "/auth/link"
PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))
PAGE_TEXTS = {
    Language.ENGLISH: {
        "title": "Choose your password",
        "instructions": "Continue on the phone where Dewline is installed.",
        "button_label": "Open Dewline",
        "token_label": "Or type this code in the app",
    },
    Language.SPANISH: {
        "title": "Elige tu contraseña",
        "instructions": "Continúa en el teléfono donde está instalado Dewline.",
        "button_label": "Abrir Dewline",
        "token_label": "O escribe este código en la app",
    },
}


def build_link_url(*, public_url: str, token: str, language: Language) -> str:
    """token is in the fragment, which a browser never sends, so it reaches no access log."""
    return f"{public_url.rstrip('/')}{LINK_PAGE_PATH}?language={language}#token={token}"


def render_link_page(language: Language) -> str:
    return PAGE_TEMPLATE.substitute(PAGE_TEXTS[language], language=language)
