"""Parses names such as "7th green", "Calle hoyo 3" and "erin_hills_hole_1_tee"."""

import re
from dataclasses import dataclass
from functools import lru_cache

from dewline.areas.models import AreaKind

# In order of precedence: a "fairway bunker" is a bunker, and a "green surround" is not a green.
KIND_WORDS = {
    AreaKind.BUNKER: {"bunker", "bunkers", "búnker", "búnkeres", "sand", "trap", "traps"},
    AreaKind.OTHER: {
        *("water", "hazard", "hazards", "pond", "lake", "creek", "agua", "lago"),
        *("approach", "approaches", "apron", "collar", "fringe", "surround", "surrounds"),
    },
    AreaKind.ROUGH: {"rough", "roughs"},
    AreaKind.TEE: {"tee", "tees", "teebox", "salida", "salidas"},
    AreaKind.FAIRWAY: {"fairway", "fairways", "fwy", "calle", "calles"},
    AreaKind.GREEN: {"green", "greens", "greenes"},
}
ALL_KIND_WORDS = set[str]().union(*KIND_WORDS.values())
HOLE_WORDS = {"hole", "hoyo", "h"}
ORDINAL_SUFFIXES = {"st", "nd", "rd", "th"}
FILLER_WORDS = {"no", "box", "de", "del", "untitled", "polygon"}
BOUNDARY_WORDS = {"boundary", "perimeter", "límite", "limite", "perímetro", "perimetro"}
PRACTICE_WORDS = {"practice", "putting", "chipping", "range", "nursery", "práctica", "prácticas"}
NINE_WORDS = {"front", "back", "ida", "vuelta"}
# A larger number with no "hole" before it is more probably a running index.
MAX_IMPLIED_HOLE_NUMBER = 36

# Runs of digits or letters. A lower-case letter before an upper-case one ends a word.
CAMEL_CASE_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])")
WORD_PATTERN = re.compile(r"[0-9]+|[^\W\d_]+")
HOLE_NUMBER_PATTERN = re.compile(r"0?[1-9][0-9]?")


@dataclass(frozen=True)
class ParsedName:
    words: tuple[str, ...]
    kind: AreaKind | None
    kind_word: str
    # From "hole 7".
    explicit_hole_number: int | None
    # From "green 7", "7th green" or "7".
    implied_hole_number: int | None
    # The text before "hole 7", if the kind follows it.
    prefix: str

    @property
    def is_descriptive(self) -> bool:
        """Whether the name says more than a kind and a number."""
        generic_words = ALL_KIND_WORDS | HOLE_WORDS | ORDINAL_SUFFIXES | FILLER_WORDS
        return len(ALL_KIND_WORDS.intersection(self.words)) > 1 or any(
            not word.isdigit() and word not in generic_words for word in self.words
        )

    @property
    def has_hole_number(self) -> bool:
        return bool(self.explicit_hole_number or self.implied_hole_number)

    @property
    def is_hole_only(self) -> bool:
        return self.has_hole_number and not self.kind and not self.is_descriptive

    @property
    def is_boundary(self) -> bool:
        return not self.has_hole_number and not BOUNDARY_WORDS.isdisjoint(self.words)

    @property
    def is_practice_area(self) -> bool:
        return not PRACTICE_WORDS.isdisjoint(self.words)

    @property
    def may_name_course(self) -> bool:
        is_subdivision = self.has_hole_number or not NINE_WORDS.isdisjoint(self.words)
        return self.is_descriptive and not is_subdivision


def find_kind(words: tuple[str, ...]) -> tuple[AreaKind | None, str]:
    """Return the kind that words name, and the word that names it."""
    if words and words[-1] in ALL_KIND_WORDS and ALL_KIND_WORDS.issuperset(words):
        # In a compound such as "Lake tee", the last noun is the head.
        words = words[-1:]
    for kind, kind_words in KIND_WORDS.items():
        for word in words:
            if word in kind_words:
                return kind, word
    return None, ""


def find_hole_word_index(words: tuple[str, ...]) -> int | None:
    for index, word in enumerate(words[:-1]):
        if word in HOLE_WORDS and HOLE_NUMBER_PATTERN.fullmatch(words[index + 1]):
            return index
    return None


def find_implied_hole_number(words: tuple[str, ...]) -> int | None:
    numbers = [int(word) for word in words if HOLE_NUMBER_PATTERN.fullmatch(word)]
    other_words = {word for word in words if not word.isdigit()} - ORDINAL_SUFFIXES - HOLE_WORDS
    if other_words and (other_words.isdisjoint(ALL_KIND_WORDS) or other_words & PRACTICE_WORDS):
        return None
    return numbers[0] if numbers and numbers[0] <= MAX_IMPLIED_HOLE_NUMBER else None


@lru_cache(maxsize=1024)
def parse_name(name: str) -> ParsedName:
    words = tuple(WORD_PATTERN.findall(CAMEL_CASE_PATTERN.sub(" ", name).lower()))
    kind, kind_word = find_kind(tuple(word for word in words if not word.isdigit()))
    explicit_hole_number, prefix = None, ""
    hole_index = find_hole_word_index(words)
    if hole_index is not None:
        explicit_hole_number = int(words[hole_index + 1])
        # In "sand_hills_hole_1_green", the words before the hole name the course.
        trailing_kind, trailing_word = find_kind(words[hole_index + 2 :])
        if trailing_kind:
            kind, kind_word = trailing_kind, trailing_word
            prefix = " ".join(words[:hole_index]).title()
    return ParsedName(
        words=words,
        kind=kind,
        kind_word=kind_word,
        explicit_hole_number=explicit_hole_number,
        implied_hole_number=find_implied_hole_number(words),
        prefix=prefix,
    )


def remove_boundary_words(name: str) -> str:
    """Return "North course" for "North course boundary", and nothing for "Boundary 2"."""
    if not parse_name(name).is_boundary:
        return name
    words = name.replace("_", " ").split()
    return " ".join(
        word for word in words if word.lower() not in BOUNDARY_WORDS and not word.isdigit()
    )
