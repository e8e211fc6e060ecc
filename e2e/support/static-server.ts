/** Serves the web export under the deployment's content security policy, so every test proves it. */
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";

import { API_URL, APP_PORT, REPOSITORY_ROOT } from "~/dev/environment";

const nginxConfiguration = readFileSync(path.join(REPOSITORY_ROOT, "deploy/nginx.conf"), "utf8");
// Here the API has an origin of its own, which 'self' does not cover.
const policy = /default "(default-src 'self'.*)";/
  .exec(nginxConfiguration)[1]
  .replace("connect-src", `connect-src ${API_URL} ${API_URL.replace("http", "ws")}`);

const serveFiles = sirv(path.join(REPOSITORY_ROOT, "dev/dist"), {
  single: true,
  setHeaders: (response) => response.setHeader("Content-Security-Policy", policy),
});
createServer(serveFiles).listen(Number(APP_PORT), "localhost");
