import { expect, type Page, type Request } from "@playwright/test";

import { signInUser } from "~/dev/api-users";
import { DEMO_PASSWORD, DEMO_USERS } from "~/dev/demo/logins";
import type { Client } from "~/lib/api/generated/client";

import type { PathResolver } from "./demo-paths";
import { clickButton, type Step } from "./steps";
import { signIn } from "../support/fixtures";
import { API_URL } from "../support/stack";

export type DemoUserName = keyof typeof DEMO_USERS;

export interface ScreenRoute {
  name: string;
  path: string | PathResolver;
  /** Runs before the path is opened. */
  prepare?: (browser: ScreenBrowser) => Promise<void>;
  /** Reaches a view that has no path of its own. */
  openView?: Step;
  /** The buttons that open the screen's form, if it is in a sheet, and submit it empty. */
  formButtons?: (string | RegExp)[];
  hasSearch?: boolean;
  isPhoneOnly?: boolean;
}

export interface Display {
  width: number;
  height: number;
  colorScheme: "light" | "dark";
  fontScale?: number;
}

/** Moves one page between screens without reloading the app. */
export class ScreenBrowser {
  private readonly pendingRequests = new Set<Request>();
  private client?: Client;

  constructor(
    readonly page: Page,
    /** False while API requests are held open on purpose. */
    private readonly waitsForData = true,
  ) {
    page.on("request", (request) => this.pendingRequests.add(request));
    page.on("requestfinished", (request) => this.pendingRequests.delete(request));
    page.on("requestfailed", (request) => this.pendingRequests.delete(request));
  }

  async start(userName: string) {
    await this.page.goto("/");
    await this.page.getByRole("main").waitFor();
    if (userName === "visitor") return;
    const { email } = DEMO_USERS[userName as DemoUserName];
    this.client = (await signInUser(API_URL, email, DEMO_PASSWORD)).client;
    await signIn(this.page, email, DEMO_PASSWORD);
    await this.waitUntilSettled();
  }

  /** Goes offline first, so that no intercepted write reaches the API afterwards. */
  async stop() {
    await this.page.context().setOffline(true);
    await this.page.unrouteAll({ behavior: "ignoreErrors" });
  }

  async navigate(path: ScreenRoute["path"]) {
    // A sheet outlives a navigation that stays on the same route.
    if (await this.page.getByRole("dialog").count()) await this.page.keyboard.press("Escape");
    const url = typeof path === "string" ? path : await path(this.client!);
    await this.page.evaluate((target) => {
      history.pushState(null, "", target);
      dispatchEvent(new PopStateEvent("popstate"));
    }, url);
    await this.waitUntilSettled();
  }

  async open({ path, prepare, openView }: ScreenRoute) {
    await prepare?.(this);
    await this.navigate(path);
    await openView?.(this.page);
  }

  async submitEmptyForm({ formButtons = [] }: ScreenRoute) {
    for (const name of formButtons) {
      await clickButton(name)(this.page);
      await this.waitUntilSettled();
    }
  }

  async setDisplay({ colorScheme, fontScale = 1, ...viewport }: Display) {
    await this.page.setViewportSize(viewport);
    await this.page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale * 100}%`;
      dispatchEvent(new Event("resize"));
    }, fontScale);
    await this.page.emulateMedia({ colorScheme });
    await this.waitUntilSettled();
  }

  /** Waits until no request, skeleton or finite animation remains after a rendered frame. */
  async waitUntilSettled() {
    await expect(async () => {
      const animationCount = await this.page.evaluate(async () => {
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
        return document.getAnimations().filter(({ playState, effect }) => {
          return playState === "running" && effect?.getTiming().iterations !== Infinity;
        }).length;
      });
      expect(animationCount).toBe(0);
      if (!this.waitsForData) return;
      expect([...this.pendingRequests].map((request) => request.url())).toEqual([]);
      expect(
        await this.page.getByRole("progressbar", { name: /^(Loading|Cargando)/ }).count(),
      ).toBe(0);
    }).toPass({ intervals: [50], timeout: 20_000 });
  }
}
