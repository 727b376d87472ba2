from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image_bytes(size=(40, 20), colour="orange", image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, colour), image_format, **options)


def create_padded_jpeg(byte_count):
    return create_image_bytes().ljust(byte_count, b"\0")


def post_photo(member, image_bytes):
    return member.client.post("/media", files={"file": ("photo.jpg", image_bytes)}, headers=member.headers)


def upload_photo(member, image_bytes=None):
    return post_photo(member, image_bytes or create_image_bytes()).raise_for_status().json()["url"]


def get_photo(member, url):
    return member.client.get(url, headers=member.headers)


def open_image(response):
    return Image.open(BytesIO(response.raise_for_status().content))
