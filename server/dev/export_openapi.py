"""Writes openapi.json: `python -m dev.export_openapi`."""

import json

from dev.app import FakeAdapters, create_dev_app
from dev.databases import SERVER_DIRECTORY, get_database_url
from dewline.settings import Settings


def export_openapi() -> None:
    settings = Settings(
        database_url=get_database_url(), media_directory=SERVER_DIRECTORY / ".media", public_url=""
    )
    schema = create_dev_app(settings, FakeAdapters()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(schema, indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
