from base64 import b64decode
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from noonish.limits import MAX_ORDER_RECEIPTS, MAX_UPLOAD_BYTES
from tests.support.api_client import expect_error

pytestmark = pytest.mark.usefixtures("item_id")

EXIF_ROTATE_90_CLOCKWISE = 6


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def download_receipt(member, receipt_path):
    data_url = (await member.get(receipt_path))["dataUrl"]
    return Image.open(BytesIO(b64decode(data_url.removeprefix("data:image/jpeg;base64,"))))


@pytest.fixture
def upload_receipt(order_path):
    async def post_receipt(member, content=None):
        receipt = await member.post(f"{order_path}/receipts", files={"photo": content or encode_image()})
        return f"{order_path}/receipts/{receipt['id']}"

    return post_receipt


async def test_receipt_is_scaled_down_and_stored_as_jpeg(office, upload_receipt):
    receipt_path = await upload_receipt(office.ben, encode_image((1000, 4000), "PNG"))

    image = await download_receipt(office.cara, receipt_path)

    assert (image.format, image.size) == ("JPEG", (500, 2000))


async def test_receipt_loses_its_location_and_other_metadata(office, upload_receipt):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    content = encode_image(exif=exif, comment="Torstrasse 1", xmp=b"<location>Berlin</location>")
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    image = await download_receipt(office.ben, await upload_receipt(office.ben, content))

    assert not {"exif", "comment", "xmp"} & image.info.keys()


async def test_rotated_photo_is_stored_upright(office, upload_receipt):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_90_CLOCKWISE

    receipt_path = await upload_receipt(office.ben, encode_image((40, 20), exif=exif))

    assert (await download_receipt(office.ben, receipt_path)).size == (20, 40)


async def test_admin_outside_the_order_cannot_see_a_receipt(office, upload_receipt):
    receipt_path = await upload_receipt(office.ben)

    with expect_error("forbidden"):
        await office.anna.get(receipt_path)


async def test_receipt_is_not_found_through_another_order(office, order, upload_receipt):
    receipt_path = await upload_receipt(office.ben)
    other_order = await office.start_order(office.anna)

    with expect_error("not_found"):
        await office.anna.get(receipt_path.replace(order["id"], other_order["id"]))


async def test_only_the_orderer_adds_a_receipt(office, upload_receipt):
    with expect_error("orderer_required"):
        await upload_receipt(office.cara)


async def test_only_the_orderer_removes_a_receipt(office, upload_receipt):
    receipt_path = await upload_receipt(office.ben)

    with expect_error("orderer_required"):
        await office.cara.delete(receipt_path)


async def test_removed_receipt_is_not_found(office, upload_receipt):
    receipt_path = await upload_receipt(office.ben)

    await office.ben.delete(receipt_path)

    with expect_error("not_found"):
        await office.ben.get(receipt_path)


async def test_receipt_can_be_added_after_settlement(office, order, upload_receipt, get_order):
    await office.set_status(office.ben, order, "locked", "delivered")
    await office.settle_order(office.ben, order)

    await upload_receipt(office.ben)

    assert len((await get_order())["receipts"]) == 1


async def test_repeated_upload_returns_the_stored_receipt(office, upload_receipt):
    receipt_path = await upload_receipt(office.ben)

    assert await upload_receipt(office.ben) == receipt_path


async def test_receipt_count_is_limited(office, upload_receipt):
    for width in range(1, MAX_ORDER_RECEIPTS + 1):
        await upload_receipt(office.ben, encode_image((width, 20)))

    with expect_error("limit_exceeded"):
        await upload_receipt(office.ben)


async def test_refused_uploads_count_towards_the_hourly_limit(office, upload_receipt):
    for _ in range(60):
        with expect_error("orderer_required"):
            await upload_receipt(office.cara)

    with expect_error("rate_limited"):
        await upload_receipt(office.cara)


@pytest.mark.parametrize("content", [b"<svg></svg>", encode_image()[:300]], ids=["svg", "truncated"])
async def test_invalid_image_is_refused(office, upload_receipt, content):
    with expect_error("image_invalid"):
        await upload_receipt(office.ben, content)


async def test_image_above_50_megapixels_is_refused(office, upload_receipt):
    with expect_error("image_too_large"):
        await upload_receipt(office.ben, encode_image((10_000, 5_001), "PNG", mode="1"))


async def test_upload_above_the_size_limit_is_refused(office, upload_receipt):
    with expect_error("payload_too_large"):
        await upload_receipt(office.ben, bytes(MAX_UPLOAD_BYTES + 1))
