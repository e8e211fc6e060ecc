import { keepPreviousData, useQuery } from "@tanstack/react-query";

import {
  applyImport,
  previewImport,
  type ImportKind,
  type PreviewImportData,
} from "~/lib/api/generated";
import { readFileBytes } from "~/lib/device/read-file";

import { useApiMutation } from "./mutation";

const IMPORT_TIMEOUT_MS = 120_000;

export interface ImportRequest {
  kind: ImportKind;
  uri: string;
  options: NonNullable<PreviewImportData["query"]>;
}

async function buildRequestOptions({ kind, uri, options }: ImportRequest) {
  // React Native can send an ArrayBuffer but cannot build the Blob that the generated type names.
  const body = (await readFileBytes(uri)) as unknown as Blob;
  return { path: { kind }, query: options, body, timeout: IMPORT_TIMEOUT_MS };
}

export const useImportPreviewQuery = (request: ImportRequest) =>
  useQuery({
    queryKey: ["importPreview", request],
    queryFn: async () => (await previewImport(await buildRequestOptions(request))).data,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true },
  });

async function sendImport(request: ImportRequest) {
  return (await applyImport(await buildRequestOptions(request))).data;
}

export const useApplyImport = () =>
  useApiMutation({ mutationFn: sendImport }, ["roster", "equipment", "record_links"]);
