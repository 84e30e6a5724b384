"""The test logins of dev/accounts.json."""

from functools import cache

from pydantic import BaseModel, TypeAdapter

from dev.databases import SERVER_DIRECTORY
from dewline.auth.passwords import password_hasher
from dewline.users.models import Role


class DevAccount(BaseModel):
    name: str
    email: str
    password: str


DEV_ACCOUNTS = TypeAdapter(dict[Role, DevAccount]).validate_json(
    (SERVER_DIRECTORY.parent / "dev" / "accounts.json").read_bytes()
)
# All test logins share one password, so it is hashed once.
DEV_PASSWORD = DEV_ACCOUNTS[Role.CREW].password


@cache
def get_dev_password_hash() -> str:
    return password_hasher.hash(DEV_PASSWORD)
