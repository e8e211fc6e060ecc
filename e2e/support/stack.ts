/** With E2E_APP_URL and E2E_API_URL, the tests use a running `npm run dev` and start nothing. */
import { existsSync } from "node:fs";
import path from "node:path";

const { env } = process;
const APP_PORT = "18081";
const API_PORT = "18000";

const databaseUrl = new URL(env.DATABASE_URL ?? "postgresql://localhost");
databaseUrl.pathname = "crewmark_e2e";
// A separate Redis database keeps a development worker from taking the tests' jobs.
const redisUrl = new URL(env.REDIS_URL ?? "redis://localhost");
redisUrl.pathname = "15";

export const isExternalStack = Boolean(env.E2E_APP_URL);
export const APP_URL = env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const API_URL = env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const STACK_ENVIRONMENT = {
  APP_PORT,
  API_PORT,
  APP_URL,
  SMTP_PORT: "18025",
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: redisUrl.href,
};

export function findChromium() {
  const candidates = (env.PATH ?? "")
    .split(path.delimiter)
    .map((directory) => path.join(directory, "chromium"));
  const executablePath = env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH and CHROMIUM_PATH is not set");
  return executablePath;
}
