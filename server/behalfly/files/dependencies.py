from typing import Annotated, cast

from fastapi import Depends, Request

from behalfly.gateways.storage import FileStorage


async def get_storage(request: Request) -> FileStorage:
    return cast(FileStorage, request.app.state.gateways.storage)


Storage = Annotated[FileStorage, Depends(get_storage)]
