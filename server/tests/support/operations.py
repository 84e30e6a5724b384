"""Sends the requests of dev/operations.py. A placeholder is an attribute of a CourseRecords."""

import json
from functools import partial

from dev.databases import SERVER_DIRECTORY
from dev.operations import OPERATIONS, build_request_arguments, replace_placeholders

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())


def resolve_template(template, records):
    return replace_placeholders(template, partial(getattr, records))


def send_request(user, route, path_values, body, query, file=None):
    return user.request(**build_request_arguments(route, path_values, body, query, file))


def send_operation(user, route, records, template=None):
    operation = OPERATIONS[route]
    values = resolve_template(template or operation.encode_template(), records)
    return send_request(user, route, *values, operation.file)
