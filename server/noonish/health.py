from fastapi import APIRouter
from sqlalchemy import select

from noonish.dependencies import AppServices
from noonish.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
async def get_health(services: AppServices) -> Health:
    """Succeed while the process can reach its database."""
    async with services.database.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
