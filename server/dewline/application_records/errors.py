from dewline.errors import ConflictError, InvalidInputError


class RateExceedsMaximumError(InvalidInputError):
    code = "rate_exceeds_maximum"


class RateUnitMismatchError(InvalidInputError):
    code = "rate_unit_mismatch"


class WarningNotAcknowledgedError(InvalidInputError):
    """fieldErrors has the name of each warning that acknowledgedWarnings lacks."""

    code = "warning_not_acknowledged"


class OverlappingAreasError(InvalidInputError):
    code = "overlapping_areas"


class EmptyAreaError(InvalidInputError):
    code = "area_has_no_size"


class RecordLockedError(ConflictError):
    code = "record_locked"


class AlreadyAmendedError(ConflictError):
    code = "already_amended"
