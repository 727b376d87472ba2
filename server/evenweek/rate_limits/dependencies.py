from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from evenweek.database import SessionFactoryDependency
from evenweek.rate_limits.service import RateLimiter
from evenweek.settings import SettingsDependency


def normalise_client_ip(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, because one subscriber can use every address in it."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address.packed, 64), strict=False))


async def create_rate_limiter(
    request: Request, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> RateLimiter:
    # Behind a trusted proxy, Uvicorn has already replaced the peer's address with the forwarded one.
    client_ip = normalise_client_ip(request.client.host if request.client else "")
    return RateLimiter(session_factory, client_ip, settings.ip_rate_limit_multiplier)


RateLimiterDependency = Annotated[RateLimiter, Depends(create_rate_limiter)]
