from io import BytesIO

from openpyxl import Workbook


def post_file(user, kind, content, **params):
    data = content.encode() if isinstance(content, str) else content
    return user.post(f"/{kind}/import", files={"file": ("upload", data)}, params=params)


def preview_file(user, kind, content):
    return post_file(user, kind, content, dryRun=True).raise_for_status().json()


def import_file(user, kind, content):
    """Import content and return the course's whole list of that kind."""
    post_file(user, kind, content).raise_for_status()
    return user.list_items(f"/{kind}")


def list_errors(user, kind, content):
    errors = preview_file(user, kind, content)["errors"]
    return [(item["rowNumber"], item["column"], item["value"], item["code"]) for item in errors]


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)
