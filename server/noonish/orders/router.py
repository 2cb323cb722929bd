from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, UploadFile

from noonish.dependencies import AppServices
from noonish.groups.access import Authorizer
from noonish.orders import arrivals, handovers, history, item_changes, messages, receipts, schemas, service, transitions
from noonish.orders.access import OrderReadContext, OrderWriteContext, authorize_order_write
from noonish.orders.documents import get_order_document
from noonish.pagination import Cursor
from noonish.rate_limits import RateLimit
from noonish.restaurants.queries import select_restaurant_group_id

router = APIRouter(tags=["orders"])

# One thread encodes all groups' uploads, before the caller's access to the order is checked.
RECEIPTS_PER_USER = RateLimit("receipts_per_user", 60, timedelta(hours=1))


@router.get("/groups/{group_id}/orders")
async def list_orders(authorizer: Authorizer, group_id: UUID, cursor: Cursor = None) -> schemas.OrderHistoryPage:
    return await history.get_history_page(await authorizer.authorize_read(group_id, include_former=True), cursor)


@router.post("/groups/{group_id}/orders", status_code=201)
async def start_order(authorizer: Authorizer, group_id: UUID, body: schemas.OrderCreate) -> schemas.Order:
    context = await authorizer.authorize_write(group_id)
    order = await service.start_order(context, body)
    return await get_order_document(context.session, order.id)


@router.get("/restaurants/{restaurant_id}/previous-items")
async def list_previous_items(authorizer: Authorizer, restaurant_id: UUID) -> list[schemas.PreviousItem]:
    context = await authorizer.authorize_read(select_restaurant_group_id(restaurant_id))
    return await history.list_previous_items(context, restaurant_id)


@router.get("/orders/{order_id}")
async def get_order(context: OrderReadContext) -> schemas.Order:
    return await get_order_document(context.session, context.order.id)


@router.patch("/orders/{order_id}")
async def update_order(context: OrderWriteContext, body: schemas.OrderUpdate) -> schemas.Order:
    await service.update_order(context, body)
    return await get_order_document(context.session, context.order.id)


@router.put("/orders/{order_id}/status")
async def set_order_status(context: OrderWriteContext, body: schemas.OrderStatusInput) -> schemas.Order:
    transitions.set_order_status(context, body)
    return await get_order_document(context.session, context.order.id)


@router.put("/orders/{order_id}/orderer", status_code=204)
async def claim_order(context: OrderWriteContext) -> None:
    await service.claim_order(context)


@router.post("/orders/{order_id}/items", status_code=204)
async def add_member_item(context: OrderWriteContext, body: schemas.MemberItemInput) -> None:
    await item_changes.add_member_item(context, body)


@router.delete("/orders/{order_id}/items/{item_id}", status_code=204)
async def remove_member_item(context: OrderWriteContext, item_id: UUID) -> None:
    item_changes.remove_member_item(context, item_id)


@router.put("/orders/{order_id}/item-prices", status_code=204)
async def set_item_prices(context: OrderWriteContext, body: schemas.ItemPriceInput) -> None:
    item_changes.set_item_prices(context, body)


@router.put("/orders/{order_id}/arrivals", status_code=204)
async def set_arrivals(context: OrderWriteContext, body: schemas.ArrivalsInput) -> None:
    arrivals.set_arrivals(context, body.items)


@router.post("/orders/{order_id}/arrivals/confirm", status_code=204)
async def confirm_unchecked_items(context: OrderWriteContext) -> None:
    arrivals.confirm_unchecked_items(context)


@router.post("/orders/{order_id}/handover", status_code=204)
async def offer_handover(context: OrderWriteContext, body: schemas.HandoverInput) -> None:
    await handovers.offer_handover(context, body)


@router.post("/orders/{order_id}/handover/accept", status_code=204)
async def accept_handover(context: OrderWriteContext) -> None:
    handovers.accept_handover(context)


@router.delete("/orders/{order_id}/handover", status_code=204)
async def cancel_handover(context: OrderWriteContext) -> None:
    handovers.cancel_handover(context)


@router.post("/orders/{order_id}/messages", status_code=204)
async def add_order_message(context: OrderWriteContext, body: schemas.MessageInput) -> None:
    await messages.add_message(context, body)


@router.post("/orders/{order_id}/receipts", status_code=201)
async def add_receipt(
    services: AppServices, authorizer: Authorizer, order_id: UUID, photo: UploadFile
) -> schemas.OrderReceipt:
    await RECEIPTS_PER_USER.record_hit(services, authorizer.user_id)
    # Encoding comes first, so that it holds neither the group lock nor a connection.
    jpeg_content = await receipts.encode_receipt(photo)
    context = await authorize_order_write(authorizer, order_id)
    return schemas.OrderReceipt.model_validate(await receipts.add_receipt(context, jpeg_content))


@router.get("/orders/{order_id}/receipts/{receipt_id}")
async def get_receipt(context: OrderReadContext, receipt_id: UUID) -> schemas.ReceiptImage:
    """Return the photo as a data URL, because a browser's image request cannot carry the bearer token."""
    content = await receipts.get_receipt_content(context, receipt_id)
    return schemas.ReceiptImage(data_url=f"data:image/jpeg;base64,{b64encode(content).decode()}")


@router.delete("/orders/{order_id}/receipts/{receipt_id}", status_code=204)
async def remove_receipt(context: OrderWriteContext, receipt_id: UUID) -> None:
    await receipts.remove_receipt(context, receipt_id)
