/** Serves a web export of the dev entry point, with a real backend on a new database with the demo. */
import { execSync } from "node:child_process";
import path from "node:path";

import { prepareBackend, startProcesses } from "~/dev/backend";
import { ENVIRONMENT, REPOSITORY_ROOT } from "~/dev/environment";

const devRoot = path.join(REPOSITORY_ROOT, "dev");

async function main(): Promise<void> {
  await prepareBackend({ resetDatabase: true });
  execSync("npx expo export --platform web --output-dir dist", {
    cwd: devRoot,
    env: ENVIRONMENT,
    stdio: "inherit",
  });
  const app = { name: "app", command: "npx tsx e2e/support/static-server.ts" };
  await startProcesses(app, "--no-access-log").result;
}

main().catch((error) => {
  console.error(error.response?.data ?? error.message ?? "a process exited");
  process.exit(1);
});
