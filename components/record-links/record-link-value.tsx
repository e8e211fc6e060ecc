import { router } from "expo-router";
import { use, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { LinkPressable } from "~/components/ui/link-pressable";
import { Text } from "~/components/ui/text";
import type { LinkEntity, Role, RowField } from "~/lib/api/generated";
import type { AnswerEntry } from "~/lib/forms/evaluation";
import { MANAGER_ROLES, STAFF_ROLES } from "~/lib/roles";
import { useCurrentUser } from "~/providers/account";

import { SubmissionIdContext, useLinks } from "./use-links";
import { WarningBadge } from "./warnings";

const RECORD_SCREENS: Record<LinkEntity, { path: string; roles: Role[] }> = {
  employee: { path: "/roster", roles: MANAGER_ROLES },
  equipment: { path: "/equipment", roles: STAFF_ROLES },
  company: { path: "/companies", roles: MANAGER_ROLES },
};

/** Below it, links show the warnings stored with the submission, not today's. */
export function SubmissionLinksProvider({
  submissionId,
  children,
}: PropsWithChildren<{ submissionId: string }>): ReactElement {
  return <SubmissionIdContext value={submissionId}>{children}</SubmissionIdContext>;
}

/** A linked record's name with its qualification warnings. In a submission it opens the record. */
export function RecordLinkValue({
  field,
  path,
  recordId,
}: {
  field: RowField;
  path: string;
  recordId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isSubmitted = use(SubmissionIdContext) !== null;
  const { links, pendingStatus } = useLinks([{ path, field, value: recordId }]);
  const [link] = links;
  if (!link) return <Text color="muted">{t(`recordLinks.${pendingStatus ?? "unlisted"}`)}</Text>;
  const screen = RECORD_SCREENS[link.entity];
  return (
    <View className="gap-1.5">
      {isSubmitted && screen.roles.includes(role) ? (
        <LinkPressable
          onPress={() => router.push(`${screen.path}/${link.recordId}`)}
          className="-my-3 min-h-12 flex-row items-center gap-2 py-3 active:opacity-70"
        >
          <Text variant="value" className="flex-1">
            {link.name}
          </Text>
          <Icon name="chevron-right" color="input" />
        </LinkPressable>
      ) : (
        <Text variant="value">{link.name}</Text>
      )}
      {link.warnings.map((warning) => (
        <WarningBadge key={`${warning.code} ${warning.courseName}`} warning={warning} />
      ))}
    </View>
  );
}

/** The number of qualification warnings among `entries`. */
export function useWarningCount(entries: AnswerEntry[]): number {
  return useLinks(entries).links.flatMap((link) => link.warnings).length;
}
