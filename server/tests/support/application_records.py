"""Builds and saves application records. fields use the API's names."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from dewline.application_records.models import ApplicationRecord
from dewline.clock import get_current_time


def build_times(*, hours_ago=0):
    """Return the startAt and endAt of a one-hour application that ended hours_ago."""
    end_at = get_current_time() - timedelta(hours=hours_ago)
    return {"startAt": (end_at - timedelta(hours=1)).isoformat(), "endAt": end_at.isoformat()}


def build_tank_fields():
    return {"id": str(uuid4()), "windKph": 8, "windDir": "SW", "tempC": 16} | build_times()


def build_tank_product(product, **fields):
    return {"productId": product["id"], "rate": 2, "rateUnit": f"{product['unit']}/ha"} | fields


def build_record_body(product, area, **fields):
    return build_tank_fields() | build_tank_product(product) | {"areaId": str(area.id)} | fields


def build_tank_mix_body(tank_products, areas, **fields):
    contents = {"products": tank_products, "areaIds": [str(area.id) for area in areas]}
    return build_tank_fields() | contents | fields


def create_application_record(operator, product, area, **fields):
    body = build_record_body(product, area, **fields)
    return operator.post("/application-records", json=body).raise_for_status().json()


def amend_application_record(user, record, **fields):
    body = {"reason": "Misread the jug"} | fields
    response = user.post(f"/application-records/{record['id']}/amendments", json=body)
    return response.raise_for_status().json()


def backdate_application_record(database, record, *, hours):
    """Move the record's time of receipt back. Past 24 hours, it is locked."""
    database.execute(
        update(ApplicationRecord)
        .where(ApplicationRecord.id == record["id"])
        .values(created_at=ApplicationRecord.created_at - timedelta(hours=hours))
    )
