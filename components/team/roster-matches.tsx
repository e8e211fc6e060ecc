import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "~/components/ui/avatar";
import { RowGroup } from "~/components/ui/card";
import { FieldFrame } from "~/components/ui/field-frame";
import { IconButton } from "~/components/ui/icon-button";
import { ListRow } from "~/components/ui/list-row";
import type { EmployeeOutput } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { joinDetails, matchesSearch } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useEmployeesQuery } from "~/services/roster";
import { useSiteNames } from "~/services/sites";

const MIN_SEARCH_LENGTH = 2;
const MAX_MATCH_COUNT = 3;

interface RosterMatchesProps {
  name: string;
  value: EmployeeOutput | undefined;
  onChange: (employee: EmployeeOutput | undefined) => void;
}

/** Offers roster entries without a login that match `name`, so an invite adds no duplicate. */
export function RosterMatches({ name, value, onChange }: RosterMatchesProps): ReactElement | null {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const search = useDebouncedValue(name.trim());
  const isSearching = search.length >= MIN_SEARCH_LENGTH;
  const matches = flattenPages(useEmployeesQuery({ search }, isSearching && !value).data)
    .filter((employee) => isSearching && !employee.userId && matchesSearch(employee.name, search))
    .slice(0, MAX_MATCH_COUNT);
  const employees = value ? [value] : matches;
  if (employees.length === 0) return null;
  const unlinkButton = (
    <IconButton
      variant="plain"
      icon="close"
      label={t("team.unlinkRoster")}
      onPress={() => onChange(undefined)}
    />
  );
  return (
    <FieldFrame
      label={t(value ? "team.rosterLinked" : "team.rosterMatches")}
      helpText={value ? undefined : t("team.rosterHint")}
    >
      <RowGroup>
        {employees.map((employee) => (
          <ListRow
            key={employee.id}
            title={employee.name}
            subtitle={joinDetails(employee.jobTitle, getSiteName(employee.siteId))}
            leading={<Avatar name={employee.name} />}
            {...(value ? { trailing: unlinkButton } : { onPress: () => onChange(employee) })}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
