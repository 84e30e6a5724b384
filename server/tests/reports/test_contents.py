from tests.support.areas import create_area
from tests.support.issues import create_issue
from tests.support.machine_logs import create_machine_log
from tests.support.machines import create_machine
from tests.support.measurements import create_measurement
from tests.support.plans import create_published_task
from tests.support.reports import get_summary, open_pdf, read_csv_rows, read_pdf_text

MAY_NOON = "2026-05-12T16:00:00Z"


def test_summary_pdf_and_csv_agree_on_machine_minutes(admin, crew):
    machine = create_machine(admin)
    for minutes in (60, 75):
        create_machine_log(crew, machine, date="2026-05-12", minutes=minutes)

    csv_minutes = sum(int(row["Minutes"]) for row in read_csv_rows(admin, "machineUsage"))

    assert (get_summary(admin, "machines")["totalMinutes"], csv_minutes) == (135, 135)
    assert "Total 2 2 h 15 min" in read_pdf_text(admin, "machineUsage")


def test_summary_pdf_and_csv_agree_on_measurements(factory, course, manager):
    area = create_area(factory, course)
    for value in (10, 11):
        create_measurement(manager, area, value=value, takenAt=MAY_NOON)

    csv_mean = sum(float(row["Value"]) for row in read_csv_rows(manager, "measurements")) / 2

    assert (get_summary(manager, "measurements")["trends"][0]["mean"], csv_mean) == (10.5, 10.5)
    assert "Green speed 2 10 ft 10.5 ft 11 ft" in read_pdf_text(manager, "measurements")


def test_issues_pdf_has_a_thumbnail(manager):
    create_issue(manager, createdAt=MAY_NOON)

    assert len(open_pdf(manager, "issues").pages[0].images) == 1


def test_job_board_lists_the_jobs_of_each_person(manager, crew):
    create_published_task(manager, crew, date="2026-05-12", cutDirection=2)

    assert "Maria Garcia 06:00 Mow greens Cut 2–8" in read_pdf_text(manager, "jobBoard")


def test_uses_the_language_of_its_author(factory, course, crew):
    manager = factory.create_user(course, role="manager", language="es")
    create_published_task(manager, crew, date="2026-05-12")

    assert read_csv_rows(manager, "jobBoard")[0]["Tarea"] == "Cortar greens"


def test_job_board_marks_a_second_row_as_continued(manager, crew):
    for _ in range(4):
        create_published_task(manager, crew, date="2026-05-12")

    assert "Maria Garcia (continued) 06:00" in read_pdf_text(manager, "jobBoard")


def test_job_board_capitalizes_a_spanish_date(factory, course, crew):
    manager = factory.create_user(course, role="manager", language="es")
    create_published_task(manager, crew, date="2026-05-12")

    assert "Martes, 12 de mayo de 2026" in read_pdf_text(manager, "jobBoard")
