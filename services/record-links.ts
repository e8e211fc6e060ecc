import { useQueries, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useEffect } from "react";

import type { LinkEntity } from "~/lib/api/generated";
import {
  listCompanyOptionsOptions,
  listEmployeeOptionsOptions,
  listEquipmentItemOptionsOptions,
  listSubmissionLinksOptions,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { getCatalogue, type Catalogue, type LinkableRecord } from "~/lib/record-links/catalogue";
import { normaliseCourseName } from "~/lib/record-links/warnings";

import { useFormsQuery } from "./forms";

// A catalogue can be megabytes, so turning a form's page must not fetch it again.
const FIELD_STALE_TIME_MS = 60_000;
const RESPONSE_OPTIONS = {
  employee: listEmployeeOptionsOptions,
  equipment: listEquipmentItemOptionsOptions,
  company: listCompanyOptionsOptions,
};

type CatalogueOptions = UseQueryOptions<{ items: LinkableRecord[] }, Error, Catalogue>;

function getCatalogueOptions(entity: LinkEntity): CatalogueOptions {
  return { ...RESPONSE_OPTIONS[entity](), select: getCatalogue } as unknown as CatalogueOptions;
}

function getFieldOptions(entity: LinkEntity): CatalogueOptions {
  return { ...getCatalogueOptions(entity), staleTime: FIELD_STALE_TIME_MS };
}

export const useCatalogueQuery = (entity: LinkEntity, { enabled = true } = {}) =>
  useQuery({ ...getFieldOptions(entity), enabled });

/** The loaded catalogues of `entities`, in the same order. */
export function useCatalogues(entities: LinkEntity[]): (Catalogue | undefined)[] {
  return useQueries({ queries: entities.map(getFieldOptions) }).map((query) => query.data);
}

/** Every item at the user's sites, so that search, scanning and inspections work offline. */
export const useEquipmentCatalogueQuery = ({ enabled = true } = {}) =>
  useQuery({ ...listEquipmentItemOptionsOptions(), select: getCatalogue, enabled });

/** Keeps the catalogues that the user's forms link to on the device. */
export function useCataloguePrefetch(): void {
  const links = (useFormsQuery().data ?? [])
    .flatMap((form) => form.fields)
    .flatMap((field) => [field, ...(field.fields ?? [])])
    .filter((field) => field.type === "recordLink");
  const getOptions = (entity: LinkEntity): CatalogueOptions => ({
    ...getCatalogueOptions(entity),
    enabled: links.some((field) => field.linkEntity === entity),
  });
  useQuery(getOptions("equipment"));
  useQuery(getOptions("company"));
  const { data: employees, refetch } = useQuery(getOptions("employee"));

  // A newly published form can require a course that the stored catalogue does not cover.
  const uncoveredCourses = links
    .flatMap((field) => (field.linkEntity === "employee" && field.requiredCourses) || [])
    .filter((name) => employees?.courseKeys?.includes(normaliseCourseName(name)) === false)
    .join();
  useEffect(() => {
    if (uncoveredCourses) void refetch();
  }, [uncoveredCourses, refetch]);
}

export const useSubmissionLinksQuery = (id: string | null) =>
  useQuery({ ...listSubmissionLinksOptions({ path: { id: id ?? "" } }), enabled: id !== null });
