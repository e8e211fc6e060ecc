import type { CompanyOption, EmployeeOption, EquipmentOutput } from "~/lib/api/generated";
import { normaliseTag } from "~/lib/equipment/lookup";
import { joinDetails, normaliseSearchText } from "~/lib/format/text";

export type LinkableRecord = EmployeeOption | EquipmentOutput | CompanyOption;

export function isEquipment(record: LinkableRecord): record is EquipmentOutput {
  return "serial" in record;
}

/** The name that the server gives the record in submissions and reports. */
export function getRecordName(record: LinkableRecord): string {
  return isEquipment(record) ? joinDetails(record.serial, record.name) : record.name;
}

function buildSearchText(record: LinkableRecord): string {
  const codes = isEquipment(record) ? [record.serial, record.tagId ?? ""] : [];
  const jobTitle = "jobTitle" in record ? record.jobTitle : "";
  return normaliseSearchText(
    [record.name, jobTitle, ...codes, ...codes.map(normaliseTag)].join(" "),
  );
}

/** The records of one picker, indexed for look-up and search on the device. */
export class Catalogue<Item extends LinkableRecord = LinkableRecord> {
  private readonly recordsById: Map<string, Item>;
  private searchTexts?: string[];

  /** With `courseKeys`, the records' qualifications cover only those courses. */
  constructor(
    readonly records: Item[],
    readonly courseKeys?: string[],
  ) {
    this.recordsById = new Map(records.map((record) => [record.id, record]));
  }

  findRecord(id: string): Item | undefined {
    return this.recordsById.get(id);
  }

  /** Every word of `search` must occur, in any order, as typed or without its separators. */
  searchRecords(search: string): Item[] {
    const words = normaliseSearchText(search).split(/\s+/).filter(Boolean);
    if (words.length === 0) return this.records;
    const terms = words.map((word) => ({ word, bare: normaliseTag(word).toLowerCase() || word }));
    const texts = (this.searchTexts ??= this.records.map(buildSearchText));
    return this.records.filter((_, index) =>
      terms.every(({ word, bare }) => texts[index]?.includes(word) || texts[index]?.includes(bare)),
    );
  }
}

const catalogues = new WeakMap<object, Catalogue>();

/** One catalogue per response, however many fields of a form use it. */
export function getCatalogue<Item extends LinkableRecord>(response: {
  items: Item[];
  courseKeys?: string[];
}): Catalogue<Item> {
  const catalogue = catalogues.get(response) ?? new Catalogue(response.items, response.courseKeys);
  catalogues.set(response, catalogue);
  return catalogue as Catalogue<Item>;
}
