"""Downloads and reads reports. The default period is May 2026."""

import csv
from io import BytesIO, StringIO

import pdfplumber

from tests.support.time_entries import build_timestamp

MAY = {"from": "2026-05-01", "to": "2026-05-31"}


def build_spray_times(local_date, hour=6):
    return {
        "startAt": build_timestamp(f"{local_date} {hour:02}:00"),
        "endAt": build_timestamp(f"{local_date} {hour:02}:45"),
    }


def request_report(user, report_type, report_format, **params):
    return user.get(
        "/reports", params=MAY | {"type": report_type, "format": report_format} | params
    )


def read_csv_rows(user, report_type, **params):
    content = request_report(user, report_type, "csv", **params).raise_for_status().content
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def open_pdf(user, report_type, **params):
    response = request_report(user, report_type, "pdf", **params).raise_for_status()
    return pdfplumber.open(BytesIO(response.content))


def read_page_text(page):
    """Return the words in drawing order, which keeps each cell's text together."""
    return " ".join(word["text"] for word in page.extract_words(use_text_flow=True))


def read_pdf_text(user, report_type, **params):
    return " ".join(map(read_page_text, open_pdf(user, report_type, **params).pages))


def get_summary(user, name, **params):
    return user.get(f"/summaries/{name}", params=MAY | params).raise_for_status().json()
