from dewline.errors import ApiError, ForbiddenError


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"


class AccountDisabledError(ForbiddenError):
    code = "account_disabled"
