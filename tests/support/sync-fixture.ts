/** The real outbox, queue and transport, between an in-memory device and an in-memory server. */
import { AxiosError } from "axios";

import { client } from "~/lib/api/generated/client.gen";
import { createDraft } from "~/lib/sync/drafts";
import { Outbox } from "~/lib/sync/outbox";
import { createTransport } from "~/lib/sync/transport";
import { UploadQueue } from "~/lib/sync/upload-queue";

import { Reply } from "./fake-api";
import { createFakeDevice } from "./fake-device";

export const MEBIBYTE = 1024 * 1024;
/** What `interceptRequest` may return besides a Reply. */
export const OFFLINE = "offline";
export const LOST_RESPONSE = "lostResponse";
export const PENDING_RESPONSE = new Promise(() => undefined);
/** File contents for `submitForm`. */
export const PHOTO = { photo: Buffer.from("jpeg") };
export const VIDEO = { video: Buffer.alloc(8 * MEBIBYTE) };

export class FakeStorage {
  values = new Map();
  isFull = false;

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key) => this.values.get(key) ?? null;
  removeItem = async (key) => void this.values.delete(key);
  setItem = async (key, value) => {
    if (this.isFull) throw new Error("database or disk is full");
    this.values.set(key, value);
  };
}

/** Follows the API's rules for uploads and submissions. A user's token is their id. */
class FakeServer {
  uploads = new Map();
  submissions = new Map();
  requests = [];
  interceptRequest = (_request) => undefined;

  constructor() {
    client.setConfig({ adapter: (config) => this.handleRequest(config) });
  }

  countRequests(route) {
    return this.requests.filter((request) => request.route === route).length;
  }

  private async handleRequest(config) {
    const [path, offset] = config.url.split("?offset=");
    const request = {
      route: config.method === "put" ? "part" : path,
      path,
      offset: Number(offset),
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      userId: config.headers.Authorization.replace("Bearer ", ""),
      config,
    };
    this.requests.push(request);
    const fault = await this.interceptRequest(request);
    const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (fault === OFFLINE) throw networkError;
    const response = { ...(fault instanceof Reply ? fault : this.applyRequest(request)), config };
    if (fault === LOST_RESPONSE) throw networkError;
    if (response.status < 400) return response;
    throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  private applyRequest({ route, path, offset, body, userId }) {
    if (route === "/submissions") {
      const hasMedia = body.answers.media.every((id) => this.uploads.get(id)?.uploaded);
      if (!hasMedia) return new Reply(422, { code: "media_missing" });
      if (!this.submissions.has(body.id)) this.submissions.set(body.id, { ...body, userId });
      return new Reply(200, { id: body.id });
    }
    const id = route === "part" ? path.split("/").pop() : (body.id ?? body.get("id"));
    if (route === "part" && !this.uploads.has(id)) return new Reply(404, { code: "not_found" });
    const upload = this.uploads.get(id) ?? { bytes: body.bytes ?? 0, receivedBytes: 0, parts: [] };
    if (offset === upload.receivedBytes) {
      upload.parts.push(Buffer.from(body));
      upload.receivedBytes += body.byteLength;
    }
    const uploaded = upload.receivedBytes === upload.bytes;
    this.uploads.set(id, { ...upload, uploaded });
    return new Reply(200, { id, uploaded, receivedBytes: upload.receivedBytes });
  }
}

export class SyncFixture {
  server = new FakeServer();
  storage = new FakeStorage();
  device = createFakeDevice();
  now = 0;

  constructor() {
    this.startApp("sam");
  }

  /** A restart or a sign-in: only storage and files are left from earlier. */
  startApp(userId = this.userId) {
    this.queue?.stopSending();
    this.userId = userId;
    this.outbox = new Outbox(this.storage, this.device.fileStore, userId);
    this.queue = new UploadQueue({
      outbox: this.outbox,
      transport: createTransport(this.device.fileStore, async () => userId),
      getNow: () => this.now,
      onDelivered: () => undefined,
    });
  }

  /** `contents` maps a media kind to a Buffer. The file's id is `<id>-<kind>`. */
  async submitForm(id, contents = {}) {
    const files = Object.keys(contents).map((kind) => ({ id: `${id}-${kind}`, kind }));
    for (const file of files) this.device.files.set(file.id, contents[file.kind]);
    const attachmentIds = files.map((file) => file.id);
    const draft = createDraft(id, { id: "form", version: 1, title: id, fields: [] }, "site");
    await this.outbox.loadItems();
    await this.outbox.enqueueItem({
      ...draft,
      files,
      attachmentIds,
      answers: { media: attachmentIds },
    });
  }

  /** Runs the queue `count` times, each after any backoff has ended. */
  async runTimer(count = 1) {
    for (let index = 0; index < count; index += 1) {
      this.now += 60_000;
      await this.queue.sendDueItems();
    }
  }
}
