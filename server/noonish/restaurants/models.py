from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class Cuisine(StrEnum):
    PIZZA = auto()
    BURGER = auto()
    SUSHI = auto()
    NOODLES = auto()
    CURRY = auto()
    KEBAB = auto()
    SALAD = auto()
    SANDWICH = auto()
    TACO = auto()
    PASTA = auto()
    BAKERY = auto()
    OTHER = auto()


class Restaurant(Base):
    __tablename__ = "restaurants"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), index=True)
    name: Mapped[str]
    cuisine: Mapped[Cuisine]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    min_order_cents: Mapped[int]
    favourite: Mapped[bool]
    closed_weekdays: Mapped[list[int]]
    shared_from_id: Mapped[UUID | None] = mapped_column(ForeignKey("restaurants.id"))
    archived: Mapped[bool] = mapped_column(default=False)
    # The group's revision at the last change to the menu.
    menu_revision: Mapped[int] = mapped_column(BigInteger, default=0)


class MenuItem(Base):
    __tablename__ = "menu_items"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    sort_index: Mapped[int]
    name: Mapped[str]
    price_cents: Mapped[int]
    category: Mapped[str | None]
    dish_number: Mapped[str | None]
    # A removed item keeps its row, because order items refer to it.
    active: Mapped[bool] = mapped_column(default=True)


class Rating(Base):
    __tablename__ = "ratings"

    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    stars: Mapped[int]
