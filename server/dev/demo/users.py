from datetime import time, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import DEV_ACCOUNTS, get_dev_password_hash
from dewline.clock import get_current_date
from dewline.courses.models import Course
from dewline.users.models import Role, User

WEEKDAYS = [1, 2, 3, 4, 5]
TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6]
SUNDAY_TO_THURSDAY = [1, 2, 3, 4, 7]
EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

# With the crew login of dev/accounts.json, these make 14.
WORKING_DAYS_BY_CREW_NAME = {
    "Tom Olsen": WEEKDAYS,
    "Luis Peña": TUESDAY_TO_SATURDAY,
    "Priya Nair": WEEKDAYS,
    "Callum Reid": SUNDAY_TO_THURSDAY,
    "Diego Ramírez": WEEKDAYS,
    "Hannah Brooks": TUESDAY_TO_SATURDAY,
    "Kofi Mensah": SUNDAY_TO_THURSDAY,
    "Ewa Kowalska": WEEKDAYS,
    "Jack Donnelly": TUESDAY_TO_SATURDAY,
    "Rosa Jiménez": SUNDAY_TO_THURSDAY,
    "Ben Carter": WEEKDAYS,
    "Noor Haddad": TUESDAY_TO_SATURDAY,
    "Owen Pryce": SUNDAY_TO_THURSDAY,
}
# Certificate number, and days until it expires.
CERTIFICATES_BY_NAME = {
    DEV_ACCOUNTS[Role.MANAGER].name: ("C3-804417", 700),
    DEV_ACCOUNTS[Role.CREW].name: ("C3-881204", 420),
    "Priya Nair": ("C3-872930", 610),
    "Tom Olsen": ("C3-790358", 21),
}


def is_test_login(user: User) -> bool:
    return any(account.email == user.email for account in DEV_ACCOUNTS.values())


async def seed_users(session: AsyncSession, *, course: Course) -> None:
    # The test logins work every day, so that their Today is never empty.
    users = [
        User(name=account.name, email=account.email, role=role, working_days=EVERY_DAY)
        for role, account in DEV_ACCOUNTS.items()
    ]
    for name, working_days in WORKING_DAYS_BY_CREW_NAME.items():
        email = f"{name.split()[0].lower()}@example.com"
        users.append(User(name=name, email=email, role=Role.CREW, working_days=working_days))
    for user in users:
        user.course = course
        user.password_hash = get_dev_password_hash()
        user.shift_start, user.shift_end = time(5, 30), time(13, 30)
        if user.name in CERTIFICATES_BY_NAME:
            user.spray_cert_no, valid_days = CERTIFICATES_BY_NAME[user.name]
            user.spray_cert_expiry = get_current_date(course.timezone) + timedelta(days=valid_days)
    session.add_all(users)
    await session.flush()
