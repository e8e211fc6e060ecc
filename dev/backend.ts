import concurrently, { type ConcurrentlyCommandInput, type ConcurrentlyResult } from "concurrently";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { setTimeout } from "node:timers/promises";

import { loadDemo } from "./demo";
import { API_PORT, ENVIRONMENT, PYTHON, SERVER_DIRECTORY } from "./environment";

const API_START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;
const PYTHON_OPTIONS = { cwd: SERVER_DIRECTORY, env: ENVIRONMENT, stdio: "inherit" } as const;

function runPython(...pythonArguments: string[]): void {
  if (spawnSync(PYTHON, pythonArguments, PYTHON_OPTIONS).status !== 0) process.exit(1);
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** The worker is not running yet: on the real clock it would find the demo's past work overdue. */
async function prepareDemo(): Promise<void> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const demoApi = spawn(PYTHON, ["../dev/demo_api.py", String(port)], PYTHON_OPTIONS);
  const exited = once(demoApi, "exit");
  try {
    await waitForApi(url, () => demoApi.exitCode === null);
    await loadDemo(url);
  } finally {
    demoApi.kill();
    await exited;
  }
}

/** Creates the database with its demo, or exits with one line that names what is missing. */
export async function prepareBackend({ resetDatabase }: { resetDatabase: boolean }): Promise<void> {
  if (!existsSync(PYTHON)) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  runPython("../dev/prepare_services.py", ...(resetDatabase ? ["--reset"] : []));
  runPython("-m", "alembic", "upgrade", "head");
  await prepareDemo();
}

/** Runs the API, the worker, the mail sink and `app`. When one exits, all stop. */
export function startProcesses(app: ConcurrentlyCommandInput, apiOptions = ""): ConcurrentlyResult {
  const backend = Object.entries({
    api: `-m uvicorn crewmark.main:create_app --factory --port ${API_PORT} --timeout-keep-alive 75 ${apiOptions}`,
    worker: "../dev/quiet_worker.py",
    mail: "../dev/mail_sink.py",
  }).map(([name, command]) => ({ name, command: `"${PYTHON}" ${command}`, cwd: SERVER_DIRECTORY }));
  Object.assign(process.env, ENVIRONMENT);
  return concurrently([...backend, app], { killOthersOn: ["failure", "success"] });
}

export async function waitForApi(url: string, isRunning = (): boolean => true): Promise<void> {
  const deadline = Date.now() + API_START_TIMEOUT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (!isRunning() || Date.now() > deadline) throw new Error(`${url}/health did not answer`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
