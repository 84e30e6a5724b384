import pytest
from typer.testing import CliRunner

from dewline.cli import cli
from tests.support.users import generate_email, post_password


def run_create_course(database_url, *, timezone="Europe/London", email=None):
    arguments = [
        "create-course",
        "--name=Saltmarsh Links",
        f"--timezone={timezone}",
        "--admin-name=Iona Ross",
        f"--admin-email={email or generate_email()}",
    ]
    return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})


@pytest.fixture
def admin_headers(client, settings):
    """The session of an administrator who accepted the last word of the command's output."""
    token = run_create_course(settings.database_url).output.split()[-1]
    return {"Authorization": f"Bearer {post_password(client, token).json()['sessionToken']}"}


def test_printed_token_signs_in_an_admin(client, admin_headers):
    assert client.get("/me", headers=admin_headers).json()["role"] == "admin"


def test_course_has_the_given_name_and_timezone(client, admin_headers):
    course = client.get("/course", headers=admin_headers).json()

    assert (course["name"], course["timezone"]) == ("Saltmarsh Links", "Europe/London")


def test_course_has_the_starter_templates(client, admin_headers):
    templates = client.get("/task-templates", headers=admin_headers).json()["items"]

    assert "Mow greens" in [template["name"] for template in templates]


def test_unknown_timezone_names_the_option(settings):
    result = run_create_course(settings.database_url, timezone="Europe/Atlantis")

    assert (result.exit_code, result.output.split()[0]) == (1, "--timezone:")


def test_malformed_email_names_the_option(settings):
    result = run_create_course(settings.database_url, email="iona")

    assert (result.exit_code, result.output.split()[0]) == (1, "--admin-email:")


def test_taken_email_is_reported(settings, crew):
    result = run_create_course(settings.database_url, email=crew.user.email)

    assert result.output == f"--admin-email: email {crew.user.email} already has an account\n"


def test_missing_database_url_is_reported():
    assert run_create_course(None).output == "DATABASE_URL is not set\n"
