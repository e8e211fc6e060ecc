import json
from pathlib import Path

import pytest

from crewmark.forms.definition import FormField
from crewmark.forms.evaluation import evaluate_answers

CASES = json.loads((Path(__file__).parents[3] / "tests/form-rule-cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES, ids=[case["name"] for case in CASES])
def test_evaluation_matches_the_shared_case(case):
    fields = [FormField.model_validate(field) for field in case["fields"]]

    evaluation = evaluate_answers(fields, case["answers"])

    actual = {**vars(evaluation), "flaggedPaths": evaluation.flagged_paths}
    assert {name: actual[name] for name in case["expected"]} == case["expected"]
