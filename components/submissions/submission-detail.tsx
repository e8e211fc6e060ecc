import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SubmissionActions, SubmissionActionSheet } from "~/components/actions/submission-actions";
import { ScoreCard } from "~/components/answers/score-card";
import { WarningSummary } from "~/components/record-links/warnings";
import { Notice } from "~/components/ui/notice";
import { Section } from "~/components/ui/section";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { Text } from "~/components/ui/text";
import type { SubmissionDetail } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useIsOnline } from "~/lib/hooks/use-is-online";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useCommentsQuery } from "~/services/comments";

import { findRevisionChanges } from "./answer-findings";
import { CommentList, CommentSheet } from "./comment-list";
import { LocationCard } from "./location-card";
import { PdfButton } from "./pdf-button";
import { StatusBadge } from "./status";
import { SubmissionAnswers } from "./submission-answers";
import { RecordDetails, SubmissionHistory } from "./submission-history";

const TABS = ["answers", "history", "comments"] as const;

type Tab = (typeof TABS)[number];

interface SubmissionProps {
  submission: SubmissionDetail;
}

interface LayoutProps extends SubmissionProps {
  onAddAction: () => void;
  onAddComment: () => void;
}

function Heading({ submission }: SubmissionProps): ReactElement {
  const { title, status, userName, companyName, siteName, submittedAt } = submission;
  const isWide = useIsWide();
  const time = formatDateTime(submittedAt);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 lg:justify-start">
        <Text role="heading" aria-level={2} variant="heading" className="max-w-full">
          {title}
        </Text>
        <StatusBadge status={status} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {joinDetails(userName, companyName, siteName, isWide && time)}
          </Text>
          {!isWide && (
            <Text variant="caption" color="muted">
              {time}
            </Text>
          )}
        </View>
        {!isWide && (
          <View className="-my-2">
            <PdfButton submission={submission} variant="link" />
          </View>
        )}
      </View>
    </View>
  );
}

function Notices({
  submission,
  onShowChanges,
}: SubmissionProps & { onShowChanges?: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, canReview, canSignOff } = submission;
  const changes =
    status === "submitted" ? findRevisionChanges(submission, submission.revision) : null;
  return (
    <>
      <Notice title={t("submissions.rejectedTitle")} message={submission.rejectReason} />
      {submission.clockSkewed && <Notice tone="warning" message={t("submissions.clockSkewed")} />}
      <WarningSummary submission={submission} />
      {changes && (
        <Notice
          tone="primary"
          icon="history"
          message={t("submissions.resent", { count: changes.length })}
          action={onShowChanges && { label: t("submissions.seeChanges"), onPress: onShowChanges }}
        />
      )}
      {submission.isAwaitingSignoff && !canSignOff && (
        <Notice tone="primary" icon="draw" message={t("submissions.awaitingSignoff")} />
      )}
      {!isOnline && (canReview || canSignOff) && (
        <Notice tone="warning" message={t("submissions.needsConnection")} />
      )}
    </>
  );
}

function WideView({ submission, onAddAction, onAddComment }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const hasFlags = submission.flagCount > 0;
  return (
    <View className="max-w-[1280px] gap-3">
      <Heading submission={submission} />
      <Notices submission={submission} />
      <View className="flex-row items-start gap-6">
        <View className="flex-[3] gap-3">
          <SubmissionAnswers submission={submission}>
            {hasFlags && <SubmissionActions submission={submission} onAdd={onAddAction} />}
          </SubmissionAnswers>
        </View>
        <View className="flex-[2] gap-3">
          <ScoreCard score={submission.score} flagCount={submission.flagCount} />
          <LocationCard submission={submission} />
          {!hasFlags && <SubmissionActions submission={submission} onAdd={onAddAction} />}
          <Section title={t("submissions.tabs.comments")}>
            <CommentList submission={submission} onAdd={onAddComment} />
          </Section>
          <Section title={t("submissions.tabs.history")}>
            <SubmissionHistory submission={submission} />
          </Section>
          <RecordDetails submission={submission} />
        </View>
      </View>
    </View>
  );
}

function PhoneView({ submission, onAddAction, onAddComment }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? "answers";
  const setTab = (name: Tab): void => router.setParams({ tab: name });
  const commentCount = useCommentsQuery(submission.id).data?.length ?? 0;
  const hasFlags = submission.flagCount > 0;
  const hasLocation = submission.gpsLat !== null;

  function describeTab(name: Tab): string {
    return name === "comments" && commentCount > 0
      ? t("submissions.tabs.commentsWithCount", { count: commentCount })
      : t(`submissions.tabs.${name}`);
  }

  return (
    <>
      <Heading submission={submission} />
      <Notices
        submission={submission}
        onShowChanges={tab === "history" ? undefined : () => setTab("history")}
      />
      <SegmentedControl
        options={TABS.map((name) => ({ value: name, label: describeTab(name) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "answers" && (
        <>
          <SubmissionAnswers submission={submission}>
            {hasFlags && <SubmissionActions submission={submission} onAdd={onAddAction} />}
            <ScoreCard score={submission.score} flagCount={submission.flagCount} />
            {hasLocation && <LocationCard submission={submission} />}
          </SubmissionAnswers>
          {!hasLocation && <LocationCard submission={submission} />}
          {!hasFlags && <SubmissionActions submission={submission} onAdd={onAddAction} />}
        </>
      )}
      {tab === "history" && (
        <>
          <SubmissionHistory submission={submission} />
          <RecordDetails submission={submission} />
        </>
      )}
      {tab === "comments" && <CommentList submission={submission} onAdd={onAddComment} />}
    </>
  );
}

export function SubmissionView({ submission }: SubmissionProps): ReactElement {
  const Layout = useIsWide() ? WideView : PhoneView;
  // The sheets are outside Layout, so that typed text survives a tablet's rotation.
  const [openSheet, setOpenSheet] = useState<"action" | "comment" | null>(null);
  const sheetProps = { submission, onClose: () => setOpenSheet(null) };
  return (
    <>
      <Layout
        submission={submission}
        onAddAction={() => setOpenSheet("action")}
        onAddComment={() => setOpenSheet("comment")}
      />
      {openSheet === "action" && <SubmissionActionSheet {...sheetProps} />}
      {openSheet === "comment" && <CommentSheet {...sheetProps} />}
    </>
  );
}
