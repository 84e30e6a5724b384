"""The operator's commands: `python -m dewline.cli --help`."""

import asyncio
import sys
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from dewline.accounts.invitations import Invitation, invite_user
from dewline.accounts.validation import EmailTakenError, require_unused_email
from dewline.course_settings.schemas import Timezone
from dewline.courses.models import Course
from dewline.database import create_database_engine, create_session_factory
from dewline.schemas import ApiModel, Name
from dewline.settings import DatabaseSettings
from dewline.task_templates.service import create_starter_templates
from dewline.users.models import Language, Role
from dewline.users.schemas import Email, UserCreate

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


class CourseOptions(ApiModel):
    name: Name
    timezone: Timezone
    admin_name: Name
    admin_email: Email
    admin_language: Language


def read_database_url() -> str:
    try:
        return DatabaseSettings().database_url
    except ValidationError:
        sys.exit("DATABASE_URL is not set")


def parse_course_options(**values: str) -> CourseOptions:
    try:
        return CourseOptions.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        option_name = str(detail["loc"][0]).replace("_", "-")
        sys.exit(f"--{option_name}: {detail['msg']}")


async def insert_course(database_url: str, options: CourseOptions) -> Invitation:
    admin = UserCreate(
        name=options.admin_name,
        email=options.admin_email,
        language=options.admin_language,
        role=Role.ADMIN,
    )
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            await require_unused_email(session, email=admin.email)
            course = Course(name=options.name, timezone=options.timezone)
            invitation = invite_user(session, course=course, body=admin)
            await session.flush()
            await create_starter_templates(session, course_id=course.id)
            return invitation
    finally:
        await engine.dispose()


@cli.callback()
def describe_commands() -> None:
    """Administer a Dewline server. Every command reads DATABASE_URL."""


@cli.command()
def create_course(
    name: Annotated[str, typer.Option()],
    timezone: Annotated[str, typer.Option(help="An IANA name, such as Europe/London.")],
    admin_name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    admin_language: Language = Language.ENGLISH,
) -> None:
    """Create a course and print the invitation token of its first administrator."""
    options = parse_course_options(
        name=name,
        timezone=timezone,
        admin_name=admin_name,
        admin_email=admin_email,
        admin_language=admin_language,
    )
    try:
        invitation = asyncio.run(insert_course(read_database_url(), options))
    except EmailTakenError as error:
        sys.exit(f"--admin-email: {error}")
    except OperationalError as error:
        sys.exit(f"PostgreSQL is not reachable at DATABASE_URL: {error.orig}")
    except ProgrammingError as error:
        sys.exit(f"database schema is not current, run `alembic upgrade head`: {error.orig}")
    typer.echo(f"Created {options.name}.")
    typer.echo(f"Invitation token of {options.admin_email}, valid for 7 days: {invitation.token}")


if __name__ == "__main__":
    cli()
