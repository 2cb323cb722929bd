"""Who may call each route. A new route needs an entry in one of the three tables.

A $placeholder is an id from scenario.py. The first one of an entry selects the group.
"""

from tests.authorization.access import (
    ADMIN,
    DEBTOR,
    MEMBER,
    ORDER_MEMBER,
    ORDERER,
    ORDERER_OR_ADMIN,
    ORDERER_OR_OWNER,
    OWNER,
    PAYEE,
    SUCCESS,
    UPLOADER,
    Route,
    allow_creditor,
)
from tests.support.office import NO_FEES


def build_operation(operation_type, **fields):
    return CLIENT_ID | {"op": {"type": operation_type, "groupId": "$group", **fields}}


def build_report(target_type, target_id):
    return {"targetType": target_type, "targetId": target_id, "reason": "other"}


CLIENT_ID = {"clientId": "$client_id"}
DEADLINE = {"deadline": "2027-01-11T11:00:00Z"}
ITEM = {"menuItemId": "$menu_item", "quantity": 1}
DEBT_REDUCTION = CLIENT_ID | {"debtorId": "$participant", "amountCents": 100}

PUBLIC_ROUTES = [
    "GET /",
    "GET /j/{invite_token}",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /health",
    "GET /unsubscribe/{locale}/{token}",
    "POST /unsubscribe/{locale}/{token}",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /auth/logout",
]

# These need a signed-in user, and take no id of a group's data.
USER_ROUTES = [
    "GET /me",
    "PATCH /me",
    "DELETE /me",
    "GET /me/deletion-blockers",
    "GET /me/export",
    "GET /me/blocked-users",
    "PUT /me/blocked-users/{blocked_user_id}",
    "DELETE /me/blocked-users/{blocked_user_id}",
    "POST /me/email/code",
    "PUT /me/email",
    "GET /me/notifications",
    "PUT /me/device-tokens/{token}",
    "DELETE /me/device-tokens/{token}",
    "GET /groups",
    "POST /groups",
    "GET /groups/discoverable",
    "POST /groups/invite-preview",
    "POST /groups/join",
    "GET /timezones",
    "POST /menus/import",
    "POST /usage-events",
]

