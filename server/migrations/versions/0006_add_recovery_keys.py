"""Add recovery keys."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("accounts", sa.Column("recovery_key", sa.String()))
    op.execute("UPDATE accounts SET recovery_key = replace(CAST(gen_random_uuid() AS text), '-', '')")
    op.alter_column("accounts", "recovery_key", nullable=False)


def downgrade() -> None:
    op.drop_column("accounts", "recovery_key")
