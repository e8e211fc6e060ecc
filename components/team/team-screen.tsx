import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Avatar } from "~/components/ui/avatar";
import { RecordList } from "~/components/ui/record-list";
import { SegmentedControl } from "~/components/ui/segmented-control";
import type { InviteOutput, UserOutput } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { useSiteNames } from "~/services/sites";
import { useInvitesQuery, useUsersQuery } from "~/services/users";

import { InviteSheet } from "./invite-sheet";

type Person = UserOutput | InviteOutput;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const queries = { members: useUsersQuery(), invites: useInvitesQuery() };
  const [tab, setTab] = useState<keyof typeof queries>("members");
  const [isInviting, setIsInviting] = useState(false);
  const invite = { label: t("team.invite"), onPress: () => setIsInviting(true) };
  const describeSites = (person: Person): string =>
    person.role === "admin" ? t("sites.all") : person.siteIds.map(getSiteName).join(", ");
  return (
    <Screen title={t("modules.team")} layout="list" primaryAction={invite}>
      <SegmentedControl
        options={[
          { value: "members", label: t("team.members") },
          { value: "invites", label: t("team.invites") },
        ]}
        value={tab}
        onChange={setTab}
      />
      <RecordList<Person>
        query={queries[tab]}
        describeRow={(person) => ({
          title: person.name,
          subtitle: joinDetails(t(`roles.${person.role}`), describeSites(person)),
          leading: <Avatar name={person.name} />,
        })}
        columns={[
          { title: t("common.name"), render: (person) => person.name },
          { title: t("account.email"), flex: 1.5, render: (person) => person.email },
          { title: t("team.role"), render: (person) => t(`roles.${person.role}`) },
          { title: t("modules.sites"), flex: 1.5, render: describeSites },
        ]}
        empty={{
          icon: "email-outline",
          title: t("team.noInvitesTitle"),
          message: t("team.noInvitesMessage"),
          action: invite,
        }}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
