import { isPast } from "date-fns/isPast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import type { InviteOutput, UserOutput } from "~/lib/api/generated";

import { MemberSheet } from "./member-sheet";
import { PendingInviteSheet } from "./pending-invite-sheet";

/** Someone who has a login or has been invited to one. */
export type Person = UserOutput | InviteOutput;

export function PersonBadge({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  if ("active" in person) {
    const label = t(person.active ? "team.active" : "team.deactivated");
    return <Badge tone={person.active ? "success" : "neutral"} label={label} />;
  }
  if (isPast(person.expiresAt)) return <Badge tone="warning" label={t("team.expired")} />;
  return <Badge tone="primary" label={t("roster.invited")} />;
}

export function PersonSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}): ReactElement {
  if ("active" in person) return <MemberSheet user={person} onClose={onClose} />;
  return <PendingInviteSheet invite={person} onClose={onClose} />;
}
