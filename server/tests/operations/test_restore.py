import asyncio
from uuid import uuid4

import pytest

from dev.databases import create_temporary_database
from evenweek.accounts.deletion_log import log_deletion, read_deleted_account_ids
from evenweek.finish_restore import EmptyDatabaseError, finish_restore
from evenweek.media.photos import get_photo_directory
from tests.commands import build_environment, run_command
from tests.factories import create_pantry_change
from tests.images import upload_photo
from tests.responses import get_error
from tests.rows import count_rows
from tests.transactions import execute_sql


@pytest.fixture
def restored_member(settings, other_member):
    """An account that is in the deletion log and in the database, as after restoring an older backup."""
    log_deletion(settings.deletion_log_directory, other_member.account_id)
    return other_member


def test_command_deletes_a_restored_account_again(settings, tmp_path, restored_member):
    exit_status, _ = run_command("evenweek.finish_restore", build_environment(settings), tmp_path)

    assert exit_status == 0
    assert get_error(restored_member.post_sync()) == (401, "account_deleted")


def test_photos_of_a_restored_account_are_removed_again(settings, restored_member):
    upload_photo(restored_member)

    asyncio.run(finish_restore(settings))

    assert not get_photo_directory(settings.media_directory, restored_member.account_id).exists()


def test_records_of_another_member_are_kept(settings, member, restored_member):
    member.sync_changes([create_pantry_change()])

    asyncio.run(finish_restore(settings))

    assert member.pull_changes("pantryItem") == [create_pantry_change()]


def test_earlier_cursor_expires(settings, member):
    cursor = member.sync_changes()["cursor"]

    asyncio.run(finish_restore(settings))

    assert get_error(member.post_sync(cursor=cursor)) == (409, "cursor_expired")


def test_token_that_is_newer_than_the_backup_learns_of_the_deletion(client, settings, member, other_member):
    member.delete_account()
    execute_sql(client, "DELETE FROM auth_tokens WHERE user_id IS NULL")

    asyncio.run(finish_restore(settings))

    assert get_error(member.post_sync()) == (401, "account_deleted")


def test_photo_that_is_newer_than_the_backup_gets_its_row(client, settings, member):
    upload_photo(member)
    execute_sql(client, "DELETE FROM photos WHERE user_id = :id", id=member.account_id)

    asyncio.run(finish_restore(settings))

    assert count_rows(member, "photos") == 1


def test_photos_of_an_account_that_is_newer_than_the_backup_are_removed(client, settings, member, other_member):
    upload_photo(member)
    execute_sql(client, "DELETE FROM accounts WHERE id = :id", id=member.account_id)

    asyncio.run(finish_restore(settings))

    assert not get_photo_directory(settings.media_directory, member.account_id).exists()


def test_database_without_accounts_is_refused(settings):
    with create_temporary_database() as database_url, pytest.raises(EmptyDatabaseError):
        asyncio.run(finish_restore(settings.model_copy(update={"database_url": database_url})))


def test_unrelated_file_in_the_log_directory_is_ignored(tmp_path):
    account_id = uuid4()
    log_deletion(tmp_path, account_id)
    (tmp_path / "lost+found").mkdir()

    assert read_deleted_account_ids(tmp_path) == [account_id]
