"""The files with which iOS and Android verify that the app may use this domain's passkeys."""

from fastapi import APIRouter

from evenweek.settings import SettingsDependency

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(settings: SettingsDependency) -> dict[str, object]:
    return {"webcredentials": {"apps": settings.ios_app_ids}}


@router.get("/assetlinks.json")
async def get_android_asset_links(settings: SettingsDependency) -> list[dict[str, object]]:
    if settings.android_package_name is None:
        return []
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
