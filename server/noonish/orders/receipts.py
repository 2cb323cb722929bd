"""Receipt photos, which the orderer adds and the order's members see."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import delete, func, select

from noonish.errors import ApiError, ErrorCode, require_within_limit
from noonish.groups.access import build_not_found_error
from noonish.images import decode_image
from noonish.limits import MAX_ORDER_RECEIPTS
from noonish.orders.access import OrderContext
from noonish.orders.models import OrderReceipt

MAX_SIDE_PIXELS = 2_000
JPEG_QUALITY = 80

# One thread bounds the memory that uploads and decoded images use.
_image_executor = ThreadPoolExecutor(1, thread_name_prefix="receipt")


async def encode_receipt(photo: UploadFile) -> bytes:
    """Re-encode an upload as JPEG, which drops its metadata, including the location."""
    return await asyncio.get_running_loop().run_in_executor(_image_executor, _encode_jpeg, photo.file)


async def add_receipt(context: OrderContext, jpeg_content: bytes) -> OrderReceipt:
    context.require_orderer()
    repeat_query = select(OrderReceipt).filter_by(order_id=context.order.id, jpeg_content=jpeg_content)
    if existing_receipt := await context.session.scalar(repeat_query):
        return existing_receipt
    count_query = select(func.count()).where(OrderReceipt.order_id == context.order.id)
    require_within_limit((await context.session.scalars(count_query)).one() + 1, MAX_ORDER_RECEIPTS, "receipt")
    receipt = OrderReceipt(
        order_id=context.order.id, user_id=context.actor_id, jpeg_content=jpeg_content, created_at=context.now
    )
    context.session.add(receipt)
    await context.session.flush()
    return receipt


async def get_receipt_content(context: OrderContext, receipt_id: UUID) -> bytes:
    if context.actor_id not in context.order.member_ids:
        raise ApiError(ErrorCode.FORBIDDEN, f"the caller is not part of order {context.order.id}")
    statement = select(OrderReceipt.jpeg_content).filter_by(id=receipt_id, order_id=context.order.id)
    content = await context.session.scalar(statement)
    if content is None:
        raise build_not_found_error()
    return content


async def remove_receipt(context: OrderContext, receipt_id: UUID) -> None:
    context.require_orderer()
    await context.session.execute(delete(OrderReceipt).filter_by(id=receipt_id, order_id=context.order.id))


def _encode_jpeg(file: BinaryIO) -> bytes:
    output = BytesIO()
    decode_image(file.read(), MAX_SIDE_PIXELS).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
