import { createContext } from "react";
import { createStore, useStore } from "zustand";

import { showToast } from "~/components/ui/toast";
import type { FormDefinition, FormField } from "~/lib/api/generated";
import type { AutosaveState, DraftAutosave } from "~/lib/builder/autosave";
import {
  copyField,
  flattenFields,
  insertFields,
  locateField,
  MAX_FIELD_COUNT,
  moveField,
  replaceField,
  type FieldPosition,
} from "~/lib/builder/field-tree";
import { replaceOptions } from "~/lib/builder/options";
import { isQuestion } from "~/lib/forms/pages";
import { useRequiredContext } from "~/lib/hooks/use-required-context";
import { i18n } from "~/lib/i18n";

import { createField, type FieldKind } from "./field-types";

export const BUILDER_TABS = ["fields", "settings", "schedule", "versions"] as const;
const SETTINGS_PREFIX = "settings.";

export interface BuilderView {
  tab: (typeof BUILDER_TABS)[number];
  selectedKey: string | null;
  sheet: { type: "settings" | "menu" } | { type: "add"; position: FieldPosition } | null;
  /** The codes of the last refused publish, by field key or `settings.<name>`. */
  problems: Record<string, string>;
  /** Changes when the whole draft is replaced, to reset the inputs that hold their own text. */
  resetCount: number;
}

/** The editing commands and view state of one open form. */
export class BuilderSession {
  readonly view = createStore<BuilderView>(() => ({
    tab: "fields",
    selectedKey: null,
    sheet: null,
    problems: {},
    resetCount: 0,
  }));

  constructor(readonly autosave: DraftAutosave) {
    this.view.setState({ selectedKey: this.definition.fields.find(isQuestion)?.key ?? null });
  }

  get definition(): FormDefinition {
    return this.autosave.store.getState().definition;
  }

  selectField(selectedKey: string, sheetType: "settings" | "menu" = "settings"): void {
    this.view.setState({ tab: "fields", selectedKey, sheet: { type: sheetType } });
  }

  /** Without `position`, the new field goes last. */
  chooseFieldKind(position = this.getEndPosition()): void {
    this.view.setState({ sheet: { type: "add", position } });
  }

  closeSheet(): void {
    this.view.setState({ sheet: null });
  }

  resetView(): void {
    this.view.setState(({ resetCount }) => ({
      resetCount: resetCount + 1,
      problems: {},
      sheet: null,
    }));
  }

  updateSettings(changes: Partial<FormDefinition>): void {
    this.clearProblems((path) => path.startsWith(SETTINGS_PREFIX));
    this.autosave.setDefinition({ ...this.definition, ...changes });
  }

  updateField(key: string, changes: Partial<FormField>): void {
    const field = locateField(this.definition.fields, key)?.field;
    if (!field) return;
    this.clearProblems((path) => path === key);
    if (changes.options)
      this.autosave.setDefinition(replaceOptions(this.definition, field, changes.options));
    else this.setFields(replaceField(this.definition.fields, key, [{ ...field, ...changes }]));
  }

  /** A key keeps one type for ever, so another kind of answer is a new field in its position. */
  replaceFieldKind(
    { key, label, helpText, required, visibleWhen }: FormField,
    kind: FieldKind,
  ): void {
    const replacement = { ...createField(kind, label), helpText, required, visibleWhen };
    this.setFields(replaceField(this.definition.fields, key, [replacement]));
    this.selectField(replacement.key);
  }

  /** Returns false, and tells the user, when the form has no room for `added`. */
  addFields(added: FormField[], position = this.getEndPosition()): boolean {
    const fields = insertFields(this.definition.fields, position, added);
    const hasRoom = flattenFields(fields).length <= MAX_FIELD_COUNT;
    if (hasRoom) {
      this.clearProblems((path) => path === position.parentKey);
      this.setFields(fields);
    } else {
      this.closeSheet();
      showToast(i18n.t("builder.fieldLimit", { max: MAX_FIELD_COUNT }), "danger");
    }
    return hasRoom;
  }

  addField(field: FormField, position?: FieldPosition): void {
    if (this.addFields([field], position)) this.selectField(field.key);
  }

  duplicateField(key: string): void {
    const location = locateField(this.definition.fields, key);
    if (location)
      this.addField(copyField(location.field), { ...location, index: location.index + 1 });
  }

  moveField(key: string, index: number): void {
    this.setFields(moveField(this.definition.fields, key, index));
  }

  deleteField(key: string): void {
    const location = locateField(this.definition.fields, key);
    if (!location) return;
    this.setFields(replaceField(this.definition.fields, key, []));
    this.view.setState({ selectedKey: null, sheet: null });
    showToast(i18n.t("builder.fieldDeleted"), "neutral", {
      label: i18n.t("builder.undo"),
      onPress: () => this.addFields([location.field], location),
    });
  }

  /** Opens the first faulty field, or else the tab that holds the first faulty setting. */
  showProblems(problems: Record<string, string>): void {
    this.view.setState({ problems });
    const field = flattenFields(this.definition.fields).find(({ key }) => key in problems);
    if (field) this.selectField(field.key);
    else this.view.setState({ tab: "settings.fields" in problems ? "fields" : "settings" });
  }

  private getEndPosition(): FieldPosition {
    return { parentKey: null, index: this.definition.fields.length };
  }

  private setFields(fields: FormField[]): void {
    this.autosave.setDefinition({ ...this.definition, fields });
  }

  private clearProblems(isCleared: (path: string) => boolean): void {
    this.view.setState(({ problems }) => ({
      problems: Object.fromEntries(Object.entries(problems).filter(([path]) => !isCleared(path))),
    }));
  }
}

export const BuilderContext = createContext<BuilderSession | null>(null);

export function useBuilder(): BuilderSession {
  return useRequiredContext(BuilderContext);
}

export function useFormDraft<Value>(selector: (state: AutosaveState) => Value): Value {
  return useStore(useBuilder().autosave.store, selector);
}

export function useBuilderView<Value>(selector: (state: BuilderView) => Value): Value {
  return useStore(useBuilder().view, selector);
}
