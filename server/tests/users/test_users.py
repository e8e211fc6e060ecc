import asyncio

import pytest

from tests.support.accounts import put_user
from tests.support.clients import create_member
from tests.support.factories import list_ids


async def test_role_change_applies_on_the_next_request(admin, supervisor):
    await put_user(admin, supervisor, role="employee")

    assert (await supervisor.get("/roster/summary")).status_code == 403


async def test_site_change_applies_on_the_next_request(admin, employee, other_site):
    await put_user(admin, employee, siteIds=[other_site["id"]])

    assert await list_ids(employee, "/sites") == [other_site["id"]]


async def test_token_stays_revoked_after_reactivation(admin, employee):
    await put_user(admin, employee, active=False)

    await put_user(admin, employee, active=True)

    assert (await employee.get("/sites")).status_code == 401


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "supervisor"}])
async def test_last_admin_cannot_be_removed(admin, changes):
    assert (await put_user(admin, admin, **changes)).json()["code"] == "last_admin"


async def test_concurrent_demotions_leave_one_admin(admin):
    admins = [admin, *[await create_member(admin, "admin") for _ in range(4)]]

    responses = await asyncio.gather(*(put_user(one, one, role="employee") for one in admins))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 409]


async def test_vendor_cannot_become_staff(admin, vendor_user):
    assert (await put_user(admin, vendor_user, role="admin")).json()["code"] == "role_fixed"


async def test_supervisor_cannot_promote_themselves(supervisor):
    assert (await put_user(supervisor, supervisor, role="admin")).status_code == 403


async def test_user_of_another_organisation_returns_404(other_admin, employee):
    assert (await put_user(other_admin, employee, active=False)).status_code == 404


async def test_search_matches_the_name(admin, employee, supervisor):
    assert await list_ids(admin, "/users", search="okafor") == [employee.user["id"]]
