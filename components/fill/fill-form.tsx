import { onlineManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { DraftActionsProvider } from "~/components/actions/draft-actions";
import { navigateBack } from "~/components/shell/navigation";
import { Screen } from "~/components/shell/screen";
import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { Notice } from "~/components/ui/notice";
import { showToast } from "~/components/ui/toast";
import { describeErrorCode } from "~/lib/format/errors";
import { findPageIndex } from "~/lib/forms/pages";
import { evaluateValues } from "~/lib/forms/values";
import { mapRefusedAnswers } from "~/lib/sync/drafts";
import type { SubmissionItem } from "~/lib/sync/items";
import { useOutboxServices } from "~/providers/outbox";

import { AnswerReview } from "./answer-review";
import { DiscardDraftButton } from "./discard-draft-button";
import { FillContext, useAnswerForm, type FillEnvironment } from "./fill-context";
import { FormPageView, useVisiblePages } from "./form-page-view";
import { LeaveGuard } from "./leave-guard";
import { useDraftEditor } from "./use-draft-editor";

/** Keeps the page's heading in view above its first field. */
const SCROLL_MARGIN = 80;

interface Step {
  /** A page index. The step after the last page is the review. */
  index: number;
  /** Set while one answer is corrected, after which the user returns to the review. */
  targetPath?: string;
}

export function FillForm({ draft }: { draft: SubmissionItem }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useOutboxServices();
  const form = useAnswerForm(draft.fields, draft.values);
  const { editor, hasSaveFailed } = useDraftEditor(draft, form);
  const pages = useVisiblePages(form, draft.fields);
  const [refusedAnswers] = useState(() => mapRefusedAnswers(draft));
  const locateField = (path: string): Step => ({
    index: Math.max(findPageIndex(pages, path), 0),
    targetPath: path,
  });
  const [step, setStep] = useState<Step>(() => {
    const [refusedPath] = Object.keys(refusedAnswers);
    return refusedPath ? locateField(refusedPath) : { index: draft.pageIndex };
  });
  const isReviewing = step.index >= pages.length;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  const environment = useMemo<FillEnvironment>(
    () => ({
      form,
      siteId: draft.siteId,
      addFile: (file) => editor.addFile(file),
      scrollToView(view) {
        if (!content.current) return;
        view.measureLayout(content.current, (_x, y) =>
          scrollView.current?.scrollTo({ y: Math.max(y - SCROLL_MARGIN, 0) }),
        );
      },
    }),
    [draft.siteId, editor, form],
  );

  useEffect(() => {
    for (const [path, type] of Object.entries(refusedAnswers)) form.setError(path, { type });
  }, [form, refusedAnswers]);

  function showStep(nextStep: Step): void {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0, animated: false });
    setStep(nextStep);
    editor.setPageIndex(nextStep.index);
  }

  function showField(path: string): void {
    showStep(locateField(path));
  }

  function showFirstError(): void {
    const [path = ""] = Object.keys(evaluateValues(draft.fields, form.getValues()).violations);
    showField(path);
  }

  async function submitDraft(): Promise<void> {
    if (!(await editor.submitDraft())) return;
    void queue.sendDueItems();
    showToast(t(onlineManager.isOnline() ? "fill.submittedOnline" : "fill.submitted"));
    router.dismissTo("/forms?tab=submissions");
  }

  async function storeDraftAndClose(): Promise<void> {
    if (!(await editor.storeDraft())) return;
    showToast(t("fill.draftSaved"));
    navigateBack("/forms");
  }

  async function closeForm(): Promise<void> {
    await editor.flushChanges();
    navigateBack("/forms");
  }

  const showPreviousStep = (): void => showStep({ index: Math.min(step.index, pages.length) - 1 });
  const nextIndex = step.targetPath ? pages.length : step.index + 1;
  const footer = isReviewing ? (
    <Button
      icon="send-outline"
      label={t("fill.submit")}
      isLoading={form.formState.isSubmitting}
      onPress={() => form.handleSubmit(submitDraft, showFirstError)()}
      className="flex-1 lg:max-w-60"
    />
  ) : (
    <>
      {step.index > 0 && (
        <Button variant="outline" label={t("common.back")} onPress={showPreviousStep} />
      )}
      <Button
        label={t(nextIndex < pages.length ? "fill.next" : "fill.review")}
        onPress={() => showStep({ index: nextIndex })}
        className="flex-1 lg:max-w-60"
      />
    </>
  );

  return (
    <Screen
      title={isReviewing ? t("fill.reviewTitle") : draft.title}
      leading={
        isReviewing && pages.length > 0 ? (
          <IconButton icon="chevron-left" label={t("common.back")} onPress={showPreviousStep} />
        ) : (
          <IconButton icon="close" label={t("common.close")} onPress={closeForm} />
        )
      }
      actions={
        <Button
          variant="link"
          size="compact"
          label={t("fill.storeAndClose")}
          onPress={storeDraftAndClose}
        />
      }
      footer={
        <View className="flex-1 gap-3">
          {hasSaveFailed && <Notice message={t("fill.saveFailed")} />}
          <View className="flex-row gap-3 lg:justify-end">{footer}</View>
        </View>
      }
      scrollRef={scrollView}
    >
      <LeaveGuard
        {...{ editor, hasSaveFailed }}
        onHardwareBack={step.index > 0 ? showPreviousStep : undefined}
      />
      <FillContext value={environment}>
        <DraftActionsProvider editor={editor}>
          <View ref={content} collapsable={false} className="gap-3">
            <Notice title={t("fill.rejectedTitle")} message={draft.rejectReason} />
            <Notice
              title={t("fill.refusedTitle")}
              message={draft.failure && describeErrorCode(draft.failure.code)}
            />
            {isReviewing ? (
              <AnswerReview draft={draft} values={form.getValues()} onEdit={showField} />
            ) : (
              <FormPageView pages={pages} pageIndex={step.index} targetPath={step.targetPath} />
            )}
          </View>
        </DraftActionsProvider>
      </FillContext>
      {(step.index === 0 || isReviewing) && (
        <DiscardDraftButton id={draft.id} onDiscarded={() => navigateBack("/forms")} />
      )}
    </Screen>
  );
}
