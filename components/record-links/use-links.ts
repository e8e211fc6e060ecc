import { createContext, use } from "react";

import type { LinkedRecord } from "~/lib/api/generated";
import type { AnswerEntry } from "~/lib/forms/evaluation";
import { getRecordName } from "~/lib/record-links/catalogue";
import { computeWarnings } from "~/lib/record-links/warnings";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useCatalogues, useSubmissionLinksQuery } from "~/services/record-links";

/** The id of the submission whose stored links are shown. Null while a form is being filled in. */
export const SubmissionIdContext = createContext<string | null>(null);

/** Checks record-link `entries` as of today. A record that is not on the device is left out. */
export function useCurrentLinks(entries: AnswerEntry[]): LinkedRecord[] {
  const today = useOrganisationDate();
  const entities = [...new Set(entries.flatMap(({ field }) => field.linkEntity ?? []))];
  const catalogues = useCatalogues(entities);
  return entries.flatMap(({ path, field: { linkEntity: entity, requiredCourses }, value }) => {
    const catalogue = entity ? catalogues[entities.indexOf(entity)] : undefined;
    const record = catalogue?.findRecord(String(value));
    if (!entity || !record) return [];
    const courseKeys = catalogue?.courseKeys;
    const warnings = computeWarnings(record, { today, requiredCourses, courseKeys });
    return { path, entity, recordId: record.id, name: getRecordName(record), warnings };
  });
}

interface Links {
  links: LinkedRecord[];
  /** Set while the links of a received submission are not loaded. */
  pendingStatus?: "loading" | "failed";
}

/** The links among `entries`: as stored with the enclosing submission, or else as of today. */
export function useLinks(entries: AnswerEntry[]): Links {
  const submissionId = use(SubmissionIdContext);
  const linkEntries = entries.filter(({ field }) => field.type === "recordLink");
  const currentLinks = useCurrentLinks(submissionId ? [] : linkEntries);
  const stored = useSubmissionLinksQuery(linkEntries.length > 0 ? submissionId : null);
  if (!submissionId) return { links: currentLinks };
  if (!stored.data) return { links: [], pendingStatus: stored.error ? "failed" : "loading" };
  const links = stored.data.filter((link) =>
    linkEntries.some(
      ({ path, value }) => path === link.path && String(value).toLowerCase() === link.recordId,
    ),
  );
  return { links };
}
