import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from noonish.orders.schemas import ItemInput, ItemUpdate
from noonish.schemas import ApiModel


class GroupOperation(ApiModel):
    group_id: UUID


class AddVoteOperation(GroupOperation):
    type: Literal["add_vote"]
    option_id: UUID


class RemoveVoteOperation(GroupOperation):
    type: Literal["remove_vote"]
    option_id: UUID


class RestoreVolunteerOperation(GroupOperation):
    """Part of undoing an opt-out. It is queued so that it cannot reach the server before the opt-out does."""

    type: Literal["restore_volunteer"]
    option_id: UUID


class SetOptOutOperation(GroupOperation):
    type: Literal["set_opt_out"]
    opted_out: StrictBool
    date: dt.date = Field(description="Today's date on the device. An opt-out of another date has no effect")
    order_id: UUID | None = Field(None, description="Limits the opt-out to one order")


class AddItemOperation(GroupOperation, ItemInput):
    type: Literal["add_item"]
    order_id: UUID
    removed_item_id: UUID | None = Field(None, description="For an undo: the item whose corrected price applies again")


class UpdateItemOperation(GroupOperation, ItemUpdate):
    type: Literal["update_item"]
    order_id: UUID
    item_id: UUID


class RemoveItemOperation(GroupOperation):
    type: Literal["remove_item"]
    order_id: UUID
    item_id: UUID


Operation = Annotated[
    AddVoteOperation
    | RemoveVoteOperation
    | RestoreVolunteerOperation
    | SetOptOutOperation
    | AddItemOperation
    | UpdateItemOperation
    | RemoveItemOperation,
    Field(discriminator="type"),
]


class OutboxRequest(ApiModel):
    client_id: UUID = Field(description="Identifies a repeated request. For add_item, also the id of the item")
    op: Operation


class OutboxResult(ApiModel):
    revision: int = Field(description="Today contains the operation from this revision on")
