from typing import Annotated, ClassVar
from uuid import UUID, uuid4

from pydantic import Field, StrictBool

from noonish import limits
from noonish.restaurants.models import Cuisine
from noonish.schemas import (
    ApiModel,
    BlankAsNone,
    Cents,
    IsoWeekdays,
    Name,
    OptionalName,
    PatchModel,
    SingleLine,
    constrain_text,
)

DishNumber = Annotated[Annotated[str, constrain_text(limits.MAX_DISH_NUMBER_LENGTH), SingleLine] | None, BlankAsNone]
Website = Annotated[Annotated[str, constrain_text(limits.MAX_URL_LENGTH)] | None, BlankAsNone]


class MenuItemInput(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="An existing id updates that item; a new id appends one")
    name: Name
    price_cents: Cents
    category: OptionalName = None
    dish_number: DishNumber = None


class RestaurantCreate(ApiModel):
    client_id: UUID = Field(default_factory=uuid4, description="The restaurant's id. A repeated request updates it")
    name: Name
    cuisine: Cuisine = Cuisine.OTHER
    phone: OptionalName = None
    website: Website = None
    min_order_cents: Cents = 0
    favourite: StrictBool = False
    closed_weekdays: IsoWeekdays = Field(default=[])
    menu_items: list[MenuItemInput] = Field(default=[], max_length=limits.MAX_MENU_ITEMS)


class RestaurantUpdate(PatchModel):
    """Menu items that are in neither list stay unchanged, so concurrent editors do not overwrite each other."""

    clearable_fields: ClassVar[set[str]] = {"phone", "website"}

    name: Name | None = None
    cuisine: Cuisine | None = None
    phone: OptionalName = None
    website: Website = None
    min_order_cents: Cents | None = None
    favourite: StrictBool | None = None
    closed_weekdays: IsoWeekdays | None = None
    menu_items: list[MenuItemInput] = Field(default=[], max_length=limits.MAX_MENU_ITEMS)
    removed_menu_item_ids: list[UUID] = Field(default=[], max_length=limits.MAX_MENU_ITEMS)


class RatingInput(ApiModel):
    stars: int = Field(strict=True, ge=1, le=5)


class RestaurantCopyInput(ApiModel):
    target_group_id: UUID


class MenuItem(ApiModel):
    id: UUID
    name: str
    price_cents: int
    category: str | None
    dish_number: str | None


class RestaurantSummary(ApiModel):
    """A restaurant as a poll or an order shows it. A cached menu is current while menuRevision is unchanged."""

    id: UUID
    name: str
    cuisine: Cuisine
    phone: str | None
    min_order_cents: int
    menu_revision: int


class RestaurantListItem(RestaurantSummary):
    group_id: UUID
    website: str | None
    favourite: bool
    closed_weekdays: list[int]
    archived: bool
    menu_item_count: int
    average_rating: float | None
    rating_count: int


class Restaurant(RestaurantListItem):
    menu_items: list[MenuItem]
    own_rating: int | None
