import type { ReactElement } from "react";

import type { QueryResult } from "~/components/ui/query-state";
import { Section } from "~/components/ui/section";
import type { CertificationList } from "~/lib/api/generated";
import type { Holder } from "~/services/training";

import { CertificationSections } from "./certification-sections";
import { SectionState } from "./section-state";

interface HolderCertificationsProps {
  title: string;
  query: QueryResult<CertificationList>;
  holder: Holder;
}

/** Shows `title` above the loading and error states too, to name what is unavailable. */
export function HolderCertifications({
  title,
  query,
  holder,
}: HolderCertificationsProps): ReactElement {
  if (query.data) return <CertificationSections title={title} list={query.data} holder={holder} />;
  return (
    <Section title={title}>
      <SectionState query={query}>{() => null}</SectionState>
    </Section>
  );
}
