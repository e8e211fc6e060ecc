from uuid import UUID

from crewmark.core.principal import MANAGER_ROLES
from tests.support.clients import create_member
from tests.support.factories import get_json, list_ids
from tests.support.notifications import send_notification


async def get_unread_count(client):
    return (await get_json(client, "/notifications/unread"))["count"]


async def test_roles_are_narrowed_to_the_site(
    admin, other_admin, supervisor, employee, site, other_site
):
    await create_member(admin, "supervisor", sites=[other_site])

    user_ids = await send_notification(admin, roles=MANAGER_ROLES, site_ids=[UUID(site["id"])])

    assert user_ids == {admin.user["id"], supervisor.user["id"]}


async def test_company_recipients_are_its_users(admin, client_user, vendor_user):
    user_ids = await send_notification(admin, company_ids=[UUID(vendor_user.user["companyId"])])

    assert user_ids == {vendor_user.user["id"]}


async def test_deduplication_key_notifies_once(employee):
    await send_notification(employee, deduplication_key="reminder")

    await send_notification(employee, deduplication_key="reminder")

    assert await get_unread_count(employee) == 1


async def test_mark_read_lowers_the_count_by_one(employee):
    await send_notification(employee)
    await send_notification(employee)

    await employee.post(f"/notifications/{(await list_ids(employee, '/notifications'))[0]}/read")

    assert await get_unread_count(employee) == 1


async def test_mark_all_read_leaves_other_users_alone(employee, supervisor):
    await send_notification(employee)
    await send_notification(supervisor)

    await employee.post("/notifications/read")

    assert (await get_unread_count(employee), await get_unread_count(supervisor)) == (0, 1)


async def test_another_users_notification_returns_404(admin, employee):
    await send_notification(employee)
    [notification_id] = await list_ids(employee, "/notifications")

    assert (await admin.post(f"/notifications/{notification_id}/read")).status_code == 404
