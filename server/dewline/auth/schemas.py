from typing import Annotated

from pydantic import Field, StringConstraints

from dewline.schemas import NO_NUL_PATTERN, ApiModel
from dewline.users.schemas import UserRead

MAX_PASSWORD_LENGTH = 256

EnteredEmail = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=NO_NUL_PATTERN),
]


class LoginRequest(ApiModel):
    email: EnteredEmail
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class LoginResponse(ApiModel):
    session_token: str
    user: UserRead
