from sqlalchemy import select

from dewline.audit.models import AuditEntry


def get_audit_entry(database, record):
    return database.scalars(select(AuditEntry).filter_by(record_id=record["id"])).one()
