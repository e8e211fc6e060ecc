import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "~/components/ui/option-sheet";
import type { PublishedForm } from "~/lib/api/generated";
import { isFormForSite } from "~/services/forms";
import { useSiteSelection } from "~/services/sites";

export type NewFormParams = {
  formId: string;
  siteId: string;
  /** The id of an equipment item for the form's first equipment link. */
  equipmentId?: string;
};

/** Opens Fill form under a new submission id, which is in the URL so that a reload resumes it. */
export function openNewForm(params: NewFormParams): void {
  router.push({ pathname: "/fill/[id]", params: { id: randomUUID(), ...params } });
}

/** Opens a form, first asking for the site when several apply. Render `siteSheet`. */
export function useStartForm(): {
  startForm: (form: PublishedForm) => void;
  siteSheet: ReactElement | null;
} {
  const { t } = useTranslation();
  const { sites, selectedSite } = useSiteSelection();
  const [pendingForm, setPendingForm] = useState<PublishedForm | null>(null);
  const findSites = (form: PublishedForm): typeof sites =>
    (selectedSite ? [selectedSite] : sites).filter((site) => isFormForSite(form, site.id));

  function startForm(form: PublishedForm): void {
    const [site, ...otherSites] = findSites(form);
    if (site && otherSites.length === 0) openNewForm({ formId: form.id, siteId: site.id });
    else setPendingForm(form);
  }

  const siteSheet = pendingForm && (
    <OptionSheet
      title={t("fill.chooseSite")}
      options={findSites(pendingForm).map((site) => ({ value: site.id, label: site.name }))}
      selectedValues={[]}
      onSelect={(siteId) => openNewForm({ formId: pendingForm.id, siteId })}
      onClose={() => setPendingForm(null)}
    />
  );
  return { startForm, siteSheet };
}
