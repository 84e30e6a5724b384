"""Reads the cases that the app's tests share, for the rules that it repeats offline."""

import json

from dev.databases import SERVER_DIRECTORY

RULE_CASE_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "rule-cases"


def load_rule_cases(name):
    return json.loads((RULE_CASE_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
