import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { DateField } from "~/components/ui/date-field";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import { Sheet } from "~/components/ui/sheet";
import { TextField } from "~/components/ui/text-field";
import type { FilterOperator, ReportColumn, ReportFilter } from "~/lib/api/generated";
import { describeFieldCode } from "~/lib/format/errors";
import { formatNumberInput, parseNumber } from "~/lib/forms/numbers";
import { lineSchema } from "~/lib/input-schemas";

import { getOperatorName, hasOperand, useFilterOptions } from "./filter-labels";
import { isDateColumn } from "./labels";

interface OperandInputProps {
  column: ReportColumn;
  /** What was typed or chosen. Only a list of options has more than one item. */
  input: string[];
  error: string | undefined;
  onChange: (input: string[]) => void;
  onSubmit: () => void;
}

/** For a list of options, "is one of" already covers "is". */
function listOperators({ operators }: ReportColumn): FilterOperator[] {
  if (!operators.includes("in")) return operators;
  return operators.filter((operator) => operator !== "equals" && operator !== "notEquals");
}

function formatOperand(value: ReportFilter["value"]): string[] {
  return typeof value === "number" ? [formatNumberInput(value)] : [value ?? []].flat().map(String);
}

/** Returns null for input that is missing or invalid. */
function parseOperand(column: ReportColumn, input: string[]): ReportFilter["value"] {
  const [text] = input;
  if (text === undefined) return null;
  if (column.operators.includes("in")) return input;
  if (column.type === "number") return parseNumber(text);
  return column.type === "boolean" ? text === "true" : (lineSchema.safeParse(text).data ?? null);
}

function getOperandErrorCode(column: ReportColumn): string {
  if (column.operators.includes("in") || column.type === "boolean") return "choice_required";
  if (isDateColumn(column)) return "date_required";
  return column.type === "number" ? "invalid_number" : "required";
}

function OperandInput({
  column,
  input,
  error,
  onChange,
  onSubmit,
}: OperandInputProps): ReactElement {
  const { t } = useTranslation();
  const options = useFilterOptions()(column);
  const field = { label: t("reports.filters.value"), error };
  const value = input[0] ?? null;
  const setValue = (text: string | null): void => onChange(text === null ? [] : [text]);
  if (column.operators.includes("in")) {
    return <MultiSelectField {...field} options={options} values={input} onChange={onChange} />;
  }
  if (isDateColumn(column)) return <DateField {...field} value={value} onChange={setValue} />;
  if (column.type === "boolean") {
    const answers = [
      { value: "true", label: t("common.yes") },
      { value: "false", label: t("common.no") },
    ];
    return <SelectField {...field} options={answers} value={value} onChange={setValue} />;
  }
  return (
    <TextField
      {...field}
      value={value ?? ""}
      suffix={column.unit}
      // The decimal keypad of iOS has no minus sign.
      keyboardType={column.type === "number" ? "numbers-and-punctuation" : "default"}
      returnKeyType="done"
      onChangeText={setValue}
      onSubmitEditing={onSubmit}
    />
  );
}

interface FilterSheetProps {
  columns: ReportColumn[];
  /** Undefined for a new filter. */
  value: ReportFilter | undefined;
  /** Null removes the filter. */
  onApply: (filter: ReportFilter | null) => void;
  onClose: () => void;
}

export function FilterSheet({ columns, value, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [columnKey, setColumnKey] = useState(value?.column);
  const [chosenOperator, setChosenOperator] = useState(value?.operator);
  const [input, setInput] = useState(formatOperand(value?.value));
  const [isAttempted, setIsAttempted] = useState(false);
  const column = columns.find(({ key }) => key === columnKey);
  const operators = column ? listOperators(column) : [];
  const operator = operators.find((item) => item === chosenOperator) ?? operators[0];
  const operand = column && parseOperand(column, input);

  function selectColumn(key: string): void {
    setColumnKey(key);
    setInput([]);
    setIsAttempted(false);
  }

  function applyFilter(): void {
    setIsAttempted(true);
    if (!column || !operator) return;
    if (!hasOperand(operator)) onApply({ column: column.key, operator });
    else if (operand !== null) onApply({ column: column.key, operator, value: operand });
  }

  return (
    <Sheet
      title={t(value ? "reports.filters.edit" : "reports.filters.add")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={value ? "dangerOutline" : "outline"}
            label={t(value ? "reports.filters.remove" : "common.cancel")}
            onPress={value ? () => onApply(null) : onClose}
            className="flex-1"
          />
          <Button label={t("reports.apply")} onPress={applyFilter} className="flex-1" />
        </>
      }
    >
      <SelectField
        label={t("reports.filters.column")}
        options={columns.map((item) => ({ value: item.key, label: item.name }))}
        value={columnKey}
        onChange={selectColumn}
        helpText={column?.isRepeated ? t("reports.filters.groupHint") : undefined}
        error={isAttempted && !column ? t("errors.choice_required") : undefined}
      />
      {column && (
        <SelectField
          label={t("reports.filters.operator")}
          options={operators.map((item) => ({ value: item, label: getOperatorName(column, item) }))}
          value={operator}
          onChange={setChosenOperator}
        />
      )}
      {column && operator && hasOperand(operator) && (
        <OperandInput
          column={column}
          input={input}
          error={
            isAttempted && operand === null
              ? describeFieldCode(getOperandErrorCode(column))
              : undefined
          }
          onChange={setInput}
          onSubmit={applyFilter}
        />
      )}
    </Sheet>
  );
}
