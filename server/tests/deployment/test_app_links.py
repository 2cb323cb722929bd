import pytest

FINGERPRINTS = [":".join([byte] * 32) for byte in ("AB", "CD")]


async def test_apple_association_names_the_app_and_its_paths(create_client):
    response = await create_client(apple_team_id="ABCDE12345").get("/.well-known/apple-app-site-association")

    expected_details = [{"appIDs": ["ABCDE12345.app.noonish"], "components": [{"/": "/j/*"}, {"/": "/app/*"}]}]
    assert response.json() == {"applinks": {"details": expected_details}}


async def test_asset_links_list_each_certificate_in_upper_case(create_client):
    client = create_client(android_certificate_fingerprints=", ".join(FINGERPRINTS).lower())

    response = await client.get("/.well-known/assetlinks.json")

    target = {"namespace": "android_app", "package_name": "app.noonish", "sha256_cert_fingerprints": FINGERPRINTS}
    assert response.json() == [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
async def test_file_is_missing_without_its_setting(http_client, file_name):
    assert (await http_client.get(f"/.well-known/{file_name}")).status_code == 404
