import ast
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import dewline

SOURCE_DIRECTORY = Path(dewline.__file__).parent


def list_imported_packages(path):
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.ImportFrom) and node.module.startswith("dewline"):
            yield from (f"{node.module}.{alias.name}".split(".")[1] for alias in node.names)


def test_packages_have_no_import_cycle():
    imports_by_package = defaultdict(set)
    for path in SOURCE_DIRECTORY.rglob("*.py"):
        package = path.relative_to(SOURCE_DIRECTORY).with_suffix("").parts[0]
        imports_by_package[package] |= set(list_imported_packages(path)) - {package}

    # static_order raises a CycleError that names the packages of a cycle.
    import_order = list(TopologicalSorter(imports_by_package).static_order())

    assert import_order[-1] == "main"
