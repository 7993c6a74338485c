from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection


async def get_remote_address(connection: HTTPConnection) -> str:
    """Return the key of per-address limits. Uvicorn applies a trusted proxy's X-Forwarded-For."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    # One IPv6 subscriber controls a whole /64 network.
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


RemoteAddress = Annotated[str, Depends(get_remote_address)]
