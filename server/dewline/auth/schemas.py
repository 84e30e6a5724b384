from typing import Annotated

from pydantic import Field, StringConstraints

from dewline.schemas import NO_NUL_PATTERN, ApiModel, ShortText
from dewline.users.schemas import MAX_EMAIL_LENGTH, UserRead

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

EnteredEmail = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_lower=True, max_length=MAX_EMAIL_LENGTH, pattern=NO_NUL_PATTERN
    ),
]
EnteredPassword = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class LoginRequest(ApiModel):
    email: EnteredEmail
    password: EnteredPassword


class LoginResponse(ApiModel):
    session_token: str
    user: UserRead


class PasswordResetRequest(ApiModel):
    email: EnteredEmail


class PasswordSetRequest(ApiModel):
    one_time_token: ShortText
    password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword
