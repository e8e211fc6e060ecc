import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { useCertificationsQuery } from "~/services/training";

/** A new vendor's first step. Renders nothing once the company has a certificate. */
export function VendorSetup(): ReactElement | null {
  const { t } = useTranslation();
  if (useCertificationsQuery().data?.records.length !== 0) return null;
  return (
    <Section title={t("home.setup.title")}>
      <RowGroup>
        <ListRow
          title={t("home.setup.certificates")}
          subtitle={t("home.setup.certificatesHint")}
          leading={<IconTile icon="certificate-outline" />}
          onPress={() => router.push("/certifications")}
        />
      </RowGroup>
    </Section>
  );
}
