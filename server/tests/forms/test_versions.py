import asyncio

import pytest

from tests.support.factories import get_json, list_ids, post_json, publish_form, submit_form


async def publish_changes(admin, form, **changes):
    path = f"/forms/{form['id']}"
    await admin.put(path, json=await get_json(admin, path) | changes)
    return await post_json(admin, f"{path}/publish")


async def test_version_1_submits_after_version_2_is_published(admin, employee, form, site):
    await publish_changes(
        admin, form, fields=[{"key": "hours", "type": "number", "label": "Hours", "required": True}]
    )

    assert (await submit_form(employee, form, site))["status"] == "submitted"


async def test_history_lists_the_latest_version_first(admin, form):
    await publish_changes(admin, form, title="Yard walk")

    versions = (await get_json(admin, f"/forms/{form['id']}/versions"))["items"]

    assert [(item["version"], item["title"], item["publishedByName"]) for item in versions] == [
        (2, "Yard walk", "Alex Kim"),
        (1, "Site walk", "Alex Kim"),
    ]


async def test_earlier_version_is_immutable(admin, form):
    await publish_changes(admin, form, title="Yard walk")

    assert (await get_json(admin, f"/forms/{form['id']}/versions/1"))["title"] == "Site walk"


async def test_one_of_two_concurrent_saves_conflicts(admin, form):
    responses = await asyncio.gather(
        *(admin.put(f"/forms/{form['id']}", json=form) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_publishing_a_stale_draft_returns_409(admin, form):
    await admin.put(f"/forms/{form['id']}", json=form)

    assert (await admin.post(f"/forms/{form['id']}/publish?draftRevision=1")).status_code == 409


async def test_duplicate_is_a_draft_with_the_same_settings(admin):
    form = await publish_form(admin, confidential=True)

    copy = await post_json(admin, f"/forms/{form['id']}/duplicate", {"title": "Copy"})

    assert (copy["title"], copy["status"], copy["confidential"], copy["fields"]) == (
        "Copy",
        "draft",
        True,
        form["fields"],
    )


async def test_retired_form_is_listed_again_after_restore(admin, employee, form):
    await post_json(admin, f"/forms/{form['id']}/retire")
    assert await list_ids(employee, "/forms") == []

    await post_json(admin, f"/forms/{form['id']}/restore")

    assert await list_ids(employee, "/forms") == [form["id"]]


async def test_restoring_a_live_form_returns_409(admin, form):
    assert (await admin.post(f"/forms/{form['id']}/restore")).status_code == 409


async def test_submission_stays_confidential_after_the_setting_is_removed(
    admin, client_user, employee, form, site
):
    earlier = await submit_form(employee, form, site)
    during = await submit_form(
        employee, await publish_changes(admin, form, confidential=True), site
    )
    later = await submit_form(
        employee, await publish_changes(admin, form, confidential=False), site
    )
    for submission in (earlier, during, later):
        await post_json(admin, f"/submissions/{submission['id']}/approve", {"revision": 1})

    assert await list_ids(client_user, "/submissions") == [later["id"]]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "versions"),
        ("GET", "versions/1"),
        ("POST", "duplicate"),
        ("POST", "retire"),
        ("POST", "restore"),
    ],
)
async def test_only_an_admin_of_the_organisation_manages_versions(
    supervisor, other_admin, form, method, path
):
    responses = [
        await client.request(method, f"/forms/{form['id']}/{path}", json={"title": "Copy"})
        for client in (supervisor, other_admin)
    ]

    assert [response.status_code for response in responses] == [403, 404]
