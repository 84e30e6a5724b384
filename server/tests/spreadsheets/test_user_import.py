from datetime import date, time
from uuid import uuid4

import pytest

from tests.support.spreadsheets import (
    build_workbook,
    import_file,
    list_errors,
    post_file,
    preview_file,
)


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


def import_user(admin, content, email):
    return next(user for user in import_file(admin, "users", content) if user["email"] == email)


def count_messages(fakes, email):
    return [message.recipient for message in fakes.mail_sender.sent_messages].count(email)


def test_every_workbook_column_is_imported(admin, email):
    cells = {
        "Name": "Ana Ruiz",
        "E-mail": email.upper(),
        "Role": "Manager",
        "Language": "Español",
        "Certificate number": 881204,
        "Certificate expiry": date(2030, 2, 1),
        "Shift start": time(5, 30),
        "Shift end": "1:30 PM",
    }
    expected_fields = {
        "role": "manager",
        "language": "es",
        "sprayCertNo": "881204",
        "sprayCertExpiry": "2030-02-01",
        "shiftStart": "05:30",
        "shiftEnd": "13:30",
    }

    user = import_user(admin, build_workbook(People=[list(cells), list(cells.values())]), email)

    assert user.items() >= expected_fields.items()


def test_importing_twice_sends_one_invitation(admin, fakes, email):
    for _ in range(2):
        import_file(admin, "users", f"Name,Email\nAna,{email}")

    assert count_messages(fakes, email) == 1


def test_rejected_file_sends_no_invitation(admin, fakes, email):
    post_file(admin, "users", f"Name,Email\nAna,{email}\nBen,ben")

    assert count_messages(fakes, email) == 0


def test_preview_sends_no_invitation(admin, fakes, email):
    preview_file(admin, "users", f"Name,Email\nAna,{email}")

    assert count_messages(fakes, email) == 0


def test_email_on_another_course_is_an_error(admin, other_course_admin):
    email = other_course_admin.user.email

    assert list_errors(admin, "users", f"Name,Email\nPat,{email}") == [
        (2, "Email", email, "email_taken")
    ]


@pytest.mark.parametrize(
    "text", ["2030-05-31", "31/05/2030", "5/31/30", "31.05.2030", "31-May-30", "May 31, 2030"]
)
def test_unambiguous_date_is_read(admin, email, text):
    user = import_user(admin, f"Name;Email;Expiry\nAna;{email};{text}", email)

    assert user["sprayCertExpiry"] == "2030-05-31"


def test_other_dates_resolve_an_ambiguous_order(admin, email):
    content = f"Name,Email,Expiry\nAna,{email},01/02/2030\nBen,b{email},25/02/2030"

    assert import_user(admin, content, email)["sprayCertExpiry"] == "2030-02-01"


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [("Mon-Wed, Fri", [1, 2, 3, 5]), ("Saturday to Monday", [1, 6, 7]), ("lun mié", [1, 3])],
)
def test_working_days_are_read(admin, email, text, expected_days):
    user = import_user(admin, f"Name;Email;Working days\nAna;{email};{text}", email)

    assert user["workingDays"] == expected_days


@pytest.mark.parametrize(
    ("column", "value", "expected_code"),
    [
        ("Expiry", "01/02/2030", "ambiguous_date"),
        ("Expiry", "2030-02-30", "invalid_date"),
        ("Shift start", "dawn", "invalid_time"),
        ("Shift end", "05:00", "invalid_time_range"),
        ("Role", "Boss", "unknown_choice"),
    ],
)
def test_error_names_its_cell(admin, email, column, value, expected_code):
    errors = list_errors(admin, "users", f"Name,Email,{column}\nAna,{email},{value}")

    assert errors == [(2, column, value, expected_code)]
