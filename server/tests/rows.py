from tests.transactions import execute_sql


def count_rows(member, table_name):
    statement = f"SELECT count(*) FROM {table_name} WHERE user_id = :user_id"
    return execute_sql(member.client, statement, user_id=member.account_id).scalar_one()


def backdate_rows(client, table_name, duration):
    """Simulate that `duration` has passed for the rows of a table with an expires_at column."""
    statement = f"UPDATE {table_name} SET expires_at = expires_at - make_interval(secs => :seconds)"
    execute_sql(client, statement, seconds=duration.total_seconds())


def backdate_last_use(member, table_name, duration):
    statement = (
        f"UPDATE {table_name} SET last_used_at = last_used_at - make_interval(secs => :seconds) WHERE user_id = :id"
    )
    execute_sql(member.client, statement, seconds=duration.total_seconds(), id=member.account_id)