GROUP_ROUTES = [
    # Groups and members
    Route("GET /groups/$group", MEMBER),
    Route("PATCH /groups/$group", ADMIN, {"fixedRestaurantId": "$restaurant"}),
    Route("POST /groups/$group/invite-token", ADMIN),
    Route("POST /groups/$group/join-requests", MEMBER, pending_member=SUCCESS, removed_member=SUCCESS),
    Route("DELETE /groups/$group/membership", MEMBER, pending_member=SUCCESS, removed_member=SUCCESS),
    Route("GET /groups/$group/members", MEMBER),
    Route("GET /groups/$group/members/$participant", MEMBER),
    Route("PATCH /groups/$group/members/$participant", ADMIN, {"role": "admin"}),
    Route("PATCH /groups/$group/members/$participant", ADMIN, {"status": "removed"}),
    Route("PATCH /groups/$group/members/$pending_member", ADMIN, {"status": "active"}),
    # Today and polls
    Route("GET /groups/$group/today", MEMBER),
    Route("POST /groups/$group/schedule/preview", MEMBER, {}),
    Route("POST /groups/$group/schedule/preview", ADMIN, {"fixedRestaurantId": "$restaurant"}),
    Route("POST /groups/$group_without_poll/polls", ADMIN, DEADLINE),
    Route("PUT /polls/$poll/deadline", ADMIN, DEADLINE),
    Route("POST /polls/$poll/close", ADMIN),
    Route("POST /polls/$poll/options", MEMBER, {"restaurantId": "$restaurant"}),
    Route("PUT /poll-options/$option/volunteer", MEMBER),
    Route("DELETE /poll-options/$option_with_volunteer/volunteer", OWNER),
    # Outbox
    Route("POST /outbox", MEMBER, build_operation("add_vote", optionId="$option")),
    Route("POST /outbox", MEMBER, build_operation("remove_vote", optionId="$option")),
    Route("POST /outbox", MEMBER, build_operation("restore_volunteer", optionId="$option")),
    Route("POST /outbox", MEMBER, build_operation("set_opt_out", orderId="$order", optedOut=True, date="2027-01-11")),
    Route("POST /outbox", MEMBER, build_operation("add_item", orderId="$order", **ITEM)),
    Route("POST /outbox", OWNER, build_operation("update_item", orderId="$order", itemId="$item", quantity=2, note="")),
    Route(
        "POST /outbox",
        OWNER,
        build_operation("remove_item", orderId="$order", itemId="$item"),
        ignored_foreign_id="item",
    ),
    # Restaurants
    Route("GET /groups/$group/restaurants", MEMBER),
    Route("POST /groups/$group/restaurants", MEMBER, {"name": "Sushi Kaito"}),
    Route("GET /restaurants/$restaurant", MEMBER),
    Route(
        "PATCH /restaurants/$restaurant", MEMBER, {"removedMenuItemIds": ["$menu_item"]}, ignored_foreign_id="menu_item"
    ),
    Route(
        "PATCH /restaurants/$restaurant", MEMBER, {"menuItems": [{"id": "$menu_item", "name": "X", "priceCents": 1}]}
    ),
    Route("DELETE /restaurants/$restaurant", MEMBER),
    Route("POST /restaurants/$restaurant/restore", MEMBER),
    Route("PUT /restaurants/$restaurant/rating", MEMBER, {"stars": 5}),
    Route("POST /restaurants/$restaurant/copies", MEMBER, {"targetGroupId": "$group_without_poll"}),
    Route("GET /restaurants/$restaurant/previous-items", MEMBER),
    # Orders
    Route("GET /groups/$group/orders", MEMBER, removed_member=SUCCESS),
    Route("POST /groups/$group/orders", MEMBER, DEADLINE | {"restaurantId": "$restaurant", "mode": "delivery"}),
    Route("GET /orders/$order", MEMBER),
    Route("GET /orders/$settled_order", MEMBER),
    Route("PATCH /orders/$order", ORDERER, {"tipCents": 100}),
    Route("PUT /orders/$order/status", ORDERER, {"status": "locked"}),
    Route("PUT /orders/$order/status", ORDERER_OR_ADMIN, {"status": "cancelled"}),
    Route("PUT /orders/$delivered_order/status", ORDERER, {"status": "cancelled"}),
    Route("PUT /orders/$order_without_orderer/orderer", MEMBER),
    Route("POST /orders/$order/items", ORDERER, CLIENT_ID | ITEM | {"userId": "$participant"}),
    Route("DELETE /orders/$order/items/$item", ORDERER),
    Route("PUT /orders/$order/item-prices", ORDERER, {"itemIds": ["$item"], "unitPriceCents": 900}),
    Route(
        "PUT /orders/$delivered_order/arrivals",
        ORDERER_OR_OWNER,
        {"items": [{"itemId": "$delivered_item", "arrivedQuantity": 0}]},
    ),
    Route("POST /orders/$delivered_order/arrivals/confirm", MEMBER),
    Route("POST /orders/$delivered_order/handover", ORDERER_OR_ADMIN, {"recipientId": "$participant"}),
    Route("DELETE /orders/$order/handover", ORDERER_OR_ADMIN),
    Route("POST /orders/$order/handover/accept", OWNER),
    Route("POST /orders/$order/messages", MEMBER, CLIENT_ID | {"text": "No tiramisu today"}),
    Route("POST /orders/$settled_order/receipts", ORDERER, has_photo=True),
    Route("GET /orders/$settled_order/receipts/$receipt", ORDER_MEMBER),
    Route("DELETE /orders/$settled_order/receipts/$receipt", ORDERER, ignored_foreign_id="receipt"),
    Route("GET /me/export/receipts/$receipt", UPLOADER),
    # Settlement
    Route("POST /orders/$delivered_order/settlement/preview", ORDERER, NO_FEES),
    Route("POST /orders/$delivered_order/settlement", ORDERER, NO_FEES | {"itemsVersion": 2}),
    Route(
        "POST /orders/$settled_order/corrections",
        ORDERER,
        CLIENT_ID | {"userId": "$participant", "itemId": "$settled_item", "amountCents": -100, "note": "Missing"},
    ),
    Route("GET /groups/$group/monthly-spending", MEMBER, removed_member=SUCCESS),
    # Ledger
    Route("GET /groups/$group/balances", MEMBER, removed_member=SUCCESS),
    Route(
        "GET /groups/$group/ledger-entries?counterpartId=$orderer",
        MEMBER,
        removed_member=SUCCESS,
        ignored_foreign_id="orderer",
    ),
    Route(
        "POST /groups/$group/payment-requests",
        allow_creditor("no_debt"),
        {"debtorIds": ["$participant"]},
        removed_member="no_debt",
    ),
    Route(
        "POST /groups/$group/payments",
        DEBTOR,
        {"creditorId": "$orderer", "amountCents": 100},
        removed_member="no_debt",
    ),
    Route("PUT /payment-requests/$reported_payment/status", PAYEE, {"status": "confirmed", "amountCents": 100}),
    Route(
        "POST /groups/$group/cash-payments",
        allow_creditor("amount_exceeds_debt"),
        DEBT_REDUCTION,
        removed_member="amount_exceeds_debt",
    ),
    Route(
        "POST /groups/$group/write-offs",
        allow_creditor("amount_exceeds_debt"),
        DEBT_REDUCTION,
        removed_member="amount_exceeds_debt",
    ),
    # Reports
    Route("POST /groups/$group/reports", MEMBER, build_report("member", "$participant")),
    Route("POST /groups/$group/reports", MEMBER, build_report("restaurant", "$restaurant")),
    Route("POST /groups/$group/reports", MEMBER, build_report("note", "$item")),
    Route("POST /groups/$group/reports", MEMBER, build_report("message", "$message")),
    Route("GET /groups/$group/reports", ADMIN),
    Route("PUT /reports/$report/resolution", ADMIN, {"resolution": "dismissed"}),
    # Notifications
    Route(
        "POST /groups/$group/reminders",
        ORDERER,
        {"kind": "deadline_reminder", "orderId": "$order", "userId": "$member"},
    ),
    Route(
        "POST /groups/$group/reminders",
        allow_creditor("reminder_not_needed"),
        {"kind": "payment_waiting", "userId": "$participant"},
        removed_member="reminder_not_needed",
    ),
]
