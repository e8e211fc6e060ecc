import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import type { CertificationList } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import type { Holder } from "~/services/training";

import { CertificationRow } from "./certification-row";
import { CertificationSheet } from "./certification-sheet";
import { CertificationBadge } from "./compliance-badge";
import { EmptyNote } from "./empty-note";
import { TrainingSheet } from "./training-sheet";

interface CertificationSectionsProps {
  title: string;
  list: CertificationList;
  /** Given when the user may change the holder's records. */
  holder?: Holder;
}

/** A holder's current and missing certifications, then their history. */
export function CertificationSections({
  title,
  list: { records, missingCourseNames },
  holder,
}: CertificationSectionsProps): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const [courseToAdd, setCourseToAdd] = useState<string | null>(null);
  const kind = holder?.companyId ? "vendor" : "employee";
  const openRecord = records.find(({ id }) => id === openId);
  const current = records.filter(({ isCurrent }) => isCurrent);
  const history = records
    .filter(({ isCurrent }) => !isCurrent)
    .sort((left, right) => right.completedOn.localeCompare(left.completedOn));
  return (
    <>
      <Section title={title}>
        {records.length + missingCourseNames.length === 0 ? (
          <EmptyNote message={t(`training.${kind}.empty`)} />
        ) : (
          <RowGroup>
            {missingCourseNames.map((name) => (
              <ListRow
                key={name}
                title={name}
                subtitle={t("training.requiredForJob")}
                leading={<IconTile icon="school-outline" tone="danger" />}
                trailing={<CertificationBadge status="missing" />}
                onPress={holder && (() => setCourseToAdd(name))}
              />
            ))}
            {current.map((record) => (
              <CertificationRow
                key={record.id}
                record={record}
                onPress={() => setOpenId(record.id)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {history.length > 0 && (
        <Section title={t("training.history")}>
          <RowGroup>
            {history.map(({ id, courseName, completedOn }) => (
              <ListRow
                key={id}
                title={courseName}
                subtitle={t(`training.${kind}.completedDate`, { date: formatDate(completedOn) })}
                leading={<IconTile icon="history" tone="neutral" />}
                onPress={() => setOpenId(id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {openRecord && (
        <CertificationSheet record={openRecord} holder={holder} onClose={() => setOpenId(null)} />
      )}
      {courseToAdd !== null && (
        <TrainingSheet
          holder={holder}
          courseName={courseToAdd}
          onClose={() => setCourseToAdd(null)}
        />
      )}
    </>
  );
}
