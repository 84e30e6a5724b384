"""One valid request for every operation of the API, with the lowest role that may send it.

A value such as "$area_id" is a placeholder, which the sender replaces with a value of its course.
"""

import json
import re
from collections.abc import Callable
from dataclasses import dataclass, field
from io import BytesIO
from typing import Any

from PIL import Image
from shapely.geometry import box, mapping

from dewline.database import JsonObject

PLACEHOLDER_PATTERN = re.compile(r"\$([a-z_]+)")


@dataclass(frozen=True)
class Operation:
    role: str
    # The values of the path's parameters, separated by spaces.
    path_values: str = ""
    body: JsonObject | None = None
    query: JsonObject = field(default_factory=dict)
    file: bytes | None = None

    def encode_template(self) -> str:
        return json.dumps([self.path_values, self.body, self.query])


def replace_placeholders(
    template: str, get_value: Callable[[str], str]
) -> tuple[str, JsonObject | None, JsonObject]:
    """Return the path values, the body and the query of an encoded template."""
    resolved_template = PLACEHOLDER_PATTERN.sub(lambda match: get_value(match[1]), template)
    path_values, body, query = json.loads(resolved_template)
    return path_values, body, query


def build_request_arguments(
    route: str, path_values: str, body: JsonObject | None, query: JsonObject, file: bytes | None
) -> dict[str, Any]:
    """Return the keyword arguments of httpx2.Client.request."""
    method, path = route.split()
    for value in path_values.split():
        path = re.sub(r"\{\w+\}", value, path, count=1)
    arguments = {"method": method, "url": path, "params": query}
    if file is not None:
        return {**arguments, "files": {"file": file}, "data": body}
    # json.dumps, unlike the client's own encoder, allows NaN and lone surrogates.
    content = None if body is None else json.dumps(body)
    return {**arguments, "content": content, "headers": {"Content-Type": "application/json"}}


def build_photo() -> bytes:
    output = BytesIO()
    Image.new("RGB", (64, 48), "green").save(output, "JPEG")
    return output.getvalue()


NEW_PASSWORD = "rye and poa 1234"
PLAN_DATE = "2027-06-14"
WORK_DATE = "2026-06-15"
SQUARE = mapping(box(-73.8922, 41.3242, -73.892, 41.3244))
GREEN = {"type": "Feature", "properties": {"golf": "green"}, "geometry": SQUARE}
COURSE_FILE = json.dumps({"type": "FeatureCollection", "features": [GREEN]}).encode()
REASON = {"reason": "Typo"}
FILTER = {"userId": "$user_id", "areaId": "$area_id"}
REPORT = {"type": "sprayRegister", "from": "2020-01-01", "to": "2099-01-01"}
TASK = {
    "type": "Mow",
    "start": "06:00",
    "durationMin": 60,
    "areaId": "$area_id",
    "assigneeId": "$user_id",
    "machineId": "$machine_id",
    "originalTaskId": "$task_id",
}
RATE = {"productId": "$product_id", "rate": 2, "rateUnit": "L/ha"}
EQUIPMENT = {"machineId": "$machine_id", "supervisorId": "$user_id"}
TANK = EQUIPMENT | {
    "taskId": "$task_id",
    "startAt": f"{WORK_DATE}T10:00:00Z",
    "endAt": f"{WORK_DATE}T11:00:00Z",
    "windKph": 8,
    "tempC": 16,
}
APPLICATION_CHANGES = RATE | EQUIPMENT | REASON | {"areaId": "$area_id"}
ISSUE = {"lat": 41, "lon": -73, "category": "equipment", "photoKeys": ["$media_id"]}
MACHINE_LOG = {"machineId": "$machine_id", "taskId": "$task_id", "minutes": 60}
MEASUREMENT = {"areaId": "$area_id", "type": "greenSpeedFt", "value": 10}
TEMPLATE = {"name": "$unused_name", "icon": "roller", "durationMin": 60, "areaId": "$area_id"}
ABSENCE = {"userId": "$user_id", "startDate": PLAN_DATE, "endDate": PLAN_DATE}

