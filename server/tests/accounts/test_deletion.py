from evenweek.digests import calculate_sha256
from evenweek.media.photos import get_photo_directory
from tests.accounts.account_data import count_rows_by_table, populate_account
from tests.auth.password_requests import post_password_change
from tests.images import get_photo, upload_photo
from tests.members import post_login, post_signup
from tests.responses import get_error
from tests.transactions import execute_sql


def test_populated_account_has_rows_in_every_table_with_a_user_id(member):
    populate_account(member)

    empty_tables = [name for name, row_count in count_rows_by_table(member).items() if row_count == 0]

    assert empty_tables == ["pending_deletions"]


def test_deletion_leaves_no_row_in_any_table_with_a_user_id(member):
    populate_account(member)

    member.delete_account()

    assert [name for name, row_count in count_rows_by_table(member).items() if row_count > 0] == []


def test_deletion_keeps_every_row_of_another_member(member, other_member):
    populate_account(other_member)
    expected_row_counts = count_rows_by_table(other_member)

    member.delete_account()

    assert count_rows_by_table(other_member) == expected_row_counts


def test_deletion_removes_only_the_members_photos(settings, member, other_member):
    upload_photo(member)
    other_url = upload_photo(other_member)

    member.delete_account()

    assert not get_photo_directory(settings.media_directory, member.account_id).exists()
    assert get_photo(other_member, other_url).status_code == 200


def test_login_fails_after_deletion(client, member):
    member.delete_account()

    assert get_error(post_login(client, member.email)) == (401, "invalid_credentials")


def test_email_can_sign_up_again_after_deletion(client, member):
    member.delete_account()

    assert post_signup(client, member.email).status_code == 201


def test_only_the_hash_of_a_token_remains(client, member):
    token_hash = calculate_sha256(member.token)

    member.delete_account()

    row = execute_sql(client, "SELECT * FROM auth_tokens WHERE token_hash = :token_hash", token_hash=token_hash).one()
    assert row == (token_hash, None, None)


def test_second_phone_learns_of_the_deletion(member):
    second_phone = member.log_in_again()

    member.delete_account()

    assert get_error(second_phone.post_sync()) == (401, "account_deleted")


def test_phone_with_a_revoked_token_learns_of_the_deletion(member):
    second_phone = member.log_in_again()
    post_password_change(member)

    member.delete_account()

    assert get_error(second_phone.post_sync()) == (401, "account_deleted")


def test_deletion_succeeds_although_its_log_entry_cannot_be_written(member, settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "deletion_log_directory", tmp_path / "unmounted")

    assert member.send_request("DELETE", "/me").status_code == 204
