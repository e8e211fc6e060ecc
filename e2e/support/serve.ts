/** Serves a web export of the dev entry point, with a real backend on an empty database. */
import { execSync } from "node:child_process";
import path from "node:path";

import { prepareBackend, startProcesses } from "~/dev/backend";
import { APP_PORT, ENVIRONMENT, REPOSITORY_ROOT } from "~/dev/environment";

const devRoot = path.join(REPOSITORY_ROOT, "dev");

prepareBackend({ resetDatabase: true });
execSync("npx expo export --platform web --output-dir dist", {
  cwd: devRoot,
  env: ENVIRONMENT,
  stdio: "inherit",
});
startProcesses(
  { name: "app", command: `npx sirv dist --single --quiet --port ${APP_PORT}`, cwd: devRoot },
  "--no-access-log",
).result.catch(() => process.exit(1));
