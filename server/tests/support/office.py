"""A group with members and a restaurant, and the steps of a lunch, all through the HTTP API."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support.api_client import ApiClient

NO_FEES = {"deliveryFeeCents": 0, "serviceFeeCents": 0, "tipCents": 0, "discountCents": 0, "splitMode": "per_head"}
MENU_ITEMS = [
    {"name": "Margherita", "priceCents": 800, "category": "Pizza", "dishNumber": "1"},
    {"name": "Tiramisù", "priceCents": 400, "category": "Desserts"},
]


def build_member_item(member):
    return {"clientId": str(uuid4()), "userId": member.id, "customName": "Soup", "unitPriceCents": 800, "quantity": 1}


@dataclass
class Office:
    """anna is the admin; ben and cara are members."""

    group: dict
    restaurant: dict
    anna: ApiClient
    ben: ApiClient
    cara: ApiClient

    @property
    def path(self):
        return f"/groups/{self.group['id']}"

    async def add_member(self, client):
        await client.post("/groups/join", {"inviteToken": self.group["inviteToken"]})
        return client

    async def add_restaurant(self, name, **fields):
        return await self.anna.post(f"{self.path}/restaurants", {"name": name, **fields})

    async def get_today(self):
        return await self.anna.get(f"{self.path}/today")

    async def submit_operation(self, member, operation_type, client_id=None, **fields):
        """Return the operation's clientId."""
        client_id = client_id or str(uuid4())
        operation = {"type": operation_type, "groupId": self.group["id"], **fields}
        await member.post("/outbox", {"clientId": client_id, "op": operation})
        return client_id

    async def start_order(self, orderer, **fields):
        deadline = orderer.clock.format_instant_after(minutes=30)
        body = {"restaurantId": self.restaurant["id"], "deadline": deadline, "mode": "delivery", **fields}
        return await orderer.post(f"{self.path}/orders", body)

    async def add_item(self, member, order, price_cents=800, **fields):
        """Add a custom item and return its id."""
        item = {"customName": "Soup", "unitPriceCents": price_cents, "quantity": 1, **fields}
        return await self.submit_operation(member, "add_item", orderId=order["id"], **item)

    async def set_status(self, orderer, order, *statuses):
        for status in statuses:
            await orderer.put(f"/orders/{order['id']}/status", {"status": status})

    async def settle_order(self, orderer, order, diff_note=None, **terms):
        """Confirm all unchecked items of a delivered order, and settle it."""
        path = f"/orders/{order['id']}"
        await orderer.post(f"{path}/arrivals/confirm")
        preview = await orderer.post(f"{path}/settlement/preview", NO_FEES | terms)
        body = NO_FEES | terms | {"itemsVersion": preview["itemsVersion"], "diffNote": diff_note}
        return await orderer.post(f"{path}/settlement", body)

    async def create_delivered_order(self, orderer, prices_by_member):
        order = await self.start_order(orderer)
        for member, price_cents in prices_by_member.items():
            await self.add_item(member, order, price_cents)
        await self.set_status(orderer, order, "locked", "delivered")
        return await orderer.get(f"/orders/{order['id']}")

    async def create_settled_order(self, orderer, prices_by_member, **terms):
        order = await self.create_delivered_order(orderer, prices_by_member)
        await self.settle_order(orderer, order, **terms)
        return await orderer.get(f"/orders/{order['id']}")

    async def get_balances(self, member):
        """Return the amounts by user id. Positive: that user owes member."""
        response = await member.get(f"{self.path}/balances")
        return {balance["userId"]: balance["amountCents"] for balance in response["balances"]}


async def create_office(sign_in, domain="acme.example"):
    anna, ben, cara = [await sign_in(f"{name}@{domain}") for name in ("anna", "ben", "cara")]
    group = await anna.post("/groups", {"name": "Acme", "timezone": "Europe/Berlin"})
    restaurant = await anna.post(f"/groups/{group['id']}/restaurants", {"name": "Lucia", "menuItems": MENU_ITEMS})
    office = Office(group, restaurant, anna, ben, cara)
    await office.add_member(ben)
    await office.add_member(cara)
    return office
