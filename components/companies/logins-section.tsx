import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyNote } from "~/components/roster/empty-note";
import { SectionState } from "~/components/roster/section-state";
import { InviteSheet } from "~/components/team/invite-sheet";
import { PersonBadge, PersonSheet, type Person } from "~/components/team/person";
import { Avatar } from "~/components/ui/avatar";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import type { CompanyOutput } from "~/lib/api/generated";
import { useCompanyUsersQuery, useInvitesQuery } from "~/services/users";

/** The company's users and open invites. For admins only. */
export function LoginsSection({ company }: { company: CompanyOutput }): ReactElement {
  const { t } = useTranslation();
  const users = useCompanyUsersQuery(company.id);
  const invites = useInvitesQuery().data?.filter(({ companyId }) => companyId === company.id);
  const people: Person[] = [...(users.data ?? []), ...(invites ?? [])];
  const [isInviting, setIsInviting] = useState(false);
  const [openPerson, setOpenPerson] = useState<Person | null>(null);
  const invite = { label: t("team.inviteShort"), onPress: () => setIsInviting(true) };
  return (
    <Section title={t("companies.logins")} action={company.active ? invite : undefined}>
      <SectionState query={users}>
        {() =>
          people.length === 0 ? (
            <EmptyNote message={t("companies.noLogins", { name: company.name })} />
          ) : (
            <RowGroup>
              {people.map((person) => (
                <ListRow
                  key={person.id}
                  title={person.name}
                  subtitle={person.email}
                  leading={<Avatar name={person.name} />}
                  trailing={<PersonBadge person={person} />}
                  onPress={() => setOpenPerson(person)}
                />
              ))}
            </RowGroup>
          )
        }
      </SectionState>
      {isInviting && <InviteSheet company={company} onClose={() => setIsInviting(false)} />}
      {openPerson && <PersonSheet person={openPerson} onClose={() => setOpenPerson(null)} />}
    </Section>
  );
}
