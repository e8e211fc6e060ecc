import re
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import crewmark

PACKAGE_DIRECTORY = Path(crewmark.__file__).parent


def test_domains_form_no_import_cycle():
    imports = defaultdict(set)
    for path in PACKAGE_DIRECTORY.glob("*/**/*.py"):
        domain = path.relative_to(PACKAGE_DIRECTORY).parts[0]
        imported = re.findall(r"^\s*from crewmark\.(\w+)", path.read_text("utf-8"), re.MULTILINE)
        imports[domain] |= set(imported) - {domain}

    # Raises CycleError, which names the cycle.
    order = list(TopologicalSorter(imports).static_order())

    assert order.index("core") < order.index("submissions")
