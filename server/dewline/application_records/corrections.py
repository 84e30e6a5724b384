"""Edits and deletes unlocked records, and amends locked ones."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import RestrictViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records import rules, snapshots
from dewline.application_records.errors import AlreadyAmendedError, RecordLockedError
from dewline.application_records.models import ApplicationRecord
from dewline.application_records.queries import get_visible_record
from dewline.application_records.restrictions import notify_restriction
from dewline.application_records.schemas import (
    AmendmentCreate,
    ApplicationRecordChanges,
    ApplicationRecordRead,
    ApplicationRecordUpdate,
)
from dewline.application_records.validation import finalize_records, validate_rate
from dewline.audit.corrections import authorize_change
from dewline.audit.service import add_audit_entry
from dewline.clock import get_current_time
from dewline.courses.models import Course
from dewline.errors import ConflictError
from dewline.machines.models import Machine
from dewline.products.models import Product
from dewline.scoping import get_course_record, get_optional_course_record
from dewline.users.models import User

EDITABLE_FIELDS = set(ApplicationRecordChanges.model_fields) - {"acknowledged_warnings"}
RATE_FIELDS = {"product_id", "rate", "rate_unit"}
TOTAL_QUANTITY_INPUTS = {"rate", "rate_unit", "area_id", "area_treated_m2"}


@contextmanager
def translate_trigger_error(record_id: UUID) -> Iterator[None]:
    """The trigger can refuse a record that locked, or was amended, after it was read."""
    try:
        yield
    except IntegrityError as error:
        if isinstance(error.orig, RestrictViolation):
            raise RecordLockedError(f"record {record_id} is locked") from error
        raise


async def copy_changed_references(
    session: AsyncSession,
    *,
    course: Course,
    record: ApplicationRecord,
    changes: ApplicationRecordChanges,
    changed_fields: set[str],
) -> None:
    """Copy the details of a different area, machine or supervisor. The others keep their copy."""
    if "area_id" in changed_fields:
        [snapshot] = await snapshots.load_area_snapshots(
            session, course=course, area_ids=[changes.area_id]
        )
        snapshots.copy_area(record, snapshot)
        record.area_treated_m2 = snapshot.area.size_m2
    if "machine_id" in changed_fields:
        machine = await get_optional_course_record(
            session, Machine, course_id=course.id, record_id=changes.machine_id
        )
        snapshots.copy_machine(record, machine)
    if "supervisor_id" in changed_fields:
        supervisor = await get_optional_course_record(
            session, User, course_id=course.id, record_id=changes.supervisor_id
        )
        snapshots.copy_supervisor(record, supervisor)


async def apply_record_changes(
    session: AsyncSession,
    *,
    course: Course,
    record: ApplicationRecord,
    changes: ApplicationRecordChanges,
) -> None:
    values = changes.model_dump(include=EDITABLE_FIELDS, exclude_unset=True, by_alias=False)
    changed_fields = {name for name, value in values.items() if getattr(record, name) != value}
    product = await get_course_record(
        session, Product, course_id=course.id, record_id=changes.product_id or record.product_id
    )
    if "product_id" in changed_fields:
        snapshots.copy_product(record, product)
    await copy_changed_references(
        session, course=course, record=record, changes=changes, changed_fields=changed_fields
    )
    for name, value in values.items():
        setattr(record, name, value)

    if "cert_no" in changed_fields:
        record.cert_expiry = None  # It belonged to the replaced number.
    if changed_fields & RATE_FIELDS:
        validate_rate(record, product)
        record.max_rate_per_ha = product.max_rate_per_ha
    if changed_fields & TOTAL_QUANTITY_INPUTS and "total_qty" not in values:
        record.total_qty = rules.calculate_total_quantity(
            record.rate, record.rate_unit, record.area_treated_m2
        )
    record.acknowledged_warnings = list(
        dict.fromkeys([*record.acknowledged_warnings, *changes.acknowledged_warnings])
    )
    await finalize_records(session, course=course, records=[record])


def extends_restriction(before: ApplicationRecordRead, record: ApplicationRecord) -> bool:
    return (
        before.voided
        or record.restricted_until > before.restricted_until
        or not set(record.member_area_ids) <= set(before.member_area_ids)
    )


async def get_unlocked_record(
    session: AsyncSession, *, user: User, record_id: UUID
) -> ApplicationRecord:
    record = await get_visible_record(session, user=user, record_id=record_id, for_update=True)
    if record.locked:
        raise RecordLockedError(f"record {record_id} is locked")
    return record


async def update_record(
    session: AsyncSession, *, user: User, record_id: UUID, changes: ApplicationRecordUpdate
) -> ApplicationRecord:
    record = await get_unlocked_record(session, user=user, record_id=record_id)
    before = ApplicationRecordRead.model_validate(record)
    authorize_change(user=user, record=record, reason=changes.reason)
    with translate_trigger_error(record_id):
        await apply_record_changes(session, course=user.course, record=record, changes=changes)
        await session.flush()
    after = ApplicationRecordRead.model_validate(record)
    add_audit_entry(
        session, user=user, record=record, before=before, after=after, reason=changes.reason
    )
    if extends_restriction(before, record):
        await notify_restriction(session, course_id=user.course_id, records=[record])
    return record


async def delete_record(
    session: AsyncSession, *, user: User, record_id: UUID, reason: str | None
) -> None:
    record = await get_unlocked_record(session, user=user, record_id=record_id)
    before = ApplicationRecordRead.model_validate(record)
    authorize_change(user=user, record=record, reason=reason)
    add_audit_entry(session, user=user, record=record, before=before, after=None, reason=reason)
    with translate_trigger_error(record_id):
        await session.delete(record)
        await session.flush()


def build_amendment(
    original: ApplicationRecord, *, author: User, body: AmendmentCreate
) -> ApplicationRecord:
    columns = ApplicationRecord.__table__.columns
    amendment = ApplicationRecord(
        **{column.key: getattr(original, column.key) for column in columns}
    )
    amendment.id = body.id
    amendment.created_at = get_current_time()
    amendment.amends_id = original.id
    amendment.amended_by_id = None
    amendment.amendment_reason = body.reason
    amendment.amendment_author_name = author.name
    if "voided" in body.model_fields_set:
        amendment.voided = body.voided
    return amendment


async def amend_record(
    session: AsyncSession, *, user: User, record_id: UUID, body: AmendmentCreate
) -> ApplicationRecord:
    """Store a corrected copy of the record, which itself is never written.

    A record that has not locked yet is accepted, since the phone's clock may be ahead.
    """
    original = await get_visible_record(session, user=user, record_id=record_id, for_update=True)
    if original.id == body.id:
        raise ConflictError(f"id {body.id} is in use")
    if original.amended_by_id == body.id:
        return await get_visible_record(session, user=user, record_id=body.id)
    if original.amended_by_id:
        raise AlreadyAmendedError(f"record {record_id} has amendment {original.amended_by_id}")

    amendment = build_amendment(original, author=user, body=body)
    authorize_change(user=user, record=amendment, reason=body.reason)
    await apply_record_changes(session, course=user.course, record=amendment, changes=body)
    session.add(amendment)
    await session.flush()

    before = ApplicationRecordRead.model_validate(original)
    after = ApplicationRecordRead.model_validate(amendment)
    # Each copy's history shows the change.
    for record in (original, amendment):
        add_audit_entry(
            session, user=user, record=record, before=before, after=after, reason=body.reason
        )
    if extends_restriction(before, amendment):
        await notify_restriction(session, course_id=user.course_id, records=[amendment])
    return amendment
