import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isConnectionFailure, parseFailure } from "~/lib/api/errors";
import { describeError } from "~/lib/format/errors";

import { ScrollableEmptyState } from "./empty-state";
import { Notice } from "./notice";
import { SkeletonRows } from "./skeleton";

export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function UnavailableState({ reason }: { reason: "notFound" | "forbidden" }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollableEmptyState
      icon={reason === "forbidden" ? "lock-outline" : "file-search-outline"}
      title={t(`states.${reason}Title`)}
      message={t(`states.${reason}Message`)}
      action={{ label: t("shell.goHome"), onPress: () => router.dismissTo("/") }}
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline, error, not-found and not-permitted states, or its data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  const { status } = parseFailure(error);
  const isOffline = isConnectionFailure(error);
  const [isRetrying, setIsRetrying] = useState(false);
  const retry = { label: t("common.retry"), isLoading: isRetrying, onPress: retryQuery };

  function retryQuery(): void {
    setIsRetrying(true);
    void query.refetch().finally(() => setIsRetrying(false));
  }

  if (status === 403) return <UnavailableState reason="forbidden" />;
  if (status === 404) return <UnavailableState reason="notFound" />;
  if (data !== undefined) {
    return (
      <>
        {error ? (
          <Notice
            tone={isOffline ? "neutral" : "warning"}
            icon="cloud-off-outline"
            message={t(isOffline ? "states.offlineCached" : "states.staleCached")}
            action={retry}
          />
        ) : null}
        {children(data)}
      </>
    );
  }
  if (!error) return <SkeletonRows />;
  return (
    <ScrollableEmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={isOffline ? "neutral" : "warning"}
      title={t(isOffline ? "states.offlineTitle" : "states.errorTitle")}
      message={isOffline ? t("states.offlineMessage") : describeError(error)}
      action={{ ...retry, icon: "refresh" }}
    />
  );
}
