"""Prints a report file as JSON for the end-to-end tests: `python -m dev.read_report PATH`."""

import csv
import json
from pathlib import Path

import pdfplumber
import typer


def read_pdf(path: Path) -> dict[str, object]:
    with pdfplumber.open(path) as pdf:
        return {
            "text": "\n".join(page.extract_text() for page in pdf.pages),
            "imageSizes": [image["srcsize"] for image in pdf.pages[0].images],
        }


def read_csv(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


def print_report(path: Path) -> None:
    typer.echo(json.dumps(read_pdf(path) if path.suffix == ".pdf" else read_csv(path)))


if __name__ == "__main__":
    typer.run(print_report)
