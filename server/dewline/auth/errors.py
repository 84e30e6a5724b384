from dewline.errors import ApiError, ForbiddenError, InvalidInputError


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"


class AccountDisabledError(ForbiddenError):
    code = "account_disabled"


class InvalidTokenError(InvalidInputError):
    code = "invalid_token"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
