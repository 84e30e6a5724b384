from tests.support.drafting import (
    TOM,
    build_context,
    build_day,
    build_history,
    build_machine,
    build_task,
    list_proposals,
    list_suggestions,
)

WEEK = [build_day(offset) for offset in range(7)]
MON_WED_FRI = [1, 3, 5]


def list_weekdays(context):
    return [item.date.strftime("%a") for item in list_suggestions(context)]


def test_uses_the_template_interval_without_history():
    context = build_context("Mow tees", tasks=[build_task("Mow tees", -3)], days=WEEK)

    assert list_weekdays(context) == ["Mon", "Thu", "Sun"]


def test_learns_the_weekdays_from_history():
    context = build_context("Mow tees", tasks=build_history("Mow tees", [2, 4, 6]), days=WEEK)

    assert list_weekdays(context) == ["Tue", "Thu", "Sat"]


def test_learns_a_job_that_has_no_template():
    context = build_context(tasks=build_history("Empty bins", MON_WED_FRI))

    assert list_proposals(context) == [
        ("Empty bins", "Last done 3 days before; part of the Monday routine")
    ]


def test_does_not_repeat_a_single_occurrence():
    tasks = [*build_history("Empty bins", [2, 3, 4]), build_task("Paint the shed", -7)]

    assert list_proposals(build_context(tasks=tasks)) == []


def test_does_not_propose_the_type_of_a_deactivated_template():
    tasks = build_history("Mow tees", MON_WED_FRI)

    assert list_proposals(build_context(tasks=tasks, inactive_types={"Mow tees"})) == []


def test_learns_who_usually_does_a_job():
    tasks = build_history("Mow tees", MON_WED_FRI, assignee_id=TOM.id)

    (suggestion,) = list_suggestions(build_context("Mow tees", tasks=tasks))

    assert suggestion.assignee_id == TOM.id


def test_learns_the_usual_machine():
    machines = [build_machine("teeMower"), build_machine("teeMower")]
    tasks = build_history("Mow tees", MON_WED_FRI, machine_id=machines[1].id)

    (suggestion,) = list_suggestions(build_context("Mow tees", tasks=tasks, machines=machines))

    assert suggestion.machine_id == machines[1].id


def test_learns_how_long_a_job_really_takes():
    tasks = build_history("Mow tees", MON_WED_FRI, worked_minutes=163)

    (suggestion,) = list_suggestions(build_context("Mow tees", tasks=tasks))

    assert suggestion.duration_min == 165


def test_low_growth_potential_lengthens_the_mowing_interval():
    weather = {offset: {"growth_potential": 0.4} for offset in range(7)}
    tasks = [build_task("Mow greens", -1)]

    context = build_context("Mow greens", tasks=tasks, weather=weather, days=WEEK)

    assert list_weekdays(context) == ["Tue", "Thu", "Sat"]


def test_rising_growth_potential_shortens_the_mowing_interval():
    weather = {offset: {"growth_potential": 0.4 if offset < 0 else 1} for offset in range(-28, 7)}
    tasks = build_history("Mow tees", MON_WED_FRI)

    context = build_context("Mow tees", tasks=tasks, weather=weather, days=WEEK[:3])

    assert list_weekdays(context) == ["Mon", "Tue", "Wed"]


def test_brings_mowing_forward_before_rain():
    tasks = [build_task("Mow tees", -2)]

    context = build_context("Mow tees", tasks=tasks, weather={1: {"precip_mm": 23}})

    assert list_proposals(context) == [
        ("Mow tees", "Last cut 2 days before; 23 mm of rain is due Tuesday")
    ]


def test_moves_rained_off_work_to_the_next_dry_day():
    tasks = [build_task("Mow tees", -3)]

    context = build_context("Mow tees", tasks=tasks, weather={0: {"precip_mm": 23}}, days=WEEK[:3])

    assert list_weekdays(context) == ["Tue"]


def test_words_a_reason_in_the_language_and_units_of_the_manager():
    context = build_context(
        "Mow tees",
        tasks=[build_task("Mow tees", -2)],
        weather={1: {"precip_mm": 23}},
        language="es",
        units="us",
    )

    assert list_proposals(context) == [
        ("Mow tees", "Último corte 2 días antes; se esperan 0,91 in de lluvia el martes")
    ]


def test_rotates_the_direction_of_cut():
    tasks = [build_task("Mow greens", -1, cut_direction=3)]

    suggestions = list_suggestions(build_context("Mow greens", tasks=tasks, days=WEEK[:3]))

    assert [item.cut_direction for item in suggestions] == [4, 6, 2]
