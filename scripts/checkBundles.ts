// Exports the production bundles, prints their sizes and fails if one contains development code.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const TARGET_MEGABYTES = 8.5;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|server|e2e|benchmarks)\/|^(?!.*node_modules).*__tests__/;

execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: ["ignore", "ignore", "inherit"],
  env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
});

for (const platform of PLATFORMS) {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!fileName) {
    throw new Error(`${directory} has no bytecode file`);
  }
  const bundlePath = join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of bytecode (target ≤ ${TARGET_MEGABYTES} MB)`
  );
}
