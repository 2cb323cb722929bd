from uuid import UUID

from fastapi import APIRouter

from noonish.groups.access import Authorizer
from noonish.restaurants import queries, schemas, service
from noonish.restaurants.queries import select_restaurant_group_id

router = APIRouter(tags=["restaurants"])


@router.get("/groups/{group_id}/restaurants")
async def list_restaurants(authorizer: Authorizer, group_id: UUID) -> list[schemas.RestaurantListItem]:
    return await queries.list_restaurants(await authorizer.authorize_read(group_id))


@router.post("/groups/{group_id}/restaurants", status_code=201)
async def create_restaurant(
    authorizer: Authorizer, group_id: UUID, body: schemas.RestaurantCreate
) -> schemas.Restaurant:
    context = await authorizer.authorize_write(group_id)
    restaurant = await service.create_restaurant(context, body)
    return await queries.get_restaurant_details(context, restaurant.id)


@router.get("/restaurants/{restaurant_id}")
async def get_restaurant(authorizer: Authorizer, restaurant_id: UUID) -> schemas.Restaurant:
    context = await authorizer.authorize_read(select_restaurant_group_id(restaurant_id))
    return await queries.get_restaurant_details(context, restaurant_id)


@router.patch("/restaurants/{restaurant_id}")
async def update_restaurant(
    authorizer: Authorizer, restaurant_id: UUID, body: schemas.RestaurantUpdate
) -> schemas.Restaurant:
    context = await authorizer.authorize_write(select_restaurant_group_id(restaurant_id))
    await service.update_restaurant(context, restaurant_id, body)
    return await queries.get_restaurant_details(context, restaurant_id)


@router.delete("/restaurants/{restaurant_id}", status_code=204)
async def archive_restaurant(authorizer: Authorizer, restaurant_id: UUID) -> None:
    context = await authorizer.authorize_write(select_restaurant_group_id(restaurant_id))
    await service.archive_restaurant(context, restaurant_id)


@router.post("/restaurants/{restaurant_id}/restore", status_code=204)
async def restore_restaurant(authorizer: Authorizer, restaurant_id: UUID) -> None:
    context = await authorizer.authorize_write(select_restaurant_group_id(restaurant_id))
    await service.restore_restaurant(context, restaurant_id)


@router.put("/restaurants/{restaurant_id}/rating", status_code=204)
async def rate_restaurant(authorizer: Authorizer, restaurant_id: UUID, body: schemas.RatingInput) -> None:
    context = await authorizer.authorize_write(select_restaurant_group_id(restaurant_id))
    await service.rate_restaurant(context, restaurant_id, body.stars)


@router.post("/restaurants/{restaurant_id}/copies", status_code=201)
async def copy_restaurant(
    authorizer: Authorizer, restaurant_id: UUID, body: schemas.RestaurantCopyInput
) -> schemas.Restaurant:
    target_context = await authorizer.authorize_write(body.target_group_id)
    source_context = await authorizer.authorize_read(select_restaurant_group_id(restaurant_id))
    source = await service.get_available_restaurant(source_context, restaurant_id)
    copy = await service.copy_restaurant(target_context, source)
    return await queries.get_restaurant_details(target_context, copy.id)
