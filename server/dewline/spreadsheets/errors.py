from enum import StrEnum

from dewline.errors import InvalidInputError


class CellErrorCode(StrEnum):
    MISSING_COLUMN = "missing_column"
    DUPLICATE_COLUMN = "duplicate_column"
    MISSING_VALUE = "missing_value"
    EXTRA_CELL = "extra_cell"
    UNBALANCED_QUOTE = "unbalanced_quote"
    INVALID_VALUE = "invalid_value"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NOT_INTEGER = "not_integer"
    OUT_OF_RANGE = "out_of_range"
    TOO_LONG = "too_long"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    UNEXPECTED_DATE = "unexpected_date"
    INVALID_TIME = "invalid_time"
    INVALID_TIME_RANGE = "invalid_time_range"
    UNKNOWN_CHOICE = "unknown_choice"
    DUPLICATE_ROW = "duplicate_row"
    EMAIL_TAKEN = "email_taken"


class CellParseError(ValueError):
    def __init__(self, code: CellErrorCode, text: str) -> None:
        super().__init__(f"{code}: {text!r}")
        self.code = code


class MalformedCsvError(ValueError):
    def __init__(self, row_number: int) -> None:
        super().__init__(f"row {row_number} is not valid CSV")
        self.row_number = row_number


class HeaderNotFoundError(InvalidInputError):
    code = "header_not_found"


class NoRowsError(InvalidInputError):
    code = "no_rows"


class TooManyRowsError(InvalidInputError):
    code = "too_many_rows"


class InvalidRowsError(InvalidInputError):
    code = "invalid_rows"
