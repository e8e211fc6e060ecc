import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/notice";
import { QueryState, type QueryResult } from "~/components/ui/query-state";
import { isConnectionFailure } from "~/lib/api/errors";
import { describeError } from "~/lib/format/errors";

import { omitStaleError } from "./section-query";

interface SectionStateProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryState` for one section of a screen, where a failure takes one line. */
export function SectionState<Data>({ query, children }: SectionStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const sectionQuery = omitStaleError(query);
  const { error } = sectionQuery;
  if (!error) return <QueryState query={sectionQuery}>{children}</QueryState>;
  const retry = { label: t("common.retry"), onPress: () => void query.refetch() };
  if (!isConnectionFailure(error)) return <Notice message={describeError(error)} action={retry} />;
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={t("states.offlineMessage")}
      action={retry}
    />
  );
}
