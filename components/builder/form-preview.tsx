import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { FillContext, useAnswerForm, type FillEnvironment } from "~/components/fill/fill-context";
import { FormPageView, useVisiblePages } from "~/components/fill/form-page-view";
import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import type { FormField } from "~/lib/api/generated";
import { locateField } from "~/lib/builder/field-tree";
import type { LocalFile } from "~/lib/device/types";
import { findPageIndex, type FormPage } from "~/lib/forms/pages";
import { convertAnswersToValues, evaluateValues } from "~/lib/forms/values";
import { useDeviceServices } from "~/providers/device";

const WORDING_SETTINGS = ["label", "helpText", "unit"];

interface FormPreviewProps {
  fields: FormField[];
  /** The preview turns to this field's page. */
  selectedKey?: string | null;
}

/** The selected field, or the nearest visible one when it is a page or a condition hides it. */
function findVisibleKey(
  pages: FormPage[],
  { fields, selectedKey }: FormPreviewProps,
): string | undefined {
  const location = locateField(fields, selectedKey);
  if (!location) return undefined;
  const index = fields.findIndex(({ key }) => key === (location.parentKey ?? selectedKey));
  const candidates =
    fields[index]?.type === "page" ? fields.slice(index) : fields.slice(0, index + 1).reverse();
  return candidates.find(({ key }) => findPageIndex(pages, key) >= 0)?.key;
}

function PreviewForm(props: FormPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDeviceServices();
  const { fields, selectedKey } = props;
  const form = useAnswerForm(fields, convertAnswersToValues(fields, {}));
  const pages = useVisiblePages(form, fields);
  const [step, setStep] = useState<{ path: string; selectedKey: typeof selectedKey }>();
  const [isComplete, setIsComplete] = useState(false);
  const [files] = useState<LocalFile[]>([]);
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const targetPath =
    step && step.selectedKey === selectedKey ? step.path : findVisibleKey(pages, props);
  const pageIndex = Math.max(findPageIndex(pages, targetPath ?? ""), 0);
  const isLastPage = pageIndex >= pages.length - 1;

  // Nothing is submitted from a preview, so the files that it captured are of no further use.
  useEffect(
    () => () => void Promise.allSettled(files.map((file) => fileStore.deleteFile(file))),
    [files, fileStore],
  );

  const environment = useMemo<FillEnvironment>(
    () => ({
      form,
      addFile: (file) => void files.push(file),
      scrollToView(view) {
        if (!content.current) return;
        view.measureLayout(content.current, (_x, y) =>
          scrollView.current?.scrollTo({ y, animated: false }),
        );
      },
    }),
    [files, form],
  );

  function showField(path = ""): void {
    setIsComplete(false);
    setStep({ path, selectedKey });
  }

  const showPage = (index: number): void => showField(pages[index]?.fields[0]?.key);
  const checkAnswers = form.handleSubmit(
    () => setIsComplete(true),
    () => showField(Object.keys(evaluateValues(fields, form.getValues()).violations)[0]),
  );

  if (pages.length === 0) {
    return (
      <Text color="muted" className="py-12 text-center">
        {t("builder.previewEmpty")}
      </Text>
    );
  }
  const isPageStart = targetPath === pages[pageIndex]?.fields[0]?.key;
  return (
    <FillContext value={environment}>
      <ScrollView key={pageIndex} ref={scrollView} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false}>
          <FormPageView
            pages={pages}
            pageIndex={pageIndex}
            targetPath={isPageStart ? null : targetPath}
          />
        </View>
      </ScrollView>
      {isComplete && <Notice tone="success" message={t("builder.previewComplete")} />}
      <View className="flex-row gap-3">
        {pageIndex > 0 && (
          <Button
            variant="outline"
            label={t("common.back")}
            onPress={() => showPage(pageIndex - 1)}
          />
        )}
        <Button
          label={t(isLastPage ? "fill.review" : "fill.next")}
          onPress={() => (isLastPage ? checkAnswers() : showPage(pageIndex + 1))}
          className="flex-1"
        />
      </View>
    </FillContext>
  );
}

/** The real Fill form pages. An edit that trial answers might no longer fit clears them. */
export const FormPreview = memo(function FormPreview(props: FormPreviewProps): ReactElement {
  const structure = JSON.stringify(props.fields, (name, value: unknown) =>
    WORDING_SETTINGS.includes(name) ? undefined : value,
  );
  return <PreviewForm key={structure} {...props} />;
});

export function PreviewSheet({
  fields,
  onClose,
}: {
  fields: FormField[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("builder.preview")} isScrollable={false} onClose={onClose}>
      <FormPreview fields={fields} />
    </Sheet>
  );
}
