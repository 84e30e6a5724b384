from concurrent.futures import ThreadPoolExecutor

from dewline.users.models import Role

KEY_HEADER = {"Idempotency-Key": "key-1"}


def post_machine(user, name="Triplex 1"):
    return user.post("/machines", json={"name": name}, headers=KEY_HEADER)


def test_repeated_key_returns_the_first_response(admin):
    first_response = post_machine(admin)

    repeated_response = post_machine(admin)

    assert (repeated_response.status_code, repeated_response.json()) == (201, first_response.json())


def test_concurrent_requests_with_one_key_apply_once(admin):
    with ThreadPoolExecutor(10) as executor:
        list(executor.map(lambda _: post_machine(admin), range(10)))

    assert len(admin.list_items("/machines")) == 1


def test_keys_are_stored_per_user(factory, course, admin):
    post_machine(admin)

    response = post_machine(factory.create_user(course, role=Role.ADMIN), name="Triplex 2")

    assert response.json()["name"] == "Triplex 2"


def test_rejected_write_does_not_consume_its_key(admin):
    post_machine(admin, name="")

    assert post_machine(admin).json()["name"] == "Triplex 1"
