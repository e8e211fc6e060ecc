import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { EmptyNote } from "~/components/roster/empty-note";
import { RowGroup } from "~/components/ui/card";
import { IconButton } from "~/components/ui/icon-button";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { showToast } from "~/components/ui/toast";
import type { CompanyOutput } from "~/lib/api/generated";
import { useHasRole } from "~/providers/account";

import { ContactSheet } from "./contact-sheet";

export function ContactsSection({ company }: { company: CompanyOutput }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { contacts } = company;
  const add = { label: t("companies.addContact"), onPress: () => setOpenIndex(contacts.length) };

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t("companies.noApp"), "danger"));
  }

  return (
    <Section title={t("companies.contacts")} action={isAdmin ? add : undefined}>
      {contacts.length === 0 ? (
        <EmptyNote message={t("companies.noContacts")} />
      ) : (
        <RowGroup>
          {contacts.map(({ name, jobTitle, email, phone }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={[jobTitle, phone, email].filter(Boolean).join("\n")}
              trailing={
                <View className="-mr-2 flex-row">
                  {phone ? (
                    <IconButton
                      variant="plain"
                      icon="phone-outline"
                      label={t("companies.call", { name })}
                      onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, "")}`)}
                    />
                  ) : null}
                  {email ? (
                    <IconButton
                      variant="plain"
                      icon="email-outline"
                      label={t("companies.email", { name })}
                      onPress={() => openLink(`mailto:${email}`)}
                    />
                  ) : null}
                  {isAdmin && (
                    <IconButton
                      variant="plain"
                      icon="pencil-outline"
                      label={t("companies.editNamed", { name })}
                      onPress={() => setOpenIndex(index)}
                    />
                  )}
                </View>
              }
            />
          ))}
        </RowGroup>
      )}
      {openIndex !== null && (
        <ContactSheet company={company} index={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Section>
  );
}
