import pytest

from tests.support.application_records import amend_application_record
from tests.support.reports import MAY, get_summary, read_csv_rows, read_pdf_text


def get_readiness(manager):
    return manager.get("/reports/readiness", params=MAY | {"type": "sprayRegister"}).json()


def test_csv_has_the_statutory_fields(manager, create_spray):
    create_spray(waterL=20)

    (row,) = read_csv_rows(manager, "sprayRegister")

    expected_values = {
        "Start": "2026-05-12 06:00",
        "Product": "Greens fungicide",
        "Registration number": "99001-101",
        "Rate": "2",
        "Rate unit": "L/ha",
        "Area": "Green 7",
        "Area treated (m²)": "500",
        "Total quantity": "0.1",
        "Water (L)": "20",
        "Operator": "Priya Nair",
        "Certificate number": "C3-872930",
        "Wind speed (km/h)": "8",
        "Temperature (°C)": "16",
        "Re-entry from": "2026-05-12 10:45",
        "Latitude": "41.3243",
    }
    assert {header: row[header] for header in expected_values} == expected_values


def test_pdf_has_the_statutory_fields(manager, create_spray):
    create_spray(waterL=20)

    assert (
        "12 May 2026 06:00–06:45 Greens fungicide 99001-101 Azoxystrobin Dollar spot Boom sprayer –"
        " Green 7 500 m² 2 L/ha 0.1 L 20 L Priya Nair C3-872930 8 km/h SW 16 °C 12 May 2026 10:45"
    ) in read_pdf_text(manager, "sprayRegister")


@pytest.mark.parametrize(
    ("local_date", "hour", "expected_row_count"),
    [("2026-04-30", 23, 0), ("2026-05-31", 15, 1), ("2026-05-31", 23, 1), ("2026-06-01", 0, 0)],
)
def test_period_covers_whole_local_days(
    manager, create_spray, local_date, hour, expected_row_count
):
    create_spray(local_date, hour)

    assert len(read_csv_rows(manager, "sprayRegister")) == expected_row_count


def test_pdf_gives_a_total_under_one_gallon_in_fluid_ounces(admin, create_spray):
    admin.patch("/course", json={"units": "us"})
    create_spray(rate=0.125, rateUnit="floz/1000ft2")

    assert "0.125 fl oz/1000 ft² 0.67 fl oz" in read_pdf_text(admin, "sprayRegister")


def test_uses_the_units_of_the_course(admin, create_spray):
    admin.patch("/course", json={"units": "us"})
    create_spray(tempC=20)

    assert read_csv_rows(admin, "sprayRegister")[0]["Temperature (°F)"] == "68"


def test_keeps_the_records_of_a_deactivated_operator(admin, operator, create_spray):
    create_spray()
    admin.patch(f"/users/{operator.id}", json={"active": False}).raise_for_status()

    assert read_csv_rows(admin, "sprayRegister")[0]["Operator"] == "Priya Nair"


def test_lists_an_amended_record_once_and_marked(manager, create_spray):
    amend_application_record(manager, create_spray(), rate=3)

    rows = read_csv_rows(manager, "sprayRegister")

    assert [(row["Rate"], row["Amended"]) for row in rows] == [("3", "Yes")]


def test_appendix_has_the_first_original_of_a_chain_with_its_reason(manager, create_spray):
    amendment = amend_application_record(manager, create_spray(), rate=3)
    amend_application_record(manager, amendment, rate=4, reason="Checked again")

    text = read_pdf_text(manager, "sprayRegister")

    assert "Rate: 2 L/ha → 3 L/ha Total quantity: 0.1 L → 0.15 L Misread the jug" in text


def test_appendix_has_a_voided_record(manager, create_spray):
    amend_application_record(manager, create_spray(), voided=True, reason="Duplicate")

    assert "Voided: No → Yes Duplicate" in read_pdf_text(manager, "sprayRegister")


def test_summary_pdf_and_csv_agree_on_the_total(manager, create_spray):
    create_spray()
    amend_application_record(manager, create_spray(), rate=3)
    amend_application_record(manager, create_spray(), voided=True)

    (total,) = get_summary(manager, "applications")["products"]
    csv_total = sum(float(row["Total quantity"]) for row in read_csv_rows(manager, "sprayRegister"))

    assert (total["totalQty"], csv_total) == pytest.approx((0.25, 0.25))
    assert "Greens fungicide 2 1,000 m² 0.25 L" in read_pdf_text(manager, "sprayRegister")


def test_readiness_names_the_missing_fields(manager, create_spray):
    create_spray()
    record = create_spray(target="", windDir=None)

    assert get_readiness(manager)["incompleteRecords"] == [
        {
            "id": record["id"],
            "date": "2026-05-12",
            "title": "Greens fungicide · Green 7",
            "missingFields": ["target", "windDir"],
        }
    ]


def test_a_correction_clears_the_readiness_check(manager, create_spray):
    amend_application_record(manager, create_spray(target=""), target="Dollar spot")

    assert get_readiness(manager)["incompleteCount"] == 0
