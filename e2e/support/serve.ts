/** Serves a web export of the dev entry point, with a real backend on an empty database. */
import { execSync } from "node:child_process";
import path from "node:path";

import { prepareBackend, startProcesses } from "~/dev/backend";
import { ENVIRONMENT, REPOSITORY_ROOT } from "~/dev/environment";

const devRoot = path.join(REPOSITORY_ROOT, "dev");

prepareBackend({ resetDatabase: true });
execSync("npx expo export --platform web --output-dir dist", {
  cwd: devRoot,
  env: ENVIRONMENT,
  stdio: "inherit",
});
startProcesses(
  { name: "app", command: "npx tsx e2e/support/static-server.ts" },
  "--no-access-log",
).result.catch(() => process.exit(1));
