from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image

from tests.images import create_image_bytes, create_padded_jpeg, encode_image, post_photo, upload_photo
from tests.responses import get_error
from tests.transactions import execute_sql

MEGABYTE = 1024 * 1024


def create_blank_png(size):
    return encode_image(Image.new("1", size), "PNG")


def insert_photo_rows(member, row_count):
    statement = """
        INSERT INTO photos (user_id, file_name, last_used_at)
        SELECT :account_id, index, now() FROM generate_series(1, :row_count) AS index
    """
    execute_sql(member.client, statement, account_id=member.account_id, row_count=row_count)


def test_file_of_10_mb_is_accepted(member):
    assert post_photo(member, create_padded_jpeg(10 * MEGABYTE)).status_code == 201


def test_file_above_10_mb_is_refused(member):
    response = post_photo(member, create_padded_jpeg(10 * MEGABYTE + 1))

    assert response.status_code == 413
    assert response.json()["message"] == "file must be at most 10485760 bytes, received 10485761"


def test_much_larger_body_is_refused_before_it_is_parsed(member):
    response = post_photo(member, create_padded_jpeg(11 * MEGABYTE))

    assert get_error(response) == (413, "body_too_large")


def test_multipart_body_on_another_route_keeps_the_4_mb_limit(client, member):
    response = client.post("/sync", files={"file": create_padded_jpeg(5 * MEGABYTE)}, headers=member.headers)

    assert response.status_code == 413


def test_image_of_50_megapixels_is_accepted(member):
    assert post_photo(member, create_blank_png((10_000, 5000))).status_code == 201


@pytest.mark.parametrize("size", [(10_000, 5001), (14_000, 14_000)])
def test_image_above_50_megapixels_is_refused(member, size):
    response = post_photo(member, create_blank_png(size))

    assert (response.status_code, response.json()["message"]) == (413, "file must have at most 50000000 pixels")


def test_500th_photo_is_accepted(member):
    insert_photo_rows(member, 499)

    assert post_photo(member, create_image_bytes()).status_code == 201


def test_501st_photo_is_refused_and_not_stored(member, settings):
    insert_photo_rows(member, 500)

    response = post_photo(member, create_image_bytes())

    assert get_error(response) == (422, "too_many_images")
    assert list(settings.media_directory.glob(f"photos/{member.account_id}/*")) == []


def test_500th_photo_can_be_retried(member):
    insert_photo_rows(member, 499)
    upload_photo(member, create_image_bytes())

    assert post_photo(member, create_image_bytes()).status_code == 201


def test_photos_of_another_member_do_not_count(member, other_member):
    insert_photo_rows(other_member, 500)

    assert post_photo(member, create_image_bytes()).status_code == 201


def test_concurrent_uploads_do_not_exceed_the_limit(member):
    insert_photo_rows(member, 499)
    images = [create_image_bytes(size=(width, 20)) for width in range(20, 24)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda image_bytes: post_photo(member, image_bytes), images)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]
