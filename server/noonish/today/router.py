from uuid import UUID

from fastapi import APIRouter, Request, Response

from noonish.auth.dependencies import authenticate_request
from noonish.dependencies import get_services
from noonish.today import cache
from noonish.today.schemas import Today

router = APIRouter(tags=["today"])

# no-cache makes the client's HTTP stack store the response and revalidate it with If-None-Match.
CACHE_CONTROL = "private, no-cache"


@router.get("/groups/{group_id}/today", response_model=Today, openapi_extra={"security": [{"HTTPBearer": []}]})
async def get_today(request: Request, group_id: UUID) -> Response:
    # Called directly, because resolving them as dependencies takes a quarter of this route's time.
    services = await get_services(request)
    caller_id = authenticate_request(services, request)
    etag = await cache.get_current_etag(services, group_id, caller_id)
    headers = {"ETag": etag, "Cache-Control": CACHE_CONTROL}
    # A substring test, because a compressing proxy adds the prefix W/.
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    payload = await cache.get_payload(services, group_id, caller_id, etag)
    headers["ETag"] = payload.etag
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        # GZipMiddleware would compress the same content again for each member.
        headers |= {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(payload.gzip_content, media_type="application/json", headers=headers)
    return Response(payload.content, media_type="application/json", headers=headers)
