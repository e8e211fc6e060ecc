import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InviteSheet } from "~/components/team/invite-sheet";
import { PendingInviteSheet } from "~/components/team/pending-invite-sheet";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { Section } from "~/components/ui/section";
import type { EmployeeOutput, InviteOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { useHasRole } from "~/providers/account";
import { useSiteNames } from "~/services/sites";
import { useInvitesQuery } from "~/services/users";

import { EmployeeSheet } from "./employee-sheet";

function InviteRow({ employee }: { employee: EmployeeOutput }): ReactElement {
  const { t } = useTranslation();
  const invite = useInvitesQuery().data?.find(({ employeeId }) => employeeId === employee.id);
  const [editor, setEditor] = useState<{ invite?: InviteOutput } | null>(null);
  const close = (): void => setEditor(null);
  const button = (
    <Button
      variant="outline"
      size="compact"
      label={t(invite ? "team.manageInvite" : "team.inviteShort")}
      onPress={() => setEditor({ invite })}
    />
  );
  return (
    <>
      <DetailRow label={t("roster.login")} trailing={button}>
        {invite ? t("roster.invited") : t("roster.noLogin")}
      </DetailRow>
      {editor?.invite && <PendingInviteSheet invite={editor.invite} onClose={close} />}
      {editor && !editor.invite && <InviteSheet employee={employee} onClose={close} />}
    </>
  );
}

export function EmployeeDetails({ employee }: { employee: EmployeeOutput }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const getSiteName = useSiteNames();
  const [isEditing, setIsEditing] = useState(false);
  const { hiredOn, badgeTag, userId, active } = employee;
  const edit = { label: t("roster.editShort"), onPress: () => setIsEditing(true) };
  return (
    <Section title={t("roster.details")} action={isAdmin ? edit : undefined}>
      <RowGroup>
        <DetailRow label={t("sites.site")}>{getSiteName(employee.siteId)}</DetailRow>
        {hiredOn ? <DetailRow label={t("roster.hiredOn")}>{formatDate(hiredOn)}</DetailRow> : null}
        {badgeTag ? <DetailRow label={t("roster.badgeTag")}>{badgeTag}</DetailRow> : null}
        {isAdmin && active && !userId ? (
          <InviteRow employee={employee} />
        ) : (
          <DetailRow label={t("roster.login")}>
            {t(userId ? "roster.hasLogin" : "roster.noLogin")}
          </DetailRow>
        )}
      </RowGroup>
      {isEditing && <EmployeeSheet employee={employee} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
