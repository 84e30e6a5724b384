def build_measurement(area, **fields):
    return {"areaId": str(area.id), "type": "greenSpeedFt", "value": 10.5} | fields


def create_measurement(user, area, **fields):
    """Record a green speed of 10.5 ft now. fields use the API's names."""
    response = user.post("/measurements", json=build_measurement(area, **fields))
    return response.raise_for_status().json()
