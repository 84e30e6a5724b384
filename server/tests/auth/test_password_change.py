from tests.support.users import NEW_PASSWORD, get_error, post_login, post_password_change


def test_change_sets_the_new_password(client, crew):
    post_password_change(crew)

    assert post_login(client, crew.user.email, NEW_PASSWORD).status_code == 200


def test_change_keeps_the_current_session(crew):
    post_password_change(crew).raise_for_status()

    assert crew.get("/me").status_code == 200


def test_change_revokes_other_sessions(factory, crew):
    other_device = factory.create_session(crew.user)

    post_password_change(crew)

    assert other_device.get("/me").status_code == 401


def test_wrong_current_password_is_rejected(crew):
    assert get_error(post_password_change(crew, "wrong")) == (422, "incorrect_password")


def test_wrong_current_password_changes_nothing(client, crew):
    post_password_change(crew, "wrong")

    assert post_login(client, crew.user.email).status_code == 200
