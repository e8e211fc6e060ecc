from uuid import UUID

from crewmark.core.principal import MANAGER_ROLES
from tests.support.actions import build_action, create_action
from tests.support.clients import create_member
from tests.support.factories import get_json, list_ids, post_json, publish_form, submit_form
from tests.support.notifications import send_notification
from tests.support.reviews import advance_to_status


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


async def test_unread_only_leaves_out_read_notifications(employee):
    await send_notification(employee)
    await send_notification(employee)
    read_id, unread_id = await list_ids(employee, "/notifications")

    await employee.post(f"/notifications/{read_id}/read")

    assert await list_ids(employee, "/notifications", unreadOnly=True) == [unread_id]


async def list_action_descriptions(client):
    items = (await get_json(client, "/notifications"))["items"]
    return [item["actionDescription"] for item in items]


async def test_action_notification_holds_the_description(supervisor, employee, site):
    await create_action(supervisor, employee, site)

    assert await list_action_descriptions(employee) == ["Refit the guard rail"]


async def test_former_assignee_gets_no_description(supervisor, employee, site):
    action = await create_action(supervisor, employee, site)

    await supervisor.put(f"/actions/{action['id']}", json=build_action(supervisor))

    assert await list_action_descriptions(employee) == [None]


async def test_closing_an_action_marks_its_notification_read(supervisor, employee, site):
    action = await create_action(supervisor, employee, site)

    await post_json(employee, f"/actions/{action['id']}/close", {"note": "Refitted"})

    assert await get_unread_count(employee) == 0


async def test_decision_marks_the_review_request_read(admin, supervisor, employee, site):
    form = await publish_form(admin, approverRole="supervisor")
    submission = await submit_form(employee, form, site)

    await advance_to_status(submission, "approved", supervisor)

    assert await get_unread_count(supervisor) == 0


async def test_decision_leaves_a_comment_unread(supervisor, employee, submission):
    await post_json(employee, f"/submissions/{submission['id']}/comments", {"body": "See photo"})

    await advance_to_status(submission, "approved", supervisor)

    assert await get_unread_count(supervisor) == 1
