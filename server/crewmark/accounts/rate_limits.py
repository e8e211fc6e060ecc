"""Limits on the public `/auth` routes."""

from limits import RateLimitItemPerHour, RateLimitItemPerMinute

from crewmark.accounts.dependencies import ClientAddress
from crewmark.core.rate_limit import consume_rate_limit

# High enough for a crew of 200 behind one address at shift start.
AUTH_REQUESTS_PER_ADDRESS = RateLimitItemPerMinute(1000, namespace="auth")
# Counted per e-mail and client address, so a stranger's attempts lock out only the stranger.
LOGINS_PER_EMAIL_AND_ADDRESS = RateLimitItemPerMinute(10, 5, namespace="login")
LOGINS_PER_EMAIL = RateLimitItemPerMinute(30, namespace="login-email")
RESETS_PER_EMAIL = RateLimitItemPerHour(5, namespace="reset")


async def limit_auth_requests(address: ClientAddress) -> None:
    await consume_rate_limit(AUTH_REQUESTS_PER_ADDRESS, address)
