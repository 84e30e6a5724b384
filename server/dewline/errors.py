"""API errors, and the handlers that give every failure the same JSON body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dewline.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_ERRORS = 20


class ErrorResponse(ApiModel):
    """The app maps code to the user's words. fieldErrors maps a field's path to a code."""

    code: str
    message: str
    field_errors: dict[str, str]


class ApiError(Exception):
    """A failure that the client can act on. Subclasses set status_code and code."""

    status_code = 400
    code = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.field_errors = field_errors
        self.headers = headers


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class InvalidTimeRangeError(InvalidInputError):
    code = "invalid_time_range"


def build_error_response(
    status_code: int,
    code: str,
    message: str,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors or {})
    return JSONResponse(body.model_dump(), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(
            error.status_code, error.code, str(error), error.field_errors, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first element of loc is "body", "query" or "path".
        details = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail
            for detail in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        }
        message = "; ".join(f"{path}: {detail['msg']}" for path, detail in details.items())
        field_errors = {path: detail["type"] for path, detail in details.items()}
        return build_error_response(422, InvalidInputError.code, message, field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> JSONResponse:
        if not isinstance(error.orig, UniqueViolation):
            raise error
        message = f"unique constraint {error.orig.diag.constraint_name} is violated"
        return build_error_response(409, ConflictError.code, message)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database operation failed: %s", error)
        return build_error_response(503, "database_unavailable", "database operation failed")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, so the server logs it.
        return build_error_response(500, "internal_error", "unhandled server exception")
