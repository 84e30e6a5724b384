def test_timezone_list_contains_city_names(admin):
    assert "Europe/Madrid" in admin.get("/timezones").json()["items"]


def test_timezone_list_omits_fixed_offsets(admin):
    assert "Etc/GMT+5" not in admin.get("/timezones").json()["items"]
