import pytest

from tests.support.factories import create_employee, get_json, publish_form
from tests.support.training import add_expiring_record, list_names

COURSES = ["Crane licence", "First aid", "Hot work", "Induction"]


async def require_courses(admin, course_names, job_title="forklift  OPERATOR"):
    body = {"jobTitle": job_title, "courseNames": course_names}
    return await admin.put("/job-requirements", json=body)


async def test_cells_show_valid_expiring_expired_and_missing(admin, worker):
    await require_courses(admin, COURSES)
    for course_name, day_count in (("crane licence", 31), ("First aid", 30), ("Hot work", -1)):
        await add_expiring_record(admin, worker, day_count, courseName=course_name)

    [row] = (await get_json(admin, "/training-matrix"))["items"]

    assert [cell["status"] for cell in row["cells"]] == ["ok", "expiring", "expired", None]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Ben Walsh", "Lee Tran"]),
        ({"gapsOnly": True}, ["Ben Walsh"]),
        ({"jobTitle": "WELDER"}, ["Ben Walsh"]),
    ],
)
async def test_filters_narrow_the_matrix(admin, site, worker, params, expected_names):
    await create_employee(admin, site, name="Ben Walsh", jobTitle="Welder")
    await create_employee(admin, site, name="Cora Hale", jobTitle="Engineer")
    await require_courses(admin, ["First aid"])
    await require_courses(admin, ["First aid"], "Welder")
    await add_expiring_record(admin, worker, -100)
    await add_expiring_record(admin, worker, 100, completedOn="2023-01-01")

    assert await list_names(admin, "/training-matrix", **params) == expected_names


async def test_saving_requirements_replaces_the_earlier_ones(admin, worker):
    await require_courses(admin, COURSES)

    await require_courses(admin, ["HOT WORK", "Hot work"], "Forklift operator")

    [job] = (await get_json(admin, "/job-requirements"))["items"]
    assert (job["employeeCount"], job["courses"]) == (1, [{"key": "hotwork", "name": "Hot work"}])


async def test_employee_sees_their_missing_courses(admin, employee, own_entry):
    await require_courses(admin, ["Hot work"])

    assert (await get_json(employee, "/certifications"))["missingCourseNames"] == ["Hot work"]


async def test_requirements_of_another_organisation_do_not_apply(admin, other_admin, worker):
    await require_courses(other_admin, COURSES)

    assert await list_names(admin, "/training-matrix") == []


async def test_supervisor_cannot_set_requirements(supervisor):
    assert (await require_courses(supervisor, COURSES)).status_code == 403


async def test_courses_include_those_that_a_form_requires(admin):
    link = {"key": "operator", "label": "Operator", "type": "recordLink", "linkEntity": "employee"}
    await publish_form(admin, fields=[link | {"requiredCourses": ["Forklift licence", "Hot work"]}])
    await require_courses(admin, ["Hot work"])

    courses = (await get_json(admin, "/courses"))["items"]

    assert [course["name"] for course in courses] == ["Forklift licence", "Hot work"]
