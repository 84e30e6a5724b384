import pytest

from tests.support.machines import create_machine
from tests.support.spreadsheets import import_file, list_errors, post_file, preview_file


def test_every_column_is_imported(admin):
    content = (
        "Name,Category,Hour meter,Service interval (hours),Meter at last service,Out of service\n"
        "Triplex 1,greens mower,1204.6,200,1100,yes\n"
    )
    expected_fields = {
        "category": "greensMower",
        "hourMeter": 1204.6,
        "nextServiceMeter": 1300,
        "outOfService": True,
    }

    [machine] = import_file(admin, "machines", content)

    assert machine.items() >= expected_fields.items()


def test_preview_stores_nothing(admin):
    preview_file(admin, "machines", "Name\nCart 1\n")

    assert admin.list_items("/machines") == []


def test_one_faulty_row_stores_nothing(admin):
    post_file(admin, "machines", "Name,Hours\nCart 1,5\nCart 2,many\n")

    assert admin.list_items("/machines") == []


def test_rejection_names_the_row_and_column(admin):
    response = post_file(admin, "machines", "Fleet\n\nName,Hours\nCart 1,many\n")

    assert response.json()["fieldErrors"] == {"4.Hours": "invalid_number"}


def test_existing_machine_is_skipped_unchanged(admin):
    create_machine(admin, name="Triplex 1", hourMeter=100)

    machines = import_file(admin, "machines", "Name,Hours\nTRIPLEX 1,5\nTriplex 2,7\n")

    assert [machine["hourMeter"] for machine in machines] == [100, 7]


def test_unknown_column_is_listed(admin):
    preview = preview_file(admin, "machines", "Name,Serial number\nCart 1,A-17\n")

    assert preview["ignoredColumns"] == ["Serial number"]


@pytest.mark.parametrize(("other_value", "expected_hours"), [("7.5", 1250), ("7,5", 1.25)])
def test_other_numbers_resolve_an_ambiguous_separator(admin, other_value, expected_hours):
    machines = import_file(admin, "machines", f"Name;Hours\nCart 1;1,250\nCart 2;{other_value}\n")

    assert machines[0]["hourMeter"] == expected_hours


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("Name;Hours\nCart;1,250", (2, "Hours", "1,250", "ambiguous_number")),
        ("Name;Hours\nCart;1,2,3", (2, "Hours", "1,2,3", "invalid_number")),
        ("Name,Hours\nCart,-5", (2, "Hours", "-5", "out_of_range")),
        ("Name,Hours\nCart,1e999", (2, "Hours", "1e999", "invalid_value")),
        ("Name,Hours\nCart,12,5", (2, "", "5", "extra_cell")),
        ("Name,Hours\n,12", (2, "Name", "", "missing_value")),
        ("Name,Hours\n#REF!,12", (2, "Name", "#REF!", "invalid_value")),
        ("Name,Type\nCart,Hovercraft", (2, "Type", "Hovercraft", "unknown_choice")),
        ("Name\nCart\ncart", (3, "Name", "cart", "duplicate_row")),
        ("Name\n" + "x" * 121, (2, "Name", "x" * 80, "too_long")),
        ("Category,Hours\nRoller,5", (1, "Name", "", "missing_column")),
        ("Name,Hours,Hour meter\nCart,5,6", (1, "Hour meter", "", "duplicate_column")),
    ],
)
def test_error_names_its_cell(admin, content, expected_error):
    assert list_errors(admin, "machines", content) == [expected_error]


def test_equipment_is_accepted_as_the_name_header(admin):
    [machine] = import_file(admin, "machines", "Equipment,Hours\nTriplex 1,880")

    assert machine["name"] == "Triplex 1"
