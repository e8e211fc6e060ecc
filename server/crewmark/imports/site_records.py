"""Plans an import of employees or equipment.

A row is the stored record with its tag, else its serial number, else its name. A name matches only
when no identifier contradicts it, and across sites only for a person with a unique name.
"""

from collections import Counter
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from crewmark.imports.names import build_name_key
from crewmark.imports.plan import Plan, Record, group_items, report_repeats
from crewmark.imports.rows import ImportRow
from crewmark.imports.schemas import ImportField, ImportProblemCode
from crewmark.tags.service import normalise_tag


def get_identifier(row: ImportRow, name: ImportField) -> str:
    return normalise_tag(row.texts.get(name, ""))


def get_name_key(row: ImportRow) -> str:
    return build_name_key(row.texts[ImportField.NAME])


@dataclass(frozen=True)
class SiteRecordPlanner:
    columns: dict[ImportField, str]
    """The table's column for each field."""
    records: list[Record]
    sites: list[Record]
    used_tag_keys: set[str]
    form_ids: dict[int, UUID]
    """Inspection forms by row number."""
    are_names_distinctive: bool
    """True for people. Every site may have its own "Fire extinguisher"."""

    def resolve_sites(self, rows: list[ImportRow]) -> dict[int, UUID]:
        """Return site ids by row number."""
        sites_by_name = group_items(self.sites, lambda site: build_name_key(site["name"]))
        site_ids = {}
        for row in rows:
            match sites_by_name[build_name_key(row.texts[ImportField.SITE])]:
                case [site]:
                    site_ids[row.number] = site["id"]
                case []:
                    row.add_problem(ImportField.SITE, ImportProblemCode.UNKNOWN_SITE)
                case _:
                    row.add_problem(ImportField.SITE, ImportProblemCode.AMBIGUOUS)
        return site_ids

    def list_identifiers(self) -> list[ImportField]:
        return [name for name in (ImportField.TAG, ImportField.SERIAL) if name in self.columns]

    def get_stored_identifier(self, record: Record, name: ImportField) -> str:
        return normalise_tag(record[self.columns[name]] or "")

    def match_identifiers(self, rows: list[ImportRow]) -> dict[int, Record]:
        matches: dict[int, Record] = {}
        for name in self.list_identifiers():
            report_repeats(rows, name, partial(get_identifier, name=name))
            index = group_items(self.records, partial(self.get_stored_identifier, name=name))
            for row in rows:
                if row.number in matches or not (key := get_identifier(row, name)):
                    continue
                if len(index[key]) > 1:
                    row.add_problem(name, ImportProblemCode.AMBIGUOUS)
                elif index[key]:
                    matches[row.number] = index[key][0]
                elif name is ImportField.TAG and key in self.used_tag_keys:
                    row.add_problem(name, ImportProblemCode.TAG_TAKEN)
        return matches

    def is_compatible(self, row: ImportRow, record: Record) -> bool:
        return all(
            len({get_identifier(row, name), self.get_stored_identifier(record, name)} - {""}) < 2
            for name in self.list_identifiers()
        )

    def match_names(
        self, rows: list[ImportRow], site_ids: dict[int, UUID], matched_ids: set[UUID]
    ) -> dict[int, Record]:
        unmatched = [record for record in self.records if record["id"] not in matched_ids]
        by_name = group_items(unmatched, lambda record: build_name_key(record["name"]))
        by_site = group_items(
            unmatched, lambda item: (build_name_key(item["name"]), item["site_id"])
        )
        name_counts = Counter(map(get_name_key, rows))
        matches = {}
        for row in rows:
            key = get_name_key(row)
            candidates = by_site[key, site_ids.get(row.number)]
            if not candidates and self.are_names_distinctive and name_counts[key] == 1:
                candidates = by_name[key]
            match [record for record in candidates if self.is_compatible(row, record)]:
                case [record]:
                    matches[row.number] = record
                case [_, _, *_]:
                    row.add_problem(ImportField.NAME, ImportProblemCode.AMBIGUOUS)
        return matches

    def build_plan(self, rows: list[ImportRow]) -> Plan:
        site_ids = self.resolve_sites(rows)
        matches = self.match_identifiers(rows)
        matched_ids = {record["id"] for record in matches.values()}
        remaining = [row for row in rows if row.number not in matches]
        matches |= self.match_names(remaining, site_ids, matched_ids)

        def get_identity(row: ImportRow) -> object:
            if row.number in matches:
                return matches[row.number]["id"]
            identifiers = (get_identifier(row, name) for name in self.list_identifiers())
            return (get_name_key(row), site_ids[row.number], *identifiers)

        report_repeats([row for row in rows if not row.problems], ImportField.NAME, get_identity)
        plan = Plan()
        for row in rows:
            if row.problems:
                continue
            values = {
                ImportField.SITE: site_ids[row.number],
                ImportField.TAG: row.texts.get(ImportField.TAG),
                ImportField.HIRED_ON: row.get_date(ImportField.HIRED_ON),
                ImportField.INSPECTION_FORM: self.form_ids.get(row.number),
                ImportField.INSPECTION_INTERVAL: row.get_integer(ImportField.INSPECTION_INTERVAL),
            }
            columns = {
                name: (column, values.get(name, row.texts.get(name, "")))
                for name, column in self.columns.items()
            }
            stored = matches.get(row.number)
            if stored and build_name_key(stored["name"]) == get_name_key(row):
                # "JOSE ALVAREZ" must not replace "José Álvarez".
                del columns[ImportField.NAME]
            plan.add_row(
                row, stored["name"] if stored else row.texts[ImportField.NAME], stored, columns
            )
        return plan
