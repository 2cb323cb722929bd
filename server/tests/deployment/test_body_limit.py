from noonish.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES

CHUNK_BYTES = 64 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
FILE_PART_START = b'--b\r\nContent-Disposition: form-data; name="photo"; filename="menu.jpg"\r\n\r\n'


class EndlessBody:
    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        chunk = FILE_PART_START
        while True:
            self.read_byte_count += len(chunk)
            yield chunk
            chunk = bytes(CHUNK_BYTES)


async def test_declared_oversized_body_is_not_read(http_client):
    body = EndlessBody()

    response = await http_client.post("/auth/code", content=body, headers={"Content-Length": "2000000"})

    assert (response.status_code, response.json()["code"], body.read_byte_count) == (413, "payload_too_large", 0)


async def test_chunked_body_is_read_only_up_to_the_limit(http_client):
    body = EndlessBody()

    response = await http_client.post("/auth/code", content=body)

    assert response.json()["detail"] == f"request body exceeds the limit of {MAX_JSON_BODY_BYTES} bytes"
    assert body.read_byte_count <= MAX_JSON_BODY_BYTES + CHUNK_BYTES


async def test_body_at_the_limit_is_accepted(http_client):
    content = '{"email": "anna@acme.example", "ageConfirmed": true}'.ljust(MAX_JSON_BODY_BYTES)

    response = await http_client.post("/auth/code", content=content, headers={"Content-Type": "application/json"})

    assert response.status_code == 204


async def test_chunked_upload_is_read_only_up_to_the_upload_limit(http_client, sign_in):
    user = await sign_in("anna@acme.example")
    body = EndlessBody()

    response = await http_client.post("/menus/import", content=body, headers=user.headers | MULTIPART_HEADERS)

    assert response.json()["code"] == "payload_too_large"
    assert MAX_UPLOAD_BYTES < body.read_byte_count <= MAX_UPLOAD_BYTES + CHUNK_BYTES


async def test_upload_with_an_expired_token_is_not_read(http_client, sign_in, clock):
    headers = (await sign_in("anna@acme.example")).headers
    clock.advance_time(hours=1)
    body = EndlessBody()

    response = await http_client.post("/menus/import", content=body, headers=headers | MULTIPART_HEADERS)

    assert (response.json()["code"], body.read_byte_count) == ("unauthorized", 0)


async def test_content_length_with_thousands_of_leading_zeros_is_accepted(http_client):
    response = await http_client.get("/health", headers={"Content-Length": "0" * 5000})

    assert response.status_code == 200
