import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/notice";
import { SkeletonRows } from "~/components/ui/skeleton";
import { isConnectionFailure, parseFailure } from "~/lib/api/errors";
import { useIsOnline } from "~/lib/hooks/use-is-online";
import { useHasRole } from "~/providers/account";
import { useDueSchedulesQuery } from "~/services/schedules";
import { useSubmissionCountsQuery } from "~/services/submissions";

function isLoadFailure(error: unknown): boolean {
  const status = parseFailure(error).status ?? 0;
  return isConnectionFailure(error) || status === 403 || status === 429 || status >= 500;
}

/** Home's sections render nothing without data, which must not read as "nothing is due". */
export function LoadStatus(): ReactElement | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isClient = useHasRole(["client"]);
  const queries = [useDueSchedulesQuery(), useSubmissionCountsQuery()];
  const hasFailed = queries.some(({ error }) => isLoadFailure(error));

  if (!isOnline) {
    const message = t(isClient ? "home.offlineClient" : "home.offline");
    return <Notice tone="neutral" icon="cloud-off-outline" message={message} />;
  }
  if (hasFailed) {
    const retry = { label: t("common.retry"), onPress: () => void queryClient.invalidateQueries() };
    return <Notice tone="warning" message={t("home.loadFailed")} action={retry} />;
  }
  return queries.some(({ isLoading }) => isLoading) ? <SkeletonRows rowCount={2} /> : null;
}
