from sqlalchemy import text


def run_in_transaction(client, operation, *arguments):
    """Await `operation(session, *arguments)` on the application's event loop, and commit."""

    async def run_operation():
        async with client.app_state["session_factory"].begin() as session:
            return await operation(session, *arguments)

    return client.portal.call(run_operation)


def execute_sql(client, statement, **parameters):
    return run_in_transaction(client, lambda session: session.exec(text(statement), params=parameters))
