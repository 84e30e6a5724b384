from tests.support.reports import MAY, get_summary, read_csv_rows, read_pdf_text
from tests.support.time_entries import create_shift, post_clock_in

JUNE = {"from": "2026-06-01", "to": "2026-06-30"}


def test_an_overnight_shift_belongs_to_the_month_of_its_clock_in(manager, crew):
    create_shift(crew, "2026-05-31 22:00", "2026-06-01 02:00")

    assert [row["Minutes"] for row in read_csv_rows(manager, "hours")] == ["240"]
    assert read_csv_rows(manager, "hours", **JUNE) == []


def test_summary_pdf_and_csv_agree_on_the_total(manager, crew, other_crew):
    create_shift(crew, "2026-05-04 06:00", "2026-05-04 10:00")
    create_shift(crew, "2026-05-04 09:00", "2026-05-04 12:30")
    post_clock_in(other_crew, "2026-05-05 06:00")

    csv_minutes = sum(int(row["Minutes"] or 0) for row in read_csv_rows(manager, "hours"))

    assert (get_summary(manager, "hours")["totalMinutes"], csv_minutes) == (390, 390)
    assert "Total 2 6 h 30 min 6.50" in read_pdf_text(manager, "hours")


def test_readiness_lists_a_forgotten_clock_out(manager, crew):
    post_clock_in(crew, "2026-05-05 06:00")

    readiness = manager.get("/reports/readiness", params=MAY | {"type": "hours"}).json()

    assert readiness["incompleteRecords"][0]["missingFields"] == ["clockOut"]
