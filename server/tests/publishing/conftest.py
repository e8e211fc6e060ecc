import pytest

from tests.support.clients import create_member


@pytest.fixture(params=["other site", "other organisation", "client", "vendor"])
async def excluded_user(request, admin, other_admin, other_site, client_user, vendor_user):
    """A user who is not on the staff of `site`."""
    return {
        "other site": await create_member(admin, "supervisor", sites=[other_site]),
        "other organisation": other_admin,
        "client": client_user,
        "vendor": vendor_user,
    }[request.param]
