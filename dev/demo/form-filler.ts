import { addSeconds, subMinutes } from "date-fns";

import {
  listForms,
  listSites,
  type PublishedForm,
  type SubmissionInput,
} from "~/lib/api/generated";

import { submitAnswers, uploadBytes } from "../api-records";
import type { ApiUser } from "../api-users";
import { drawPhoto, drawSignature, type Scene } from "./pictures";

const METRES_PER_DEGREE = 111_195;

/** Submits a user's forms at one site, with the answers that most submissions share. */
export class FormFiller {
  private readonly uploads = new Map<string, Promise<string>>();

  private constructor(
    readonly member: ApiUser,
    private readonly site: { id: string; lat: number; lng: number },
    private readonly forms: PublishedForm[],
  ) {}

  static async create(member: ApiUser, siteId: string): Promise<FormFiller> {
    const { client } = member;
    const site = (await listSites({ client })).data.items.find(({ id }) => id === siteId);
    const forms = (await listForms({ client })).data.items;
    return new FormFiller(member, { id: siteId, lat: site?.lat ?? 0, lng: site?.lng ?? 0 }, forms);
  }

  private uploadOnce(key: string, upload: () => Promise<string>): Promise<string> {
    const mediaId = this.uploads.get(key) ?? upload();
    this.uploads.set(key, mediaId);
    return mediaId;
  }

  uploadPhotos(...scenes: Scene[]): Promise<string[]> {
    const uploadPhoto = (scene: Scene): Promise<string> =>
      this.uploadOnce(scene, () => uploadBytes(this.member, "photo", drawPhoto(scene)));
    return Promise.all(scenes.map(uploadPhoto));
  }

  uploadSignature(name = this.member.user.name): Promise<string> {
    return this.uploadOnce(name, () => uploadBytes(this.member, "signature", drawSignature(name)));
  }

  /** A fix 25 to 90 m from the site, which varies with `filledAt`. */
  createFix(filledAt: Date): Record<string, unknown> {
    const seed = filledAt.getDate() + filledAt.getMinutes();
    const degrees = (25 + ((seed * 17) % 66)) / METRES_PER_DEGREE;
    const { lat, lng } = this.site;
    return {
      lat: lat + degrees * Math.cos(seed),
      lng: lng + (degrees * Math.sin(seed)) / Math.cos((lat * Math.PI) / 180),
      accuracyM: 5 + (seed % 9),
      at: addSeconds(filledAt, -200).toISOString(),
    };
  }

  /** Passes every check, records the location and signs, unless `answers` says otherwise. */
  async submitForm(
    title: string,
    filledAt: Date,
    answers: Record<string, unknown>,
    resend?: Pick<SubmissionInput, "id" | "revision">,
  ): Promise<string> {
    const form = this.forms.find((candidate) => candidate.title === title);
    if (!form) throw new Error(`no form with title=${title} for ${this.member.user.email}`);
    const defaults: Record<string, unknown> = {};
    for (const { key, type, options } of form.fields) {
      if (options?.includes("Pass")) defaults[key] = "Pass";
      if (type === "checkbox") defaults[key] = true;
      if (type === "gps") defaults[key] = this.createFix(filledAt);
      if (type === "signature") defaults[key] = await this.uploadSignature();
    }
    const receipt = await submitAnswers(this.member, form, {
      siteId: this.site.id,
      answers: { ...defaults, ...answers },
      startedAt: subMinutes(filledAt, 7).toISOString(),
      submittedAt: filledAt.toISOString(),
      sentAt: filledAt.toISOString(),
      ...resend,
    });
    return receipt.id;
  }
}
