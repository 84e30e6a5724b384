from sqlalchemy import event
from sqlalchemy.exc import OperationalError


def test_validation_error_names_the_field(admin):
    response = admin.post("/machines", json={"name": "Triplex 1", "hourMeter": -1})

    assert response.json()["fieldErrors"] == {"hourMeter": "greater_than_equal"}


def test_nul_character_is_rejected(admin):
    assert admin.post("/machines", json={"name": "a\x00b"}).status_code == 422


def test_unknown_route_has_the_error_body(client):
    assert client.get("/unknown").json()["code"] == "not_found"


def test_failed_commit_is_not_acknowledged(admin, session_factory):
    def fail_commit(_connection):
        raise OperationalError("COMMIT", None, ConnectionError("connection lost"))

    engine = session_factory.kw["bind"].sync_engine
    event.listen(engine, "commit", fail_commit)
    response = admin.post("/machines", json={"name": "Triplex 1"})
    event.remove(engine, "commit", fail_commit)

    assert response.status_code == 503
