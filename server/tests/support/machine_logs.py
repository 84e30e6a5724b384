def post_machine_log(user, machine, **fields):
    return user.post("/machine-logs", json={"machineId": machine["id"]} | fields)


def create_machine_log(user, machine, **fields):
    """Log 60 minutes, unless fields has minutes or both readings. fields use the API's names."""
    return post_machine_log(user, machine, **{"minutes": 60} | fields).raise_for_status().json()
