"""The real OpenAI client, against a fake endpoint in the same process."""

import asyncio
import json

import httpx2
import pytest

from dewline.drafting import service
from dewline.drafting.language_model import OpenAiCompatibleModel
from tests.support.plans import PLAN_DATE
from tests.support.weather import set_location

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
INSTRUCTIONS = "Club championship on Saturday"
ROLLING = {
    "date": PLAN_DATE,
    "type": "Roll greens",
    "areaId": None,
    "assigneeId": None,
    "durationMin": 90,
    "crewSize": 1,
    "priority": 2,
    "reason": "Faster greens for the championship",
}


class FakeEndpoint:
    def __init__(self):
        self.requests = []
        self.delay_seconds = 0
        self.set_revision()

    def set_content(self, content):
        choice = {"finish_reason": "stop", "message": {"role": "assistant", "content": content}}
        self.response = httpx2.Response(200, json={"choices": [choice]})

    def set_revision(self, *added, removed_keys=()):
        self.set_content(json.dumps({"added": added, "removedKeys": removed_keys}))

    async def handle_request(self, request):
        self.requests.append(request.content.decode())
        await asyncio.sleep(self.delay_seconds)
        return self.response


@pytest.fixture
def endpoint(client, monkeypatch):
    endpoint = FakeEndpoint()
    http_client = httpx2.AsyncClient(transport=httpx2.MockTransport(endpoint.handle_request))
    model = OpenAiCompatibleModel(http_client, url="http://llm.test/v1", api_key=None, model="m")
    monkeypatch.setattr(client.app.state, "language_model", model)
    return endpoint


def request_draft(manager, plan, instructions=INSTRUCTIONS):
    body = {"planId": plan["id"], "instructions": instructions}
    return manager.post("/ai/draft", json=body).raise_for_status().json()


def list_rows(draft):
    return [(item["start"], item["type"]) for item in draft["items"]]


def assert_is_built_in(draft):
    assert (draft["instructionsApplied"], list_rows(draft)) == (False, [("06:00", "Mow greens")])


def test_schedules_an_added_proposal_with_the_others(manager, plan, endpoint):
    endpoint.set_revision(ROLLING)

    draft = request_draft(manager, plan)

    assert list_rows(draft) == [("06:00", "Roll greens"), ("07:30", "Mow greens")]


def test_drops_a_removed_proposal(manager, plan, endpoint):
    endpoint.set_revision(removed_keys=[f"{PLAN_DATE}/0"])

    assert request_draft(manager, plan)["items"] == []


def test_reports_that_the_instructions_were_applied(manager, plan, endpoint):
    assert request_draft(manager, plan)["instructionsApplied"] is True


def test_sends_the_instructions(manager, plan, endpoint):
    request_draft(manager, plan)

    assert INSTRUCTIONS in endpoint.requests[0]


@pytest.mark.parametrize("private_text", ["@example.com", "41.3243"])
def test_sends_no_email_or_position(factory, course, manager, plan, endpoint, private_text):
    set_location(factory, course)

    request_draft(manager, plan)

    assert private_text not in endpoint.requests[0]


def test_sends_nothing_without_instructions(manager, plan, endpoint):
    request_draft(manager, plan, instructions=" ")

    assert endpoint.requests == []


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"areaId": UNKNOWN_ID},
        {"assigneeId": UNKNOWN_ID},
        {"date": "2030-01-01"},
        {"durationMin": -5},
    ],
)
def test_rejects_a_revision_with_an_invalid_value(manager, plan, endpoint, invalid_fields):
    endpoint.set_revision(ROLLING | invalid_fields)

    assert_is_built_in(request_draft(manager, plan))


def test_returns_the_built_in_draft_for_unstructured_output(manager, plan, endpoint):
    endpoint.set_content("Certainly! Here is the plan.")

    assert_is_built_in(request_draft(manager, plan))


@pytest.mark.parametrize("status_code", [200, 429, 500])
def test_returns_the_built_in_draft_for_an_error_page(manager, plan, endpoint, status_code):
    endpoint.response = httpx2.Response(status_code, html="<h1>Unavailable</h1>")

    assert_is_built_in(request_draft(manager, plan))


def test_returns_the_built_in_draft_after_the_timeout(manager, plan, endpoint, monkeypatch):
    monkeypatch.setattr(service, "LANGUAGE_MODEL_TIMEOUT_SECONDS", 0.05)
    endpoint.delay_seconds = 600

    assert_is_built_in(request_draft(manager, plan))
