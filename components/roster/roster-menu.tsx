import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Sheet } from "~/components/ui/sheet";

import { EmployeeSheet } from "./employee-sheet";
import { TrainingSheet } from "./training-sheet";

/** An admin's ways to add to the roster. A form opens inside it: iOS shows no sibling modals. */
export function RosterMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [form, setForm] = useState<"employee" | "class" | null>(null);

  function openImport(kind: "employees" | "training"): void {
    onClose();
    router.push(`/import?kind=${kind}`);
  }

  const choices = [
    ["employee", "account-plus-outline", () => setForm("employee")],
    ["class", "school-outline", () => setForm("class")],
    ["importEmployees", "table-account", () => openImport("employees")],
    ["importTraining", "table-arrow-up", () => openImport("training")],
  ] as const;
  return (
    <Sheet title={t("roster.add")} onClose={onClose}>
      <RowGroup>
        {choices.map(([name, icon, onPress]) => (
          <ListRow
            key={name}
            title={t(`roster.menu.${name}`)}
            subtitle={t(`roster.menuHints.${name}`)}
            leading={<IconTile icon={icon} />}
            onPress={onPress}
          />
        ))}
      </RowGroup>
      {form === "employee" && <EmployeeSheet onClose={onClose} />}
      {form === "class" && <TrainingSheet onClose={onClose} />}
    </Sheet>
  );
}
