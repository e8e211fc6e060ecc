import concurrently, { type ConcurrentlyCommandInput, type ConcurrentlyResult } from "concurrently";
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import { API_PORT, API_URL, ENVIRONMENT, PYTHON, SERVER_DIRECTORY } from "./environment";

const API_START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

function runPython(...pythonArguments: string[]): void {
  const options = { cwd: SERVER_DIRECTORY, env: ENVIRONMENT, stdio: "inherit" } as const;
  if (spawnSync(PYTHON, pythonArguments, options).status !== 0) process.exit(1);
}

/** Creates and migrates the database, or exits with one line that names what is missing. */
export function prepareBackend({ resetDatabase }: { resetDatabase: boolean }): void {
  if (!existsSync(PYTHON)) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  runPython("../dev/prepare_services.py", ...(resetDatabase ? ["--reset"] : []));
  runPython("-m", "alembic", "upgrade", "head");
}

/** Runs the API, the worker, the mail sink and `app`. When one exits, all stop. */
export function startProcesses(app: ConcurrentlyCommandInput, apiOptions = ""): ConcurrentlyResult {
  const backend = Object.entries({
    api: `-m uvicorn crewmark.main:create_app --factory --port ${API_PORT} --timeout-keep-alive 75 ${apiOptions}`,
    worker: "-m arq crewmark.worker.WorkerSettings",
    mail: "../dev/mail_sink.py",
  }).map(([name, command]) => ({ name, command: `"${PYTHON}" ${command}`, cwd: SERVER_DIRECTORY }));
  Object.assign(process.env, ENVIRONMENT);
  return concurrently([...backend, app], { killOthersOn: ["failure", "success"] });
}

export async function waitForApi(): Promise<void> {
  const deadline = Date.now() + API_START_TIMEOUT_MS;
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) {
    if (Date.now() > deadline) throw new Error(`${API_URL}/health did not answer`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
