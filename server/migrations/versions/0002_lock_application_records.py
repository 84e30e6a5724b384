"""Refuse any change to a locked application record, whichever client sends it."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION protect_locked_application_record() RETURNS trigger
        LANGUAGE plpgsql AS $$
        BEGIN
            IF OLD.created_at <= clock_timestamp() - interval '24 hours'
                OR OLD.amends_id IS NOT NULL
                OR EXISTS (SELECT FROM application_records WHERE amends_id = OLD.id)
            THEN
                RAISE restrict_violation
                    USING MESSAGE = 'application record ' || OLD.id || ' is locked';
            END IF;
            IF TG_OP = 'DELETE' THEN
                RETURN OLD;
            END IF;
            IF NEW.created_at > OLD.created_at THEN
                RAISE restrict_violation
                    USING MESSAGE = 'a later created_at would postpone the lock of ' || OLD.id;
            END IF;
            RETURN NEW;
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER protect_locked_record BEFORE UPDATE OR DELETE ON application_records
        FOR EACH ROW EXECUTE FUNCTION protect_locked_application_record()
    """)
    # TRUNCATE does not fire row triggers.
    op.execute("""
        CREATE FUNCTION reject_application_records_truncate() RETURNS trigger
        LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE = 'application_records cannot be truncated';
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER reject_truncate BEFORE TRUNCATE ON application_records
        FOR EACH STATEMENT EXECUTE FUNCTION reject_application_records_truncate()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION reject_application_records_truncate CASCADE")
    op.execute("DROP FUNCTION protect_locked_application_record CASCADE")
