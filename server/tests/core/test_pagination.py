from uuid import uuid4

import pytest
from sqlalchemy import select

from behalfly.core.errors import InvalidFieldError
from behalfly.core.pagination import PageParams, decode_cursor, encode_cursor, fetch_page
from behalfly.users.models import User

KEYS = [User.name, User.id]
ANY_ID = "00000000-0000-0000-0000-000000000000"


@pytest.mark.parametrize("descending", [False, True])
async def test_pages_cover_rows_with_an_equal_first_key_once(
    create_user, session_factory, descending
):
    name = str(uuid4())
    user_ids = [(await create_user(name=name)).id for _ in range(4)]
    statement = select(User.id).filter_by(name=name)

    async with session_factory() as session:
        first_rows, cursor = await fetch_page(
            session, statement, PageParams(limit=2), keys=KEYS, descending=descending
        )
        last_rows, final_cursor = await fetch_page(
            session, statement, PageParams(limit=2, cursor=cursor), keys=KEYS, descending=descending
        )

    assert [row.id for row in (*first_rows, *last_rows)] == sorted(user_ids, reverse=descending)
    assert final_cursor is None


@pytest.mark.parametrize(
    "cursor",
    ["", "é", "a", encode_cursor(["name"]), encode_cursor([1, 2]), encode_cursor(["\x00", ANY_ID])],
)
def test_invalid_cursor_names_the_field(cursor):
    with pytest.raises(InvalidFieldError, match=r"^cursor: "):
        decode_cursor(cursor, KEYS)
