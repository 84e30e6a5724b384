"""The commands of docs/deployment.md."""

import os
import re
import subprocess

from fastapi.testclient import TestClient

from dev.app import FakeAdapters, create_dev_app
from dev.databases import SERVER_DIRECTORY
from tests.support.issues import create_issue
from tests.support.reports import open_pdf, read_csv_rows
from tests.support.time_entries import create_shift


def run_documented_commands(first_word, settings, working_directory):
    manual = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text(encoding="utf-8")
    script = re.search(rf"```sh\n({first_word} .*?)```", manual, re.DOTALL)[1]
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    subprocess.run(["sh", "-ec", script], cwd=working_directory, env=environment, check=True)


def read_reports(user):
    (photo,) = open_pdf(user, "issues").pages[0].images
    return read_csv_rows(user, "hours"), read_csv_rows(user, "issues"), photo["stream"].get_data()


def test_reports_match_after_a_restore(settings, spare_database_url, tmp_path, manager, crew):
    create_shift(crew, "2026-05-04 06:00", "2026-05-04 10:00")
    create_issue(crew, createdAt="2026-05-12T16:00:00Z")
    restored_settings = settings.model_copy(
        update={"database_url": spare_database_url, "media_directory": tmp_path / "media"}
    )

    run_documented_commands("pg_dump", settings, tmp_path)
    run_documented_commands("pg_restore", restored_settings, tmp_path)

    with TestClient(create_dev_app(restored_settings, FakeAdapters(), run_jobs=False)) as client:
        client.headers.update(manager.headers)
        assert read_reports(client) == read_reports(manager)
