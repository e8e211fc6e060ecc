"""Requests that import a spreadsheet."""

from io import BytesIO

from tests.support.factories import read_json


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def post_file(admin, path, content, **params):
    return await admin.post(f"/imports/{path}", content=content, params=params)


async def preview_file(admin, kind, content, **params):
    return read_json(await post_file(admin, f"{kind}/preview", content, **params))


def list_problems(preview):
    return [(problem["row"], problem["code"]) for problem in preview["problems"]]
