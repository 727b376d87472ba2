from sqlalchemy import text

from tests.polling import wait_until

BLOCKED_BACKENDS = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"


def run_in_transaction(client, operation, *arguments):
    """Await `operation(session, *arguments)` on the application's event loop, and commit."""

    async def run_operation():
        async with client.app_state["session_factory"].begin() as session:
            return await operation(session, *arguments)

    return client.portal.call(run_operation)


def execute_sql(client, statement, **parameters):
    return run_in_transaction(client, lambda session: session.exec(text(statement), params=parameters))


def open_transaction(client):
    """A context manager for a session whose locks are held until the block ends and commits."""
    return client.portal.wrap_async_context_manager(client.app_state["session_factory"].begin())


def wait_until_blocked(client):
    wait_until(lambda: execute_sql(client, f"SELECT count(*) FROM {BLOCKED_BACKENDS}").scalar_one() > 0)
