from dataclasses import replace
from datetime import time

import pytest

from dev.draft_courses import generate_seeded_context, list_duplicated_types, list_new_warnings
from dewline.drafting.drafts import build_draft
from dewline.drafting.jobs import Job, Priority, Proposal, build_template_job
from dewline.drafting.scheduling import schedule_day
from tests.support.drafting import (
    GREENS_ID,
    MARIA,
    TOM,
    WORKER,
    build_context,
    build_day,
    build_machine,
    build_task,
)


def schedule_jobs(context, *jobs):
    return schedule_day(context, context.days[0], [Proposal(job, "Due") for job in jobs])


def schedule_template(task_type, *, day=None, **fields):
    context = build_context(task_type, days=[day or build_day()], **fields)
    return schedule_jobs(context, build_template_job(context, task_type, GREENS_ID))


def list_causes(draft):
    return [item.cause for item in draft.unscheduled]


def test_shares_work_evenly():
    jobs = [Job(f"Job {index}", None, 60) for index in range(4)]

    draft = schedule_jobs(build_context(), *jobs)

    assert [item.assignee_id for item in draft.items].count(TOM.id) == 2


def test_leaves_out_the_lowest_priority_when_the_day_is_full():
    jobs = [Job(priority.name, None, 480, priority=priority) for priority in list(Priority)[2:]]

    draft = schedule_jobs(build_context(), *reversed(jobs))

    assert [(item.type, item.cause) for item in draft.unscheduled] == [("LOW", "noCrewTime")]


def test_an_absence_moves_the_job_from_its_usual_assignee():
    day = build_day(workers={MARIA.id: replace(WORKER, is_absent=True)})
    job = Job("Mow greens", GREENS_ID, 120, share_by_assignee_id={MARIA.id: 1})

    draft = schedule_jobs(build_context(days=[day]), job)

    assert draft.items[0].assignee_id == TOM.id


def test_prefers_crew_to_a_manager():
    draft = schedule_template("Mow greens", crew=[replace(MARIA, is_manager=True), TOM])

    assert draft.items[0].assignee_id == TOM.id


def test_waits_for_a_machine_that_a_planned_task_uses():
    machine = build_machine("greensMower")
    tasks = [build_task("Verticut", 0, machine_id=machine.id)]

    draft = schedule_template("Mow greens", machines=[machine], tasks=tasks)

    assert draft.items[0].start == time(8)


def test_starts_after_the_frost():
    weather = {0: {"frost_alert": True, "frost_end": time(9)}}

    assert schedule_template("Mow greens", weather=weather).items[0].start == time(9)


def test_starts_after_a_re_entry_restriction():
    day = build_day(restriction_end_minute_by_area_id={GREENS_ID: 500})

    assert schedule_template("Mow greens", day=day).items[0].start == time(8, 30)


def test_sprays_in_the_good_window():
    ratings = dict.fromkeys(range(24), "marginal") | dict.fromkeys([7, 8, 9], "good")

    draft = schedule_template("Spray greens", day=build_day(spray_ratings=ratings))

    assert draft.items[0].start == time(7, 30)


def test_plans_no_work_on_an_area_after_its_spray():
    context = build_context("Spray greens", tasks=[build_task("Spray greens", 0)])

    draft = schedule_jobs(context, Job("Roll greens", GREENS_ID, 60))

    assert list_causes(draft) == ["areaRestricted"]


def test_names_rain_as_the_cause():
    draft = schedule_template("Mow greens", weather={0: {"precip_mm": 30}})

    assert list_causes(draft) == ["rain"]


def test_names_wind_as_the_cause():
    day = build_day(wind_kph_by_hour=dict.fromkeys(range(24), 25))

    assert list_causes(schedule_template("Spray greens", day=day)) == ["wind"]


def test_names_the_missing_certificate_as_the_cause():
    workers = dict.fromkeys([MARIA.id, TOM.id], replace(WORKER, has_certificate=False))

    draft = schedule_template("Spray greens", day=build_day(workers=workers))

    assert list_causes(draft) == ["noCertificate"]


def test_does_not_list_a_job_that_uses_every_machine_as_unscheduled():
    machine = build_machine("fairwayMower")
    job = Job("Mow fairways", None, 300, crew_size=2, machine_ids=(machine.id,))

    draft = schedule_jobs(build_context(machines=[machine]), job)

    assert (len(draft.items), draft.unscheduled) == (1, [])


def test_names_a_machine_out_of_service_as_the_cause():
    machine = build_machine("greensMower")
    day = build_day(unavailable_machine_ids={machine.id})

    assert list_causes(schedule_template("Mow greens", day=day, machines=[machine])) == [
        "noMachine"
    ]


@pytest.mark.parametrize("seed", range(25))
def test_a_draft_adds_no_editor_warning(seed):
    context = generate_seeded_context(seed)

    assert list_new_warnings(context, build_draft(context)[0]) == []


@pytest.mark.parametrize("seed", range(25))
def test_a_draft_duplicates_no_planned_task(seed):
    context = generate_seeded_context(seed)

    assert list_duplicated_types(context, build_draft(context)[0]) == []
