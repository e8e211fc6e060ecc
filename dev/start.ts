/** `npm run dev`. With `-- --reset` it drops the database and loads the demo again. */
import { prepareBackend, startProcesses, waitForApi } from "./backend";
import { DEMO_PASSWORD, DEMO_USERS } from "./demo/logins";
import { API_URL, APP_PORT, ENVIRONMENT } from "./environment";

async function announceDemo(): Promise<void> {
  await waitForApi(API_URL);
  console.log(`\nCrewmark is at ${ENVIRONMENT.APP_URL}. Demo password: ${DEMO_PASSWORD}`);
  for (const { role, email } of Object.values(DEMO_USERS))
    console.log(`  ${role.padEnd(11)}${email}`);
}

async function main(): Promise<void> {
  await prepareBackend({ resetDatabase: process.argv.includes("--reset") });
  const { result } = startProcesses(
    { name: "app", command: `npx expo start --dev-client --port ${APP_PORT}`, cwd: __dirname },
    // A phone on the same network must reach the API.
    `--host ${process.env.API_HOST ?? "0.0.0.0"} --reload --reload-dir crewmark --no-access-log`,
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await announceDemo();
}

main().catch((error) => {
  console.error("Crewmark did not start:", error.response?.data ?? error);
  process.exit(1);
});
