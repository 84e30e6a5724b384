"""Names imported areas and standard groups in the importing administrator's language."""

from collections import Counter, defaultdict
from string import ascii_uppercase

from dewline.areas.importing.features import ParsedArea
from dewline.areas.importing.name_parsing import parse_name
from dewline.areas.models import AreaKind, HoleRange
from dewline.users.models import Language

KIND_NAMES = {
    Language.ENGLISH: {
        AreaKind.GREEN: "Green",
        AreaKind.TEE: "Tee",
        AreaKind.FAIRWAY: "Fairway",
        AreaKind.ROUGH: "Rough",
        AreaKind.BUNKER: "Bunker",
        AreaKind.OTHER: "Area",
    },
    Language.SPANISH: {
        AreaKind.GREEN: "Green",
        AreaKind.TEE: "Tee",
        AreaKind.FAIRWAY: "Calle",
        AreaKind.ROUGH: "Rough",
        AreaKind.BUNKER: "Búnker",
        AreaKind.OTHER: "Zona",
    },
}
# In the order of HoleRange.
GROUP_NAMES = {
    Language.ENGLISH: {
        AreaKind.GREEN: ("All greens", "Front nine greens", "Back nine greens"),
        AreaKind.TEE: ("All tees", "Front nine tees", "Back nine tees"),
        AreaKind.FAIRWAY: ("All fairways", "Front nine fairways", "Back nine fairways"),
        AreaKind.ROUGH: ("All rough", "Front nine rough", "Back nine rough"),
        AreaKind.BUNKER: ("All bunkers", "Front nine bunkers", "Back nine bunkers"),
    },
    Language.SPANISH: {
        AreaKind.GREEN: ("Todos los greens", "Greens 1–9", "Greens 10–18"),
        AreaKind.TEE: ("Todos los tees", "Tees 1–9", "Tees 10–18"),
        AreaKind.FAIRWAY: ("Todas las calles", "Calles 1–9", "Calles 10–18"),
        AreaKind.ROUGH: ("Todo el rough", "Rough 1–9", "Rough 10–18"),
        AreaKind.BUNKER: ("Todos los búnkeres", "Búnkeres 1–9", "Búnkeres 10–18"),
    },
}


def get_group_name(kind: AreaKind, hole_range: HoleRange, language: Language) -> str:
    return GROUP_NAMES[language][kind][list(HoleRange).index(hole_range)]


def format_letters(index: int) -> str:
    """Return A for 0, Z for 25 and AA for 26. A digit would be read as a hole number."""
    quotient, remainder = divmod(index, len(ascii_uppercase))
    return (format_letters(quotient - 1) if quotient else "") + ascii_uppercase[remainder]


def format_area_name(area: ParsedArea, letters: str, language: Language) -> str:
    noun = KIND_NAMES[language][area.kind]
    parsed_name = parse_name(area.name)
    if area.kind == parsed_name.kind == AreaKind.OTHER:
        noun = parsed_name.kind_word.capitalize()
    if area.hole_number:
        return f"{noun} {area.hole_number}{letters}"
    name = f"{noun} {letters}".strip()
    return f"{name}, {area.hole_name}" if area.hole_name else name


def has_informative_name(area: ParsedArea) -> bool:
    """Return whether area.name is written for people and says more than a generated name."""
    parsed_name = parse_name(area.name)
    has_running_index = not area.hole_number and any(map(str.isdigit, parsed_name.words))
    is_numbered_kind = has_running_index and parsed_name.kind is not None
    return "_" not in area.name and (parsed_name.is_descriptive or is_numbered_kind)


def assign_names(areas: list[ParsedArea], language: Language) -> None:
    """Keep each name that is unique and informative. Name the rest "Green 7" or "Tee 7A"."""
    name_counts = Counter(area.name for area in areas)
    areas_by_base_name: dict[str, list[ParsedArea]] = defaultdict(list)
    for area in areas:
        if name_counts[area.name] > 1 or not has_informative_name(area):
            areas_by_base_name[format_area_name(area, "", language)].append(area)
    for siblings in areas_by_base_name.values():
        siblings.sort(key=lambda area: area.distance_to_green_m, reverse=True)
        for index, area in enumerate(siblings):
            letters = format_letters(index) if len(siblings) > 1 else ""
            area.name = format_area_name(area, letters, language)


def deduplicate_names(areas: list[ParsedArea], existing_names: list[str]) -> None:
    """Append " (2)", " (3)" and so on to each name that is already in use."""
    used_names = {name.casefold() for name in existing_names}
    for area in areas:
        base_name, copy_number = area.name, 1
        while area.name.casefold() in used_names:
            copy_number += 1
            area.name = f"{base_name} ({copy_number})"
        used_names.add(area.name.casefold())
