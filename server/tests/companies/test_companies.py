from tests.support.factories import create_company, create_training_record, get_json, list_ids


async def update_company(admin, user, **changes):
    path = f"/companies/{user.user['companyId']}"
    return await admin.put(path, json=await get_json(admin, path) | changes)


async def test_contacts_are_stored(admin, vendor_user):
    contact = {"name": "Tom Berg", "jobTitle": "", "email": "tom@apex.example", "phone": "0161"}

    response = await update_company(admin, vendor_user, contacts=[contact])

    assert response.json()["contacts"] == [contact]


async def test_client_sites_change_on_the_next_request(admin, client_user, other_site):
    await update_company(admin, client_user, siteIds=[other_site["id"]])

    assert await list_ids(client_user, "/sites") == [other_site["id"]]


async def test_deactivated_company_users_get_401(admin, vendor_user):
    await update_company(admin, vendor_user, active=False)

    assert (await vendor_user.get("/sites")).status_code == 401


async def test_kind_cannot_change(admin, vendor_user):
    assert (await update_company(admin, vendor_user, kind="client")).status_code == 422


async def test_expired_certificate_sets_only_its_vendor_badge(admin):
    vendor = await create_company(admin, "vendor", name="Apex")
    await create_company(admin, "vendor", name="Kestrel")

    await create_training_record(admin, companyId=vendor["id"], expiresOn="2021-01-01")

    items = (await get_json(admin, "/companies"))["items"]
    assert [item["complianceStatus"] for item in items] == ["expired", "ok"]


async def test_company_outside_the_visible_set_returns_404(
    admin, other_admin, supervisor, vendor_user, other_site
):
    company = await create_company(admin, "vendor", siteIds=[other_site["id"]])

    for client in (other_admin, supervisor, vendor_user):
        assert (await client.get(f"/companies/{company['id']}")).status_code == 404


async def test_vendor_cannot_edit_their_company(vendor_user):
    assert (await update_company(vendor_user, vendor_user, name="Other")).status_code == 403
