import pytest
from PIL import ExifTags, Image, ImageCms

from tests.images import create_image_bytes, encode_image, get_photo, open_image, post_photo, upload_photo
from tests.responses import get_error


def round_trip_photo(member, image_bytes):
    return open_image(get_photo(member, upload_photo(member, image_bytes)))


def create_portrait_jpeg():
    """Return a phone's portrait photo: landscape pixels whose white left half is the top, with a location."""
    image = Image.new("RGB", (40, 20), "black")
    image.paste("white", (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    return encode_image(image, exif=exif, xmp=b"<city>London</city>", icc_profile=b"profile", comment="At home")


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGB")]
)
def test_image_is_stored_as_webp(member, image_format, mode):
    image = round_trip_photo(member, encode_image(Image.new(mode, (40, 20)), image_format))

    assert (image.format, image.size) == ("WEBP", (40, 20))


def test_portrait_photo_is_stored_upright(member):
    image = round_trip_photo(member, create_portrait_jpeg()).convert("L")

    assert image.size == (20, 40)
    assert image.getpixel((10, 5)) > 250


def test_metadata_is_removed(member):
    image = round_trip_photo(member, create_portrait_jpeg())

    assert image.info.keys() & {"exif", "xmp", "icc_profile", "comment"} == set()


def test_photo_with_damaged_exif_data_is_accepted(member):
    orientation_6 = "0112 0003 00000001 00060000"
    resolution_typed_as_text = "011a 0002 00000002 41000000"
    exif = b"Exif\0\0MM\0*" + bytes.fromhex(f"00000008 0002 {orientation_6} {resolution_typed_as_text} 00000000")

    assert round_trip_photo(member, create_image_bytes(image_format="WEBP", exif=exif)).size == (20, 40)


def test_large_photo_is_reduced_to_1600_pixels(member):
    assert round_trip_photo(member, create_image_bytes(size=(4000, 3000))).size == (1600, 1200)


def test_colour_profile_is_applied_before_it_is_removed(member):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")

    image = round_trip_photo(member, create_image_bytes(colour="red", icc_profile=swapped_profile))

    assert image.getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=3)


def test_16_bit_grey_keeps_its_brightness(member):
    image = round_trip_photo(member, encode_image(Image.new("I;16", (8, 8), 0x8080), "PNG"))

    assert image.getpixel((0, 0)) == (128, 128, 128)


def test_transparency_is_kept(member):
    image = round_trip_photo(member, encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert image.getchannel("A").getpixel((0, 0)) == 0


@pytest.mark.parametrize(
    "file_bytes",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(b"<svg/>", id="svg"),
        pytest.param(create_image_bytes(image_format="TIFF"), id="tiff"),
        pytest.param(create_image_bytes(size=(800, 800))[:2000], id="truncated"),
        pytest.param(create_image_bytes(size=(1, 40_000)), id="extreme aspect ratio"),
    ],
)
def test_unusable_file_is_refused(member, file_bytes):
    response = post_photo(member, file_bytes)

    assert get_error(response) == (422, "invalid_image")


def test_upload_under_another_field_name_names_the_file_field(client, member):
    response = client.post("/media", files={"photo": create_image_bytes()}, headers=member.headers)

    assert (response.status_code, response.json()["message"]) == (422, "body.file: Field required")
