import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { Button } from "~/components/ui/button";
import { PickerField } from "~/components/ui/picker-field";
import { QueryState } from "~/components/ui/query-state";
import { SearchField } from "~/components/ui/search-field";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { CheckboxField } from "~/components/ui/toggles";
import type { EmployeeOutput } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { joinDetails } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useEmployeesQuery } from "~/services/roster";
import { useSiteNames } from "~/services/sites";

type Attendee = Pick<EmployeeOutput, "id" | "name">;

interface AttendeesProps {
  value: Attendee[];
  onChange: (attendees: Attendee[]) => void;
}

function AttendeesSheet({
  value,
  onChange,
  onClose,
}: AttendeesProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const [searchText, setSearchText] = useState("");
  const query = useEmployeesQuery({ search: useDebouncedValue(searchText.trim()) || undefined });

  function renderEmployee({ item }: { item: EmployeeOutput }): ReactElement {
    const others = value.filter(({ id }) => id !== item.id);
    return (
      <CheckboxField
        label={item.name}
        helpText={joinDetails(item.jobTitle, getSiteName(item.siteId))}
        value={others.length < value.length}
        onChange={(isSelected) => onChange(isSelected ? [...others, item] : others)}
      />
    );
  }

  return (
    <Sheet
      title={t("training.attendees")}
      description={t("training.selectedCount", { count: value.length })}
      isScrollable={false}
      footer={<Button label={t("common.done")} onPress={onClose} className="flex-1" />}
      onClose={onClose}
    >
      <SearchField label={t("roster.search")} value={searchText} onChange={setSearchText} />
      <QueryState query={query}>
        {(data) => (
          <FlatList
            data={flattenPages(data)}
            extraData={value}
            renderItem={renderEmployee}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-2"
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            ListEmptyComponent={
              <Text color="muted" className="py-6 text-center">
                {t("states.noResults")}
              </Text>
            }
          />
        )}
      </QueryState>
    </Sheet>
  );
}

/** Chooses any number of employees, by searching the whole roster. */
export function AttendeesField({
  error,
  ...props
}: AttendeesProps & { error?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerField
      label={t("training.attendees")}
      isRequired
      error={error}
      valueText={props.value.map(({ name }) => name).join(", ")}
      renderSheet={(close) => <AttendeesSheet {...props} onClose={close} />}
    />
  );
}
