from datetime import date
from uuid import UUID

import pytest

from dewline.plans.plan_ids import derive_plan_id
from tests.support.rule_cases import load_rule_cases


@pytest.mark.parametrize("case", load_rule_cases("plan-ids"))
def test_plan_id_matches_the_shared_case(case):
    plan_id = derive_plan_id(
        UUID(case["courseId"]), case["scope"], date.fromisoformat(case["date"])
    )

    assert str(plan_id) == case["expectedId"]
