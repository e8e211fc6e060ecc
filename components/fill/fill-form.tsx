import { router } from "expo-router";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { navigateBack } from "~/components/shell/navigation";
import { Screen } from "~/components/shell/screen";
import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { Notice } from "~/components/ui/notice";
import { showToast } from "~/components/ui/toast";
import { findPageIndex } from "~/lib/forms/pages";
import { evaluateValues } from "~/lib/forms/values";
import type { SubmissionItem } from "~/lib/sync/items";
import { useOutboxServices } from "~/providers/outbox";

import { AnswerReview } from "./answer-review";
import { FillContext, useAnswerForm, type FillEnvironment } from "./fill-context";
import { FormPageView, useVisiblePages } from "./form-page-view";
import { useDraftEditor } from "./use-draft-editor";

export function FillForm({ draft }: { draft: SubmissionItem }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useOutboxServices();
  const form = useAnswerForm(draft.fields, draft.values);
  const { editor, hasSaveFailed } = useDraftEditor(draft, form);
  const pages = useVisiblePages(form, draft.fields);
  // The step after the last page is the review.
  const [step, setStep] = useState({ index: draft.pageIndex, targetPath: null as string | null });
  const isReviewing = step.index >= pages.length;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  const environment = useMemo<FillEnvironment>(
    () => ({
      form,
      addFile: (file) => editor.addFile(file),
      scrollToView(view) {
        if (!content.current) return;
        view.measureLayout(content.current, (_x, y) => scrollView.current?.scrollTo({ y }));
      },
    }),
    [editor, form],
  );

  function showStep(index: number, targetPath: string | null = null): void {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0, animated: false });
    setStep({ index, targetPath });
    editor.setPageIndex(index);
  }

  function showField(path: string): void {
    showStep(Math.max(findPageIndex(pages, path), 0), path);
  }

  function showFirstError(): void {
    const [path = ""] = Object.keys(evaluateValues(draft.fields, form.getValues()).violations);
    showField(path);
  }

  async function submitDraft(): Promise<void> {
    if (!(await editor.submitDraft())) return;
    void queue.sendDueItems();
    showToast(t("fill.submitted"));
    router.dismissTo("/forms?tab=submissions");
  }

  async function storeAndClose(): Promise<void> {
    if (!(await editor.storeDraft())) return;
    showToast(t("fill.draftSaved"));
    navigateBack("/forms");
  }

  async function closeForm(): Promise<void> {
    if (await editor.flushChanges()) navigateBack("/forms");
  }

  const goBack = (): void => showStep(Math.min(step.index, pages.length) - 1);
  const footer = isReviewing ? (
    <Button
      icon="send-outline"
      label={t("fill.submit")}
      isLoading={form.formState.isSubmitting}
      onPress={() => form.handleSubmit(submitDraft, showFirstError)()}
      className="flex-1"
    />
  ) : (
    <>
      {step.index > 0 && <Button variant="outline" label={t("common.back")} onPress={goBack} />}
      <Button
        label={t(step.index < pages.length - 1 ? "fill.next" : "fill.review")}
        onPress={() => showStep(step.index + 1)}
        className="flex-1"
      />
    </>
  );

  return (
    <Screen
      title={isReviewing ? t("fill.reviewTitle") : draft.title}
      leading={
        isReviewing ? (
          <IconButton icon="chevron-left" label={t("common.back")} onPress={goBack} />
        ) : (
          <IconButton icon="close" label={t("common.close")} onPress={closeForm} />
        )
      }
      actions={
        <Button variant="link" size="compact" label={t("fill.saveDraft")} onPress={storeAndClose} />
      }
      footer={
        <View className="flex-1 gap-3">
          {hasSaveFailed && <Notice message={t("fill.saveFailed")} />}
          <View className="flex-row gap-3">{footer}</View>
        </View>
      }
      scrollRef={scrollView}
    >
      <FillContext value={environment}>
        <View ref={content} collapsable={false} className="gap-3">
          <Notice title={t("submissions.rejectedTitle")} message={draft.rejectReason} />
          {isReviewing ? (
            <AnswerReview fields={draft.fields} values={form.getValues()} onEdit={showField} />
          ) : (
            <FormPageView pages={pages} pageIndex={step.index} targetPath={step.targetPath} />
          )}
        </View>
      </FillContext>
    </Screen>
  );
}
