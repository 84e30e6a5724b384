"""Refuse any change to an audit entry, whichever client sends it."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION reject_audit_entry_change() RETURNS trigger
        LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE = TG_OP || ' is not allowed on audit_entries';
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
        FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_entry_change()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION reject_audit_entry_change CASCADE")
