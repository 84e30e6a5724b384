"""Values for a field of the OpenAPI file: its edge cases, and a Hypothesis strategy."""

from datetime import UTC, date, datetime, time

from hypothesis import strategies as st

from tests.support.operations import OPENAPI

ANY_TYPE_EDGES = [None, [], {}, "", True]
NUMBER_EDGES = [float("nan"), float("inf"), 1e308, -1e308, 5e-324, 0, -1, 2**31, 2**63, 10**400]
EDGES_BY_KIND = {
    "number": NUMBER_EDGES,
    "integer": NUMBER_EDGES,
    "string": ["\x00", "a\x00b", "\ud800", "x" * 50_000, " ", "'; --", "%_\\", "a\r\nBcc: b", "😀"],
    "date": ["0001-01-01", "1970-01-01", "2099-12-31", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1970-01-01T00:00:00Z",
        "2026-06-15T10:00:00",
        "2026-06-16T10:00:00+23:59",
        "2099-12-31T23:59:59Z",
        "9999-12-31T23:59:59-23:59",
    ],
    "time": ["00:00", "23:59:59.999999", "24:00", "06:00+02:00"],
    "uuid": ["00000000-0000-0000-0000-000000000000", "\x00"],
}
STRATEGIES_BY_KIND = {
    "boolean": st.booleans(),
    "date": st.dates().map(date.isoformat),
    "date-time": st.datetimes(timezones=st.just(UTC)).map(datetime.isoformat),
    "time": st.times().map(time.isoformat),
    "uuid": st.uuids().map(str),
}


def resolve_schema(schema):
    """Follow references, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def get_kind(schema):
    return schema["format"] if schema.get("format") in EDGES_BY_KIND else schema.get("type")


def list_edge_values(schema, valid_value=None):
    """Return variants of valid_value that each have one edge case, at any depth."""
    schema = resolve_schema(schema)
    bounds = [schema[key] for key in ("minimum", "maximum") if key in schema]
    values = [
        *ANY_TYPE_EDGES,
        *bounds,
        *schema.get("enum", EDGES_BY_KIND.get(get_kind(schema), [])),
    ]
    if get_kind(schema) == "array":
        first_item, *other_items = valid_value or [None]
        item_schema = schema.get("items") or schema["prefixItems"][0]
        values += [[value, *other_items] for value in list_edge_values(item_schema, first_item)]
        values.append([first_item] * 2)
    fields = valid_value if isinstance(valid_value, dict) else {}
    field_schemas = schema.get("properties") or dict.fromkeys(
        fields, schema.get("additionalProperties")
    )
    for name, field_schema in field_schemas.items():
        values += [
            fields | {name: item} for item in list_edge_values(field_schema, fields.get(name))
        ]
    return values


def build_strategy(schema):
    schema = resolve_schema(schema)
    minimum, maximum = schema.get("minimum"), schema.get("maximum")
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match get_kind(schema):
        case "object" if "properties" not in schema:
            return st.dictionaries(
                build_strategy(schema["propertyNames"]),
                build_strategy(schema["additionalProperties"]),
                max_size=4,
            )
        case "object":
            fields = [
                st.tuples(st.just(name), build_strategy(field_schema))
                for name, field_schema in schema["properties"].items()
            ]
            return st.lists(st.one_of(fields), max_size=4).map(dict) if fields else st.just({})
        case "array":
            return st.lists(build_strategy(schema.get("items", {})), max_size=4)
        case "integer":
            return st.integers(minimum and int(minimum), maximum and int(maximum))
        case "number":
            return st.floats(minimum, maximum)
        case kind:
            return STRATEGIES_BY_KIND.get(kind, st.text())
