/** Addresses and secrets for development only. Variables that are already set take precedence. */
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "..");
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
export const PYTHON = path.join(
  SERVER_DIRECTORY,
  process.platform === "win32" ? ".venv/Scripts/python.exe" : ".venv/bin/python",
);

const { env } = process;
export const API_PORT = env.API_PORT ?? "8000";
export const APP_PORT = env.APP_PORT ?? "8081";
export const API_URL = `http://localhost:${API_PORT}`;

const DATABASE_URL = env.DATABASE_URL ?? "postgresql://localhost/crewmark";
const databaseName = new URL(DATABASE_URL).pathname.slice(1);

export const ENVIRONMENT = {
  DATABASE_URL,
  REDIS_URL: "redis://localhost",
  JWT_SECRET: "development-only-secret-0123456789abcdef",
  ENCRYPTION_KEYS: Buffer.from("development-only-key-0123456789a").toString("base64"),
  MEDIA_DIRECTORY: path.join(REPOSITORY_ROOT, ".cache/media", databaseName),
  APP_URL: `http://localhost:${APP_PORT}`,
  SMTP_HOST: "127.0.0.1",
  SMTP_PORT: "8025",
  SMTP_STARTTLS: "false",
  MAIL_FROM: "crewmark@crewmark.example",
  ALLOW_SIGNUP: "true",
  LOG_LEVEL: "WARNING",
  EXPO_PUBLIC_API_PORT: API_PORT,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  PYTHONUNBUFFERED: "1",
  ...env,
};
