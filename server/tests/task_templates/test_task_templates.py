import pytest

from dewline.areas.models import AreaKind
from dewline.task_templates.models import TaskTemplate
from dewline.task_templates.service import create_starter_templates, find_default_area_id
from dewline.task_templates.starters import translate_task_type
from dewline.users.models import Language
from tests.support.areas import create_area, create_area_group
from tests.support.plans import add_task, create_plan, get_plan


def post_template(user, **fields):
    return user.post("/task-templates", json={"name": "Verticut"} | fields)


def patch_template(user, template, **changes):
    return user.patch(f"/task-templates/{template['id']}", json=changes)


@pytest.fixture
def template(manager):
    return post_template(manager, intervalDays=14).raise_for_status().json()


def test_crew_can_list_templates(crew, template):
    assert crew.list_items("/task-templates") == [template]


def test_update_changes_only_the_given_field(manager, template):
    response = patch_template(manager, template, intervalDays=None)

    assert response.json() == template | {"intervalDays": None}


def test_name_is_unique_in_any_letter_case(manager, template):
    assert post_template(manager, name=" VERTICUT ").json()["code"] == "template_name_taken"


def test_rename_to_a_used_name_is_rejected(manager, template):
    post_template(manager, name="Brush")

    assert patch_template(manager, template, name="Brush").json()["code"] == "template_name_taken"


def test_rename_applies_to_the_tasks_of_this_course_only(manager, other_course_admin, template):
    users = (manager, other_course_admin)
    for user in users:
        add_task(user, create_plan(user), type="Verticut")

    patch_template(manager, template, name="Scarify")

    assert [get_plan(user)["tasks"][0]["type"] for user in users] == ["Scarify", "Verticut"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", ""), ("icon", "rocket"), ("crewSize", 0), ("intervalDays", 366), ("maxWindKph", -1)],
)
def test_invalid_field_is_named(manager, field, value):
    assert list(post_template(manager, **{field: value}).json()["fieldErrors"]) == [field]


def test_area_of_another_course_is_not_found(factory, course, other_course_admin):
    area_id = str(create_area(factory, course).id)

    assert post_template(other_course_admin, areaId=area_id).status_code == 404


def test_starter_set_requires_a_certificate_for_spraying(client, session_factory, course, crew):
    async def create_starters():
        async with session_factory.begin() as session:
            await create_starter_templates(session, course_id=course.id)

    client.portal.call(create_starters)

    templates = crew.list_items("/task-templates")
    names = [template["name"] for template in templates if template["requiresCertificate"]]
    assert names == ["Spray fairways", "Spray greens"]


@pytest.mark.parametrize(
    ("task_type", "language", "expected_name"),
    [
        ("Mow greens", Language.SPANISH, "Cortar greens"),
        ("Mow greens", Language.ENGLISH, "Mow greens"),
        ("Fix the gate", Language.SPANISH, "Fix the gate"),
    ],
)
def test_only_starter_names_are_translated(task_type, language, expected_name):
    assert translate_task_type(task_type, language) == expected_name


def test_default_area_is_the_largest_group_of_the_area_kind(factory, course):
    greens = [create_area(factory, course, name=f"Green {number}") for number in (1, 2)]
    groups = [create_area_group(factory, course, members) for members in (greens[:1], greens)]

    area_id = find_default_area_id(TaskTemplate(area_kind=AreaKind.GREEN), greens + groups)

    assert area_id == groups[1].id
