from dataclasses import replace

import pytest
from reportlab.lib.colors import HexColor, white

from dewline.reports.catalog import DEFINITIONS
from dewline.reports.pdf.style import build_tint, calculate_contrast, choose_text_color
from dewline.reports.schemas import ReportType
from tests.support.issues import create_issue
from tests.support.media import upload_image
from tests.support.plans import create_published_task
from tests.support.reports import (
    open_pdf,
    read_csv_rows,
    read_page_text,
    read_pdf_text,
    request_report,
)

MAY_NOON = "2026-05-12T16:00:00Z"


@pytest.mark.parametrize("report_format", ["pdf", "csv"])
def test_refuses_crew(crew, report_format):
    assert request_report(crew, "hours", report_format).status_code == 403


@pytest.mark.parametrize("report_format", ["pdf", "csv"])
def test_refuses_a_reversed_range(manager, report_format):
    response = request_report(manager, "hours", report_format, to="2026-04-01")

    assert response.json()["code"] == "invalid_date_range"


def test_refuses_a_pdf_over_the_row_limit(manager, create_spray, monkeypatch):
    definition = replace(DEFINITIONS["sprayRegister"], max_pdf_row_count=0)
    monkeypatch.setitem(DEFINITIONS, "sprayRegister", definition)
    create_spray()

    assert request_report(manager, "sprayRegister", "pdf").json()["code"] == "pdf_too_large"


def test_csv_starts_with_a_byte_order_mark(manager):
    assert request_report(manager, "hours", "csv").content.startswith(b"\xef\xbb\xbfDate,")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_keeps_a_formula_as_text(manager, text):
    create_issue(manager, createdAt=MAY_NOON, description=text)

    assert read_csv_rows(manager, "issues")[0]["Description"] == f"'{text}"


def test_csv_keeps_a_negative_number(manager, create_spray):
    create_spray(tempC=-1.5)

    assert read_csv_rows(manager, "sprayRegister")[0]["Temperature (°C)"] == "-1.5"


def test_csv_keeps_quotes_commas_and_line_breaks(manager):
    create_issue(manager, createdAt=MAY_NOON, description='A 2" pipe,\nsplit')

    assert read_csv_rows(manager, "issues")[0]["Description"] == 'A 2" pipe,\nsplit'


@pytest.mark.parametrize("report_type", ReportType)
def test_an_empty_pdf_says_so(manager, report_type):
    assert "No records in this period." in read_pdf_text(manager, report_type)


@pytest.mark.parametrize("text", ["Łukasz Peña", "Γιώργος", "Олена", "<b>1 & 2</b> (a\\b) {x}"])
def test_pdf_prints_text_as_typed(manager, text):
    create_issue(manager, createdAt=MAY_NOON, description=text)

    assert text in read_pdf_text(manager, "issues")


def test_pdf_keeps_all_of_a_text_that_is_longer_than_a_page(manager, crew):
    create_published_task(manager, crew, date="2026-05-12", notes="Ж" * 2000)

    pages = open_pdf(manager, "jobBoard").pages

    assert sum(read_page_text(page.within_bbox(page.bbox)).count("Ж") for page in pages) == 2000


def test_pdf_repeats_the_header_and_numbers_each_page(manager, create_spray):
    for _ in range(12):
        create_spray()

    second_page = open_pdf(manager, "sprayRegister").pages[1]

    assert "2 / 2 Date Time Product" in read_page_text(second_page)


def test_pdf_shows_the_logo(admin):
    admin.patch("/course", json={"logoKey": upload_image(admin)}).raise_for_status()

    assert len(open_pdf(admin, "hours").pages[0].images) == 1


def test_pdf_names_the_period_the_course_and_the_author(manager):
    assert read_pdf_text(manager, "hours").startswith(
        "Hours 1 May 2026 – 31 May 2026 Test Golf Club Generated with Dewline by Sam Whitlock"
    )


@pytest.mark.parametrize(("units", "expected_width"), [("metric", 595), ("us", 612)])
def test_paper_size_follows_the_units(admin, units, expected_width):
    admin.patch("/course", json={"units": units})

    assert round(open_pdf(admin, "hours").pages[0].width) == expected_width


@pytest.mark.parametrize("brand_color", ["#FFF9C4", "#0F6B4A", "#7A7A7A"])
def test_the_title_is_legible_on_any_brand_color(brand_color):
    background = HexColor(brand_color)

    assert calculate_contrast(choose_text_color(background), background) >= 4.5


@pytest.mark.parametrize("brand_color", ["#FFFFFF", "#F6EFC8", "#D4A72C", "#0F6B4A"])
def test_table_header_is_visible_on_white_paper(brand_color):
    assert calculate_contrast(build_tint(HexColor(brand_color)), white) >= 1.1
