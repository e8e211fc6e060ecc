import { randomUUID } from "expo-crypto";
import { createContext, use, useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { ListRow } from "~/components/ui/list-row";
import type { RowField } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { STAFF_ROLES } from "~/lib/roles";
import type { DraftEditor } from "~/lib/sync/draft-editor";
import { useHasRole } from "~/providers/account";
import { useAssigneeNames } from "~/services/actions";

import { describeDueDate } from "./action-rows";
import { ActionSheet, type ActionValues } from "./action-sheet";
import { PriorityBadge } from "./badges";

const EditorContext = createContext<DraftEditor | null>(null);

export function DraftActionsProvider({
  editor,
  children,
}: PropsWithChildren<{ editor: DraftEditor }>): ReactElement {
  return <EditorContext value={useHasRole(STAFF_ROLES) ? editor : null}>{children}</EditorContext>;
}

interface AnswerProps {
  field: RowField;
  path: string;
}

function AnswerActions({
  editor,
  field,
  path,
}: AnswerProps & { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const getAssigneeName = useAssigneeNames();
  const allActions = useStore(editor.actionStore);
  const actions = allActions.filter(({ answerPath }) => answerPath === path);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const edited = actions.find(({ id }) => id === editedId);

  async function saveAction(
    id: string,
    { description, assigneeId, dueOn, priority }: ActionValues,
  ): Promise<void> {
    const saved = { id, answerPath: path, description, assigneeId, dueOn, priority };
    editor.updateDraft({
      actions: edited
        ? allActions.map((action) => (action === edited ? saved : action))
        : [...allActions, saved],
    });
    await editor.flushChanges();
  }

  function removeAction(): void {
    editor.updateDraft({ actions: allActions.filter((action) => action !== edited) });
    setIsRemoving(false);
    setEditedId(null);
  }

  return (
    <View className="gap-2">
      {actions.length > 0 && (
        <RowGroup>
          {actions.map((action) => (
            <ListRow
              key={action.id}
              title={action.description}
              subtitle={joinDetails(
                getAssigneeName(action.assigneeId),
                describeDueDate(action.dueOn),
              )}
              trailing={<PriorityBadge priority={action.priority} />}
              onPress={() => setEditedId(action.id)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="link"
        size="compact"
        icon="plus"
        label={t("actions.add")}
        onPress={() => setEditedId(randomUUID())}
        className="self-start"
      />
      {editedId && (
        <ActionSheet
          title={t(edited ? "actions.edit" : "actions.add")}
          description={field.label}
          initialValues={{ ...edited, siteId: editor.siteId }}
          onSave={(values) => saveAction(editedId, values)}
          onClose={() => setEditedId(null)}
        >
          {edited && (
            <Button
              variant="dangerOutline"
              size="compact"
              icon="trash-can-outline"
              label={t("actions.remove")}
              onPress={() => setIsRemoving(true)}
            />
          )}
          {isRemoving && (
            <ConfirmSheet
              isDestructive
              title={t("actions.removeTitle")}
              confirmLabel={t("actions.remove")}
              onConfirm={removeAction}
              onClose={() => setIsRemoving(false)}
            />
          )}
        </ActionSheet>
      )}
    </View>
  );
}

/** The actions raised from a flagged answer, and "Add an action". Nothing without the provider. */
export function FlaggedAnswerActions(props: AnswerProps): ReactElement | null {
  const editor = use(EditorContext);
  return editor && <AnswerActions {...props} editor={editor} />;
}
