"""The files with which iOS and Android verify that the app may open this host's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from noonish.dependencies import AppServices
from noonish.errors import ApiError, ErrorCode

APP_LINK_PATHS = ("/j/*", "/app/*")

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(services: AppServices) -> JSONResponse:
    settings = services.settings
    if not settings.apple_team_id:
        raise ApiError(ErrorCode.NOT_FOUND, "APPLE_TEAM_ID is not set")
    association = {
        "appIDs": [f"{settings.apple_team_id}.{settings.ios_bundle_id}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return JSONResponse({"applinks": {"details": [association]}})


@router.get("/assetlinks.json")
async def get_android_asset_links(services: AppServices) -> JSONResponse:
    settings = services.settings
    if not settings.android_certificate_fingerprints:
        raise ApiError(ErrorCode.NOT_FOUND, "ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
