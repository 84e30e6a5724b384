import pytest


@pytest.mark.parametrize(
    ("field", "value"), [("name", "María García"), ("language", "es"), ("sprayCertNo", "C3-1")]
)
def test_user_updates_a_profile_field(crew, field, value):
    crew.patch("/me", json={field: value})

    assert crew.get("/me").json()[field] == value


def test_user_cannot_change_own_role(crew):
    crew.patch("/me", json={"role": "admin"})

    assert crew.get("/me").json()["role"] == "crew"
