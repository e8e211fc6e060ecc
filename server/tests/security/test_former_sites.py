"""A queued form may link a record that has left its site since, however it was moved."""

import pytest

from tests.support.factories import (
    build_submission,
    create_company,
    create_employee,
    publish_form,
    read_json,
)
from tests.support.scenario_setup import FIELDS


@pytest.fixture
async def post_link(admin, employee, site):
    form = await publish_form(admin, fields=FIELDS)

    async def post_answer(key, record):
        body = build_submission(form, site, answers={"notes": "All clear", key: record["id"]})
        return (await employee.post("/submissions", json=body)).status_code

    return post_answer


async def test_employee_moved_by_an_edit(admin, site, other_site, post_link):
    entry = await create_employee(admin, site)
    read_json(await admin.put(f"/roster/{entry['id']}", json=entry | {"siteId": other_site["id"]}))

    assert await post_link("person", entry) == 200


async def test_employee_moved_by_an_import(admin, site, other_site, post_link):
    entry = await create_employee(admin, site, name="Kim Lee")
    response = await admin.post("/imports/employees", content=b"Name,Site\nKim Lee,Harbour\n")
    assert response.json()["updatedCount"] == 1

    assert await post_link("person", entry) == 200


@pytest.mark.parametrize("kind", ["client", "vendor"])
async def test_company_that_lost_the_site(admin, site, post_link, kind):
    company = await create_company(admin, kind, siteIds=[site["id"]])
    read_json(await admin.put(f"/companies/{company['id']}", json=company | {"siteIds": []}))

    assert await post_link("company", company) == 200


async def test_client_replaced_by_another(admin, site, post_link):
    company = await create_company(admin, "client", siteIds=[site["id"]])
    await create_company(admin, "client", siteIds=[site["id"]])

    assert await post_link("company", company) == 200


async def test_client_removed_from_the_site(admin, site, post_link):
    company = await create_company(admin, "client", siteIds=[site["id"]])
    read_json(await admin.put(f"/sites/{site['id']}", json=site))

    assert await post_link("company", company) == 200
