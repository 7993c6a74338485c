import json
from contextlib import suppress

from hypothesis import given, settings, strategies
from websockets import ConnectionClosed

from behalfly.realtime.connection import CloseCode
from tests.support.sockets import connect_socket

# Includes NUL and lone surrogates.
ANY_TEXT = strategies.text(strategies.characters(exclude_categories=()))
JSON_VALUES = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | ANY_TEXT,
    lambda values: strategies.lists(values) | strategies.dictionaries(ANY_TEXT, values),
    max_leaves=10,
)
PROTOCOL_FRAMES = strategies.fixed_dictionaries(
    {"type": strategies.sampled_from(["auth", "ping", "ready"]) | JSON_VALUES},
    optional={"token": strategies.from_regex(r"\w+\.\w+\.\w+", fullmatch=True) | JSON_VALUES},
)
FRAMES = strategies.one_of(
    (PROTOCOL_FRAMES | JSON_VALUES).map(json.dumps),
    strategies.text(),
    strategies.text(min_size=1).map(lambda text: text * 1000),
    strategies.binary(),
)
INVALID_FRAME_CODES = {CloseCode.INVALID_FRAME, CloseCode.FRAME_TOO_LARGE}


@settings(max_examples=200)
@given(frame=FRAMES)
async def test_first_frame_without_a_valid_token_is_refused(base_url, frame):
    async with connect_socket(base_url) as socket:
        await socket.send(frame)

        assert await socket.receive_close_code() in {CloseCode.UNAUTHORIZED, *INVALID_FRAME_CODES}


@settings(max_examples=100)
@given(frame=FRAMES)
async def test_later_frame_is_answered_or_refused(base_url, create_user, sign_in, frame):
    tokens = await sign_in(await create_user())
    async with connect_socket(base_url) as socket:
        await socket.send_frame(type="auth", token=tokens.access_token)
        await socket.receive_event("ready")

        await socket.send(frame)
        with suppress(ConnectionClosed):
            await socket.receive_event("pong")

        assert socket.close_code in {None, *INVALID_FRAME_CODES}
