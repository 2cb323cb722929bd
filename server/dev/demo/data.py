"""The types of office.toml and restaurants.toml. Fields of type Json are API request bodies."""

import tomllib
from pathlib import Path
from typing import Any, Literal, NamedTuple

from pydantic import BaseModel

Json = dict[str, Any]


class UserData(BaseModel):
    email: str
    role: Literal["admin", "member", "pending"]
    profile: Json


class RestaurantData(BaseModel):
    details: Json
    delivery_fee_cents: int = 0
    ratings: dict[str, int]
    # Prices in cents, by category and dish name. The first category holds the main dishes.
    menu: dict[str, dict[str, int]]
    has_dish_numbers: bool = False


class ItemData(NamedTuple):
    username: str
    dish_name: str
    note: str | None = None


class OrderData(BaseModel):
    restaurant: str
    orderer: str
    mode: Literal["delivery", "pickup"] = "delivery"
    items: list[ItemData]
    terms: Json = {}


class PollOptionData(BaseModel):
    voters: list[str]
    volunteer: str | None = None


class OfficeData(BaseModel):
    """Users are referenced by their key in users, restaurants by their name."""

    group: Json
    group_settings: Json
    users: dict[str, UserData]
    # Usernames by group name. The first is the admin.
    other_groups: dict[str, list[str]]
    restaurants: dict[str, RestaurantData]
    unpaid_orders: list[OrderData]
    current_order: OrderData
    current_poll: dict[str, PollOptionData]

    @property
    def admin(self) -> str:
        return next(username for username, user in self.users.items() if user.role == "admin")

    @property
    def members(self) -> list[str]:
        return [username for username, user in self.users.items() if user.role != "pending"]


def load_office_data() -> OfficeData:
    return OfficeData(**_read_toml("office.toml"), restaurants=_read_toml("restaurants.toml"))


def _read_toml(file_name: str) -> Json:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))
