"""Failure handling of uploads. The fault suite checks their signature against a real store."""

import asyncio
from io import BytesIO

import pytest
from fastapi import FastAPI, Request, Response

from behalfly.gateways.errors import StorageUnavailableError
from behalfly.gateways.object_storage import ObjectStorage
from dev.serving import bind_free_port, serve_app


@pytest.fixture(scope="module")
async def bucket():
    app = FastAPI()

    @app.put("/bucket/{key}")
    async def put_object(request: Request):
        return Response(status_code=await app.state.get_status(await request.body()))

    server_socket, app.state.url = bind_free_port()
    async with serve_app(app, server_socket):
        yield app.state


@pytest.fixture
def storage(bucket, monkeypatch):
    for name in ("AWS_ENDPOINT_URL", "AWS_ENDPOINT_URL_S3"):
        monkeypatch.setenv(name, bucket.url)
    for name in ("AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY", "AWS_REGION"):
        monkeypatch.setenv(name, "test")
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    return ObjectStorage("s3://bucket")


async def test_ten_saves_do_not_wait_for_each_other(bucket, storage):
    barrier = asyncio.Barrier(10)

    async def answer_once_all_arrived(body):
        await barrier.wait()
        return 200

    bucket.get_status = answer_once_all_arrived
    saves = [storage.save_object(f"key-{index}", BytesIO(b"content")) for index in range(10)]

    assert await asyncio.gather(*saves, return_exceptions=True) == [None] * 10


async def test_save_is_repeated_whole_after_a_5xx(bucket, storage):
    bodies = []

    async def fail_once(body):
        bodies.append(body)
        return 500 if len(bodies) == 1 else 200

    bucket.get_status = fail_once
    await storage.save_object("key", BytesIO(b"content"))

    assert bodies == [b"content", b"content"]


async def test_refused_save_raises(bucket, storage):
    async def refuse(body):
        return 403

    bucket.get_status = refuse

    with pytest.raises(StorageUnavailableError, match="status=403"):
        await storage.save_object("key", BytesIO(b"content"))
