"""The templates that every new course starts with."""

from pathlib import Path

from pydantic import TypeAdapter

from dewline.task_templates.schemas import TaskTemplateCreate
from dewline.users.models import Language


class StarterTemplate(TaskTemplateCreate):
    """name is stored in English, and translated for each reader."""

    starter_key: str
    spanish_name: str


STARTER_TEMPLATES = TypeAdapter(list[StarterTemplate]).validate_json(
    Path(__file__).with_name("starters.json").read_bytes()
)
SPANISH_NAMES = {starter.name: starter.spanish_name for starter in STARTER_TEMPLATES}


def translate_task_type(task_type: str, language: Language) -> str:
    """Return a starter name in language. Any other task_type is returned as it was typed."""
    return SPANISH_NAMES.get(task_type, task_type) if language == Language.SPANISH else task_type
