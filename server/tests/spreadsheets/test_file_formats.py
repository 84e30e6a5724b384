from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import load_workbook

from dewline.errors import InvalidInputError
from dewline.spreadsheets.machine_rows import read_machine_rows
from dewline.users.models import Language, Role
from tests.support.course_files import build_zip
from tests.support.spreadsheets import (
    build_workbook,
    import_file,
    list_errors,
    post_file,
    preview_file,
    save_workbook,
)

ROWS = [["Name", "Hour meter"], ["Segadora Peña", 1204.6], ["Triplex 1", 80]]
CLEAN_CSV = "Name,Hour meter\nSegadora Peña,1204.6\nTriplex 1,80\n"
OVERSIZED_CONTENT = b" " * (20 * 1024 * 1024 + 1)


EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "semicolons and decimal commas": CLEAN_CSV.replace(",", ";").replace(".", ","),
    "tabs in UTF-16": CLEAN_CSV.replace(",", "\t").encode("utf-16"),
    "byte-order mark": CLEAN_CSV.encode("utf-8-sig"),
    "Windows-1252 with CRLF": CLEAN_CSV.replace("\n", "\r\n").encode("cp1252"),
    "decomposed accent": CLEAN_CSV.replace("ñ", "n\u0303"),
    "thousands separator": CLEAN_CSV.replace("1204.6", '"1,204.6"'),
    "unit after the number": CLEAN_CSV.replace("80", "80 h"),
    "header case and order": "HOUR_METER,name\n1204.6,Segadora Peña\n80,Triplex 1",
    "Spanish header": CLEAN_CSV.replace("Name,Hour meter", "Nombre,Horómetro"),
    "title that equals a column name": f"Machine\nFleet list, May\n\n{CLEAN_CSV}",
    "empty rows": CLEAN_CSV.replace("\n", "\n,\n\n"),
    "repeated header": CLEAN_CSV.replace("Triplex", "Name,Hour meter\nTriplex"),
    "row of totals": f"{CLEAN_CSV}Total,1284.6",
    "workbook": build_workbook(Fleet=ROWS),
    "workbook with a cover sheet": build_workbook(Cover=[["Name"], ["Club"]], Fleet=ROWS),
    "workbook with an empty first column": build_workbook(Fleet=[[None, *row] for row in ROWS]),
}
REJECTED_FILES = {
    "empty": ("", "header_not_found"),
    "no header": ("Triplex 1,80\n", "header_not_found"),
    "header only": ("Name,Hour meter\n", "no_rows"),
    "5,001 rows": ("Name\n" + "Cart\n" * 5001, "too_many_rows"),
    "over 20 MB": (OVERSIZED_CONTENT, "file_too_large"),
    "over 20 MB unzipped": (
        build_zip({"xl/workbook.xml": OVERSIZED_CONTENT}),
        "file_too_large",
    ),
    "image": (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x00\x00\x01", "unsupported_file_type"),
    "other archive": (build_zip({"doc.kml": "<kml/>"}), "unsupported_file_type"),
    "truncated workbook": (build_workbook(Fleet=ROWS)[:900], "unreadable_file"),
    "corrupt workbook": (build_zip({"xl/workbook.xml": "<"}), "unreadable_file"),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_file_gives_the_same_result_as_a_clean_one(admin, name):
    machines = import_file(admin, "machines", EQUIVALENT_FILES[name])

    assert [[machine["name"], machine["hourMeter"]] for machine in machines] == ROWS[1:]


@pytest.mark.parametrize("name", REJECTED_FILES)
def test_unusable_file_is_rejected_with_its_cause(admin, name):
    content, expected_code = REJECTED_FILES[name]

    assert post_file(admin, "machines", content).json()["code"] == expected_code


def test_file_at_the_row_limit_is_counted_in_full(admin):
    content = "Name\n" + "".join(f"Cart {index}\n" for index in range(5000))

    preview = preview_file(admin, "machines", content)

    assert (preview["newCount"], len(preview["rows"])) == (5000, 100)


def test_unclosed_quote_does_not_absorb_later_rows(admin):
    content = 'Name,Notes\nCart 1,"old\nCart 2,new\n'

    assert list_errors(admin, "machines", content) == [(2, "", "", "unbalanced_quote")]


@settings(deadline=None)
@given(st.text('a1e,.;"- \n\r', max_size=40))
def test_any_rows_give_records_or_errors(text):
    try:
        table, rows = read_machine_rows(f"Name,Hours\n{text}".encode(), Language.ENGLISH)
    except InvalidInputError:
        return

    assert rows or table.errors


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", ["users", "machines", "products"])
def test_template_accepts_its_own_examples(factory, course, kind, language):
    admin = factory.create_user(course, role=Role.ADMIN, language=language)
    workbook = load_workbook(BytesIO(admin.get(f"/import-templates/{kind}").content))
    data_sheet, guide_sheet = workbook.worksheets
    data_sheet.append([cell.value for cell in guide_sheet["C"][1:]])

    preview = preview_file(admin, kind, save_workbook(workbook))

    assert (preview["newCount"], preview["errors"], preview["ignoredColumns"]) == (1, [], [])


@pytest.mark.parametrize("kind", ["users", "machines", "products"])
def test_unfilled_template_has_no_rows(admin, kind):
    template = admin.get(f"/import-templates/{kind}").content

    assert post_file(admin, kind, template).json()["code"] == "no_rows"
