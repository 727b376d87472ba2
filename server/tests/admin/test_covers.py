import pytest

from tests.images import create_image_bytes, create_padded_jpeg, open_image, upload_photo


def test_uploaded_cover_is_served_without_a_token(client, editor):
    url = editor.post_cover(create_image_bytes()).json()["url"]

    recipe = editor.save_recipe(imageUrl=url)

    assert open_image(client.get(recipe["imageUrl"])).format == "WEBP"


def test_cover_can_be_cached_permanently(client, editor):
    response = client.get(editor.post_cover(create_image_bytes()).json()["url"])

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(("byte_count", "expected_status"), [(10_485_760, 201), (10_485_761, 413)])
def test_cover_is_at_most_10_mb(editor, byte_count, expected_status):
    assert editor.post_cover(create_padded_jpeg(byte_count)).status_code == expected_status


def test_file_that_is_not_an_image_is_refused(editor):
    assert editor.post_cover(b"not an image").json()["code"] == "invalid_image"


def test_recipe_cannot_use_a_cover_that_was_never_uploaded(editor):
    response = editor.put_recipe(imageUrl=f"/media/covers/{'0' * 32}.webp")

    assert response.status_code == 422
    assert response.json()["message"].startswith("body.imageUrl:")


def test_recipe_cannot_use_the_photo_of_a_member(editor, member):
    assert editor.put_recipe(imageUrl=upload_photo(member)).status_code == 422
