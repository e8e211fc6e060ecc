import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { ReviewButtons } from "~/components/submissions/review-buttons";
import { ReviseButton } from "~/components/submissions/revise-button";
import { SubmissionView } from "~/components/submissions/submission-detail";
import { QueryState } from "~/components/ui/query-state";
import { useCurrentUser } from "~/providers/account";
import { useSubmissionQuery } from "~/services/submissions";

export default function SubmissionRoute(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useSubmissionQuery(useLocalSearchParams<{ id: string }>().id);

  function renderFooter(): ReactElement | null {
    const submission = query.data;
    if (submission?.canReview) return <ReviewButtons submission={submission} />;
    const canRevise = submission?.status === "rejected" && submission.userId === user.id;
    return canRevise ? <ReviseButton submission={submission} /> : null;
  }

  return (
    <Screen title={t("submissions.title")} footer={renderFooter()} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(submission) => <SubmissionView submission={submission} />}
      </QueryState>
    </Screen>
  );
}
