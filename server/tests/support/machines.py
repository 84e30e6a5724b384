def create_machine(admin, **fields):
    """Create a greens mower whose meter reads 100 h. fields use the API's names."""
    defaults = {"name": "Triplex 1", "category": "greensMower", "hourMeter": 100}
    return admin.post("/machines", json=defaults | fields).raise_for_status().json()


def get_machine(user, machine):
    return next(item for item in user.list_items("/machines") if item["id"] == machine["id"])
