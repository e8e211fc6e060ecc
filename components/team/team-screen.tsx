import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Avatar } from "~/components/ui/avatar";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { formatNumber } from "~/lib/format/numbers";
import { joinDetails, matchesSearch } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useCompanyNames } from "~/services/companies";
import { useSiteNames } from "~/services/sites";
import { useInvitesQuery, useUsersQuery } from "~/services/users";

import { InviteSheet } from "./invite-sheet";
import { PersonBadge, PersonSheet, type Person } from "./person";

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const getCompanyName = useCompanyNames();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const invites = useInvitesQuery();
  const matches = invites.data?.filter(({ name, email }) => matchesSearch(name + email, search));
  const inviteCount = invites.data?.length ?? 0;
  const queries = {
    members: useUsersQuery(search ? { search } : undefined),
    invites: { ...invites, data: matches },
  };
  const [tab, setTab] = useState<keyof typeof queries>("members");
  const [isInviting, setIsInviting] = useState(false);
  const [openPerson, setOpenPerson] = useState<Person | null>(null);
  const invite = { label: t("team.invite"), onPress: () => setIsInviting(true) };

  function describeAccess({ role, companyId, siteIds }: Person): string {
    if (role === "admin") return t("sites.all");
    return getCompanyName(companyId) || siteIds.map(getSiteName).join(", ");
  }

  return (
    <Screen title={t("modules.team")} layout="list" primaryAction={invite}>
      <SegmentedControl
        options={[
          { value: "members", label: t("team.members") },
          {
            value: "invites",
            label: joinDetails(t("team.invites"), inviteCount > 0 && formatNumber(inviteCount)),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      <SearchField label={t("team.search")} value={searchText} onChange={setSearchText} />
      <RecordList<Person>
        query={queries[tab]}
        isFiltered={search !== ""}
        describeRow={(person) => ({
          title: person.name,
          subtitle: joinDetails(t(`roles.${person.role}`), describeAccess(person)),
          leading: <Avatar name={person.name} />,
          trailing: "active" in person && person.active ? null : <PersonBadge person={person} />,
        })}
        columns={[
          { title: t("common.name"), render: (person) => person.name },
          { title: t("account.email"), flex: 1.5, render: (person) => person.email },
          { title: t("team.role"), render: (person) => t(`roles.${person.role}`) },
          { title: t("team.access"), flex: 1.5, render: describeAccess },
          { title: t("common.status"), render: (person) => <PersonBadge person={person} /> },
        ]}
        onPressItem={setOpenPerson}
        empty={{
          icon: "email-outline",
          title: t("team.noInvitesTitle"),
          message: t("team.noInvitesMessage"),
          action: invite,
        }}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {openPerson && <PersonSheet person={openPerson} onClose={() => setOpenPerson(null)} />}
    </Screen>
  );
}