OPERATIONS = {
    "GET /health": Operation("anonymous"),
    "POST /auth/login": Operation("anonymous", body={"email": "$email", "password": "$password"}),
    "POST /auth/reset": Operation("anonymous", body={"email": "$email"}),
    "POST /auth/password": Operation(
        "anonymous", body={"oneTimeToken": "$invitation_token", "password": NEW_PASSWORD}
    ),
    "POST /auth/logout": Operation("crew"),
    "POST /me/password": Operation(
        "crew", body={"currentPassword": "$password", "newPassword": NEW_PASSWORD}
    ),
    "GET /me": Operation("crew"),
    "PATCH /me": Operation("crew", body={"language": "es"}),
    "GET /course": Operation("crew"),
    "PATCH /course": Operation("admin", body={"logoKey": "$media_id", "boundary": SQUARE}),
    "GET /timezones": Operation("admin"),
    "GET /users": Operation("manager"),
    "POST /users": Operation("admin", body={"name": "Ben", "email": "$unused_name@example.com"}),
    "POST /users/import": Operation("admin", query={"dryRun": True}, file=b"Name,Email\nA,a@b.io"),
    "POST /users/{id}/invitation": Operation("admin", "$invited_user_id"),
    "POST /users/{id}/reset-token": Operation("admin", "$user_id"),
    "PATCH /users/{id}": Operation("admin", "$user_id", {"name": "Ben"}),
    "GET /import-templates/{kind}": Operation("admin", "users"),
    "GET /areas": Operation("crew"),
    "POST /areas": Operation("admin", body={"name": "Practice", "memberIds": ["$area_id"]}),
    "POST /areas/import": Operation("admin", file=COURSE_FILE),
    "PATCH /areas/{id}": Operation("admin", "$group_id", {"memberIds": ["$area_id"]}),
    "GET /machines": Operation("crew"),
    "POST /machines": Operation("admin", body={"name": "Roller"}),
    "POST /machines/import": Operation("admin", file=b"Name,Hour meter\nRoller,12.5"),
    "PATCH /machines/{id}": Operation("admin", "$machine_id", {"name": "Roller"}),
    "GET /machines/{id}/services": Operation("manager", "$machine_id"),
    "POST /machines/{id}/services": Operation(
        "manager", "$machine_id", {"date": WORK_DATE, "hourMeter": 90}
    ),
    "DELETE /machines/{id}/services/{service_id}": Operation("manager", "$machine_id $service_id"),
    "GET /products": Operation("crew"),
    "POST /products": Operation(
        "admin", body={"name": "Iron", "unit": "L", "maxRatePerHa": 5, "reEntryHours": 0}
    ),
    "POST /products/import": Operation("admin", file=b"Name,Max rate,Unit,REI\nIron,5,L/ha,0"),
    "PATCH /products/{id}": Operation("admin", "$product_id", {"name": "Iron"}),
    "POST /media": Operation("crew", body={}, file=build_photo()),
    "GET /media/{key}": Operation("crew", "$media_id"),
    "GET /plans": Operation("crew", query={"date": PLAN_DATE}),
    "POST /plans": Operation("manager", body={"date": PLAN_DATE}),
    "PATCH /plans": Operation(
        "manager", body={"updatesByPlanId": {"$plan_id": {"notice": "Frost"}}}
    ),
    "PATCH /plans/{id}": Operation(
        "manager", "$plan_id", {"upsertTasks": [TASK | {"issueId": "$issue_id"}]}
    ),
    "POST /plans/{id}/publish": Operation("manager", "$plan_id"),
    "PATCH /tasks/{id}": Operation("crew", "$task_id", {"status": "done"}),
    "GET /task-templates": Operation("crew"),
    "POST /task-templates": Operation("manager", body=TEMPLATE),
    "PATCH /task-templates/{id}": Operation("manager", "$template_id", {"areaId": "$area_id"}),
    "GET /absences": Operation("manager", query={"userId": "$user_id"}),
    "POST /absences": Operation("manager", body=ABSENCE),
    "PATCH /absences/{id}": Operation("manager", "$absence_id", {"startDate": PLAN_DATE}),
    "DELETE /absences/{id}": Operation("manager", "$absence_id"),
    "GET /ai/capabilities": Operation("manager"),
    "POST /ai/draft": Operation("manager", body={"planId": "$plan_id"}),
    "GET /time-entries": Operation("crew", query=FILTER),
    "POST /time-entries": Operation(
        "crew", body={"userId": "$user_id", "clockIn": f"{WORK_DATE}T10:00:00Z"}
    ),
    "GET /time-entries/{id}": Operation("crew", "$time_entry_id"),
    "PATCH /time-entries/{id}": Operation("manager", "$time_entry_id", REASON),
    "DELETE /time-entries/{id}": Operation("manager", "$time_entry_id", query=REASON),
    "POST /time-entries/{id}/clock-out": Operation(
        "crew", "$time_entry_id", {"clockOut": f"{WORK_DATE}T18:00:00Z"}
    ),
    "POST /time-entries/{id}/review": Operation("manager", "$time_entry_id", {}),
    "POST /push-tokens": Operation("crew"),
    "GET /notifications": Operation("crew"),
    "POST /notifications/read": Operation("crew", body={"ids": []}),
    "GET /notifications/stream": Operation("crew"),
    "GET /snapshot": Operation("crew", query={"plansFrom": PLAN_DATE}),
    "GET /dashboard": Operation("manager"),
    "GET /weather": Operation("crew"),
    "GET /weather/hours": Operation("crew"),
    "GET /issues": Operation("crew", query=FILTER),
    "POST /issues": Operation("crew", body=ISSUE | {"machineId": "$machine_id"}),
    "GET /issues/{id}": Operation("crew", "$issue_id"),
    "PATCH /issues/{id}": Operation("crew", "$issue_id", REASON | {"machineId": "$machine_id"}),
    "DELETE /issues/{id}": Operation("manager", "$issue_id", query=REASON),
    "GET /issues/{id}/events": Operation("crew", "$issue_id"),
    "POST /issues/{id}/task": Operation("manager", "$issue_id", TASK | {"planId": "$plan_id"}),
    "GET /issues/{id}/task": Operation("crew", "$converted_issue_id"),
    "GET /application-records": Operation("crew", query=FILTER),
    "POST /application-records": Operation("crew", body=TANK | RATE | {"areaId": "$area_id"}),
    "GET /application-records/{id}": Operation("crew", "$application_id"),
    "PATCH /application-records/{id}": Operation("crew", "$application_id", APPLICATION_CHANGES),
    "DELETE /application-records/{id}": Operation("crew", "$application_id", query=REASON),
    "POST /application-records/{id}/amendments": Operation(
        "crew", "$application_id", APPLICATION_CHANGES
    ),
    "GET /tank-mixes": Operation("crew"),
    "POST /tank-mixes": Operation(
        "crew", body=TANK | {"areaIds": ["$area_id"], "products": [RATE]}
    ),
    "GET /tank-mixes/{id}": Operation("crew", "$application_id"),
    "GET /restrictions": Operation("crew"),
    "GET /treatment-status": Operation("crew"),
    "GET /certificate-holders": Operation("crew"),
    "GET /machine-logs": Operation("crew", query={"machineId": "$machine_id"}),
    "POST /machine-logs": Operation("crew", body=MACHINE_LOG),
    "GET /machine-logs/{id}": Operation("crew", "$machine_log_id"),
    "PATCH /machine-logs/{id}": Operation(
        "crew", "$machine_log_id", REASON | {"machineId": "$machine_id"}
    ),
    "DELETE /machine-logs/{id}": Operation("crew", "$machine_log_id", query=REASON),
    "GET /measurements": Operation("crew", query=FILTER),
    "POST /measurements": Operation("crew", body=MEASUREMENT),
    "POST /measurement-batches": Operation("crew", body={"items": [MEASUREMENT]}),
    "GET /measurements/{id}": Operation("crew", "$measurement_id"),
    "PATCH /measurements/{id}": Operation(
        "crew", "$measurement_id", REASON | {"areaId": "$area_id"}
    ),
    "DELETE /measurements/{id}": Operation("crew", "$measurement_id", query=REASON),
    "GET /measurement-targets": Operation("crew"),
    "PUT /measurement-targets/{type}": Operation(
        "manager", "greenSpeedFt", {"minimum": 9, "maximum": 11}
    ),
    "DELETE /measurement-targets/{type}": Operation("manager", "greenSpeedFt"),
    "GET /summaries/hours": Operation("crew", query=FILTER),
    "GET /summaries/machines": Operation("crew", query={"machineId": "$machine_id"}),
    "GET /summaries/applications": Operation("crew", query=FILTER),
    "GET /summaries/measurements": Operation("crew", query=FILTER),
    "GET /audit-entries": Operation("manager", query={"recordId": "$issue_id"}),
    "GET /reports/readiness": Operation("manager", query=REPORT | FILTER),
    "GET /reports": Operation("manager", query=REPORT | FILTER | {"format": "csv"}),
}
