import subprocess
import sys

import httpx2
import pytest

from benchmarks.crash_trial import sign_in_admin
from benchmarks.server import build_environment, find_free_port, wait_until_listening
from dev.accounts import DEV_PASSWORD
from dev.databases import SERVER_DIRECTORY, migrate_database
from tests.support.time_entries import ON_SITE_POSITION

REQUIRED_NAMES = ["DATABASE_URL", "MEDIA_DIRECTORY", "PUBLIC_URL", "SMTP_HOST", "MAIL_FROM"]


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def environment(settings, port):
    return build_environment(settings, port)


def evaluate_after_start(environment, expression):
    command = [sys.executable, "-c", f"import sys; from dewline.main import *; print({expression})"]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_refuses_to_start_and_names_each_missing_setting(environment):
    process = evaluate_after_start(environment | dict.fromkeys(REQUIRED_NAMES, ""), "app")

    assert process.returncode == 1
    assert [name for name in REQUIRED_NAMES if name not in process.stderr] == []


def test_reads_the_dollar_spot_coefficients_from_the_environment(environment):
    environment["DOLLAR_SPOT_COEFFICIENTS"] = "transposed"

    process = evaluate_after_start(environment, "app.state.settings.dollar_spot_coefficients")

    assert process.stdout.strip() == "transposed"


def test_imports_nothing_from_dev(environment):
    assert evaluate_after_start(environment, "'dev' in sys.modules").stdout.strip() == "False"


def test_contains_no_test_password():
    paths = [path for path in (SERVER_DIRECTORY / "dewline").rglob("*") if path.is_file()]

    assert [path for path in paths if DEV_PASSWORD.encode() in path.read_bytes()] == []


def test_logs_hold_no_token_password_or_position(environment, port, spare_database_url):
    migrate_database(spare_database_url)
    environment["DATABASE_URL"] = spare_database_url
    command = [sys.executable, "-m", "uvicorn", "dewline.main:app", f"--port={port}"]
    process = subprocess.Popen(
        command, env=environment, stdout=subprocess.PIPE, stderr=subprocess.STDOUT
    )
    try:
        wait_until_listening(process, port)
        with httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False
        ) as client:
            sign_in_admin(client, spare_database_url)
            for accuracy_m in (5, 5, -1):  # Stored, then a conflict, then invalid.
                client.post("/time-entries", json=ON_SITE_POSITION | {"accuracyM": accuracy_m})
    finally:
        process.terminate()

    log = process.communicate()[0].decode()

    secrets = [
        client.headers["Authorization"].split()[1],
        DEV_PASSWORD,
        str(ON_SITE_POSITION["lat"]),
    ]
    assert log.count("POST /time-entries") == 3
    assert [secret for secret in secrets if secret in log] == []
