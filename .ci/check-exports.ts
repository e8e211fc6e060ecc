/** Checks that each production bundle in dist/ holds nothing from dev/ and kept its styles. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const COMPILED_STYLE_PATTERN = /['"]bg-primary-tint['"]:/;

function readBundleFiles(platform: string, extension: string): string[] {
  const directory = path.join("dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(directory, name), "utf8"));
}

for (const platform of ["android", "ios", "web"]) {
  const sources: string[] = readBundleFiles(platform, ".map").flatMap(
    (map) => JSON.parse(map).sources,
  );
  assert(sources.includes("/register-app.tsx"), `${platform}: the source map lacks the app`);
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  assert.deepEqual(devSources, [], `${platform}: the bundle holds modules from dev/`);
  if (platform !== "web") {
    assert.ok(
      readBundleFiles(platform, ".js").some((bundle) => COMPILED_STYLE_PATTERN.test(bundle)),
      `${platform}: the bundle has no compiled NativeWind styles`,
    );
  }
}
console.log("The production exports are clean.");
