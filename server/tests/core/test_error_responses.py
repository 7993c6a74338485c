import pytest

from behalfly.core.middleware import MAX_BODY_SIZE


@pytest.fixture
def post_login_body(anonymous_api):
    async def post(content):
        headers = {"Content-Type": "application/json"}
        return await anonymous_api.post("/auth/login", content=content, headers=headers)

    return post


@pytest.mark.parametrize(
    ("content", "expected_fields"),
    [
        (b'{"email": 1}', ["email", "password"]),
        (rb'{"email": "maya@example.com", "password": "\ud800"}', ["password"]),
        (b'{"email":', ["body"]),
        (b"[]", ["body"]),
    ],
)
async def test_invalid_body_names_its_fields(post_login_body, content, expected_fields):
    response = await post_login_body(content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
    assert [error["field"] for error in response.json()["fields"]] == expected_fields


@pytest.mark.parametrize("content", [b"\xff", b"[" * 100_000], ids=["not utf-8", "deeply nested"])
async def test_undecodable_body_returns_400(post_login_body, content):
    response = await post_login_body(content)

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_oversized_body_returns_413(post_login_body, is_chunked):
    content = b" " * (MAX_BODY_SIZE + 1)

    async def stream_content():
        yield content

    response = await post_login_body(stream_content() if is_chunked else content)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


async def test_unknown_path_returns_the_error_body(anonymous_api):
    assert (await anonymous_api.get("/unknown")).json() == {
        "code": "not_found",
        "detail": "Not Found",
    }
