"""Builds the parts of an import's result."""

from dewline.areas.importing.features import ParsedArea, SkipCounts
from dewline.areas.importing.schemas import AreaKindTotal, ImportedArea, SkippedFeatures
from dewline.areas.models import AreaKind
from dewline.courses.outlines import convert_to_geometry

MAX_SKIPPED_ENTRY_COUNT = 100


def describe_areas(areas: list[ParsedArea]) -> list[ImportedArea]:
    return [
        ImportedArea(
            name=area.name,
            kind=area.kind,
            hole_number=area.hole_number,
            polygon=convert_to_geometry(area.outline),
            size_m2=area.size_m2,
        )
        for area in areas
    ]


def calculate_kind_totals(areas: list[ParsedArea]) -> list[AreaKindTotal]:
    sizes_by_kind = {
        kind: [area.size_m2 for area in areas if area.kind == kind] for kind in AreaKind
    }
    return [
        AreaKindTotal(kind=kind, count=len(sizes), size_m2=sum(sizes))
        for kind, sizes in sizes_by_kind.items()
        if sizes
    ]


def list_skipped_features(skip_counts: SkipCounts) -> list[SkippedFeatures]:
    return [
        SkippedFeatures(reason=reason, label=label, count=count)
        for (reason, label), count in skip_counts.most_common(MAX_SKIPPED_ENTRY_COUNT)
    ]
