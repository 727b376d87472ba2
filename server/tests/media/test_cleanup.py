from datetime import timedelta
from uuid import UUID

from evenweek.media.cleanup import remove_account_media, remove_unused_media
from tests.factories import create_change, create_plan_entry_change, create_recipe_change, create_recipe_fields
from tests.images import get_photo, upload_photo
from tests.rows import backdate_last_use
from tests.transactions import run_in_transaction


def run_cleanup_after(member, settings, day_count):
    backdate_last_use(member, "photos", timedelta(days=day_count))
    run_in_transaction(member.client, remove_unused_media, settings.media_directory)


def test_unused_photo_is_kept_within_the_grace_period(member, settings):
    url = upload_photo(member)

    run_cleanup_after(member, settings, day_count=29)

    assert get_photo(member, url).status_code == 200


def test_unused_photo_is_removed_after_the_grace_period(member, settings):
    url = upload_photo(member)

    run_cleanup_after(member, settings, day_count=31)

    assert get_photo(member, url).status_code == 404


def test_photo_of_a_recipe_is_kept(member, settings):
    url = upload_photo(member)
    member.sync_changes([create_recipe_change(imageUrl=url)])

    run_cleanup_after(member, settings, day_count=31)

    assert get_photo(member, url).status_code == 200


def test_photo_of_a_plan_snapshot_is_kept(member, settings):
    url = upload_photo(member)
    snapshot = create_recipe_fields(id="deleted-recipe", ownerId=member.account_id, imageUrl=url)
    member.sync_changes([create_plan_entry_change(recipeSnapshot=snapshot)])

    run_cleanup_after(member, settings, day_count=31)

    assert get_photo(member, url).status_code == 200


def test_recipe_of_another_member_does_not_keep_a_photo(member, other_member, settings):
    url = upload_photo(member)
    other_member.sync_changes([create_recipe_change(imageUrl=url)])

    run_cleanup_after(member, settings, day_count=31)

    assert get_photo(member, url).status_code == 404


def test_grace_period_starts_when_the_recipe_is_deleted(member, settings):
    url = upload_photo(member)
    member.sync_changes([create_recipe_change(imageUrl=url)])
    run_cleanup_after(member, settings, day_count=100)
    member.sync_changes([create_change("ownRecipe", None, updated_at=2)])

    run_cleanup_after(member, settings, day_count=1)

    assert get_photo(member, url).status_code == 200


def test_repeated_upload_restarts_the_grace_period(member, settings):
    upload_photo(member)
    backdate_last_use(member, "photos", timedelta(days=29))
    url = upload_photo(member)

    run_cleanup_after(member, settings, day_count=2)

    assert get_photo(member, url).status_code == 200


def test_account_removal_leaves_the_same_photo_of_another_member(client, member, other_member, settings):
    url = upload_photo(member)
    upload_photo(other_member)

    client.portal.call(remove_account_media, settings.media_directory, UUID(member.account_id))

    assert (get_photo(member, url).status_code, get_photo(other_member, url).status_code) == (404, 200)


def test_account_removal_can_be_repeated(client, member, settings):
    upload_photo(member)

    for _ in range(2):
        client.portal.call(remove_account_media, settings.media_directory, UUID(member.account_id))

    assert not (settings.media_directory / "photos" / member.account_id).exists()
