from tests.images import create_image_bytes, get_photo, upload_photo


def test_photo_is_served_to_its_owner_for_private_caching(member):
    response = get_photo(member, upload_photo(member))

    assert response.headers["content-type"] == "image/webp"
    assert response.headers["cache-control"] == "private, max-age=31536000, immutable"


def test_photo_does_not_exist_for_another_member(member, other_member):
    assert get_photo(other_member, upload_photo(member)).status_code == 404


def test_photo_requires_a_token(client, member):
    assert client.get(upload_photo(member)).status_code == 401


def test_photo_is_not_served_as_a_cover(client, member):
    url = upload_photo(member, create_image_bytes(colour="navy"))

    assert client.get(url.replace("/photos/", "/covers/")).status_code == 404


def test_file_name_that_is_not_a_hash_is_refused(member):
    assert get_photo(member, "/media/photos/..webp").status_code == 422


def test_upload_requires_a_token(client):
    assert client.post("/media", files={"file": create_image_bytes()}).status_code == 401


def test_unknown_token_is_refused_before_the_file_is_decoded(client):
    response = client.post("/media", files={"file": b"not an image"}, headers={"Authorization": "Bearer unknown"})

    assert response.status_code == 401


def test_retried_upload_receives_the_same_url(member):
    image_bytes = create_image_bytes()

    first_url = upload_photo(member, image_bytes)

    assert upload_photo(member, image_bytes) == first_url
