"""One record of each kind on a course, created on first use. A crew member owns the logs."""

from functools import cached_property
from uuid import uuid4

from dev.accounts import DEV_PASSWORD
from tests.support import plans
from tests.support.application_records import create_application_record
from tests.support.areas import create_area, create_area_group
from tests.support.issues import create_issue
from tests.support.machine_logs import create_machine_log
from tests.support.machines import create_machine
from tests.support.measurements import create_measurement
from tests.support.media import upload_image
from tests.support.products import create_product
from tests.support.time_entries import post_clock_in


class CourseRecords:
    password = DEV_PASSWORD

    def __init__(self, factory):
        self.factory = factory
        self.course = factory.create_course()
        self.admin = factory.create_user(self.course, role="admin", spray_cert_no="C1")
        self.manager = factory.create_user(self.course, role="manager", spray_cert_no="C2")
        self.crew = factory.create_user(self.course, role="crew", spray_cert_no="C3")
        self.area = create_area(factory, self.course)
        self.area_id = str(self.area.id)
        self.user_id = self.crew.id
        self.email = self.crew.user.email
        self.unused_name = uuid4().hex

    def post_record(self, url, **fields):
        return self.admin.post(url, json=fields).raise_for_status().json()

    def list_ids(self):
        return [
            str(self.course.id),
            *(getattr(self, name) for name in dir(self) if name.endswith("_id")),
        ]

    @cached_property
    def invitation(self):
        return self.post_record("/users", name="Ben", email=f"invited-{self.email}")

    @cached_property
    def invited_user_id(self):
        return self.invitation["id"]

    @cached_property
    def invitation_token(self):
        return self.invitation["invitationToken"]

    @cached_property
    def group_id(self):
        return str(create_area_group(self.factory, self.course, [self.area]).id)

    @cached_property
    def machine_id(self):
        return create_machine(self.admin)["id"]

    @cached_property
    def service_id(self):
        url = f"/machines/{self.machine_id}/services"
        return self.post_record(url, date="2026-06-15", hourMeter=90)["id"]

    @cached_property
    def product_id(self):
        return create_product(self.admin)["id"]

    @cached_property
    def template_id(self):
        return self.post_record("/task-templates", name="Mow", icon="mower", durationMin=60)["id"]

    @cached_property
    def absence_id(self):
        dates = {"startDate": "2099-01-01", "endDate": "2099-01-02"}
        return self.post_record("/absences", userId=self.user_id, **dates)["id"]

    @cached_property
    def plan_id(self):
        return plans.create_plan(self.admin)["id"]

    @cached_property
    def task_id(self):
        return plans.create_published_task(self.admin, self.crew)["id"]

    @cached_property
    def time_entry_id(self):
        return post_clock_in(self.crew).raise_for_status().json()["id"]

    @cached_property
    def media_id(self):
        return upload_image(self.crew)

    @cached_property
    def issue_id(self):
        return create_issue(self.crew)["id"]

    @cached_property
    def converted_issue_id(self):
        issue_id = create_issue(self.crew)["id"]
        task = plans.build_task(planId=self.plan_id, assigneeId=self.user_id)
        self.post_record(f"/issues/{issue_id}/task", **task)
        plans.publish_plan(self.admin, {"id": self.plan_id})
        return issue_id

    @cached_property
    def application_id(self):
        product = {"id": self.product_id, "unit": "L"}
        return create_application_record(self.crew, product, self.area)["id"]

    @cached_property
    def machine_log_id(self):
        return create_machine_log(self.crew, {"id": self.machine_id})["id"]

    @cached_property
    def measurement_id(self):
        return create_measurement(self.crew, self.area)["id"]
