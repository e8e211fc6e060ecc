import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import type { FormField } from "~/lib/api/generated";
import { splitIntoPages, type FormPage } from "~/lib/forms/pages";
import { evaluateValues } from "~/lib/forms/values";

import { FieldList, type FormLayout } from "./field-list";
import type { AnswerForm } from "./fill-context";
import { GroupView } from "./group-view";

export interface VisiblePage extends FormPage {
  layout: FormLayout;
}

/** Renders again only when an answer shows, hides or flags a field. */
export function useVisiblePages(form: AnswerForm, fields: FormField[]): VisiblePage[] {
  const layout = useWatch({
    control: form.control,
    compute(values) {
      const { visiblePaths, flaggedPaths } = evaluateValues(fields, values);
      return { visiblePaths, flaggedPaths };
    },
  });
  return splitIntoPages(fields, layout.visiblePaths).map((page) => ({ ...page, layout }));
}

interface FormPageViewProps {
  pages: VisiblePage[];
  pageIndex: number;
  targetPath?: string | null;
}

/** One page of a form with its progress bar. Needs a `FillContext`. */
export function FormPageView({ pages, pageIndex, targetPath }: FormPageViewProps): ReactElement {
  const { t } = useTranslation();
  const page = pages[pageIndex];
  const position = t("fill.pagePosition", { number: pageIndex + 1, total: pages.length });
  return (
    <View className="gap-5">
      {pages.length > 1 && (
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading" className="max-w-full">
              {page?.title}
            </Text>
            <Text variant="caption" color="muted">
              {position}
            </Text>
          </View>
          <ProgressBar fraction={(pageIndex + 1) / pages.length} label={position} />
        </View>
      )}
      {page && (
        <FieldList
          key={pageIndex}
          fields={page.fields}
          layout={{ ...page.layout, targetPath }}
          GroupView={GroupView}
        />
      )}
    </View>
  );
}
