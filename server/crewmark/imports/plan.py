"""What an import would write. A preview shows the plan; applying the import executes it."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Mapping
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import uuid4

from crewmark.imports.rows import ImportRow
from crewmark.imports.schemas import ImportChange, ImportField, ImportProblemCode

ItemT = TypeVar("ItemT")
Record = dict[str, Any]


def group_items(
    items: Iterable[ItemT], get_key: Callable[[ItemT], Hashable]
) -> defaultdict[Hashable, list[ItemT]]:
    groups: defaultdict[Hashable, list[ItemT]] = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups


def report_repeats(
    rows: Iterable[ImportRow], name: ImportField, get_key: Callable[[ImportRow], Hashable]
) -> None:
    """Marks each row whose non-empty key an earlier row has."""
    for key, (first, *repeats) in group_items(rows, get_key).items():
        for row in repeats if key else []:
            row.add_problem(name, ImportProblemCode.REPEATED, other_row=first.number)


@dataclass
class Plan:
    inserts: list[Record] = field(default_factory=list)
    updates: list[Record] = field(default_factory=list)
    changes: list[ImportChange] = field(default_factory=list)
    unchanged_count: int = 0

    def add_row(
        self,
        row: ImportRow,
        label: str,
        stored: Record | None,
        columns: Mapping[ImportField, tuple[str, Any]],
    ) -> None:
        """`columns` maps a field to its column and value. A blank cell changes nothing."""
        changed = {
            name: column
            for name, column in columns.items()
            if name in row.texts and (stored is None or stored[column[0]] != column[1])
        }
        if stored is None:
            self.inserts.append({"id": uuid4(), **dict(columns.values())})
        elif changed:
            self.updates.append({"id": stored["id"], **dict(changed.values())})
        else:
            self.unchanged_count += 1
            return
        values = {name: row.texts[name] for name in changed}
        self.changes.append(
            ImportChange(row=row.number, is_new=stored is None, label=label, values=values)
        )
