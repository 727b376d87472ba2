from datetime import timedelta

import pytest

from tests.rows import backdate_last_use


@pytest.mark.parametrize(("idle_days", "expected_status"), [(179, 200), (180, 401)])
def test_token_expires_after_180_idle_days(member, idle_days, expected_status):
    backdate_last_use(member, "auth_tokens", timedelta(days=idle_days))

    assert member.post_sync().status_code == expected_status


def test_use_restarts_the_idle_timeout(member):
    backdate_last_use(member, "auth_tokens", timedelta(days=179))
    member.sync_changes()
    backdate_last_use(member, "auth_tokens", timedelta(days=179))

    assert member.post_sync().status_code == 200
