import { defineConfig } from "@playwright/test";
import which from "which";

const API_PORT = "4100";
const APP_PORT = "8181";

// With APP_URL and API_URL set, the tests use servers that are already running.
const startsServers = !process.env.APP_URL;
export const API_URL = process.env.API_URL ?? `http://127.0.0.1:${API_PORT}`;
const APP_URL = process.env.APP_URL ?? `http://localhost:${APP_PORT}`;

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) {
    throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
  }
  return path;
}

const SERVER_OPTIONS = {
  timeout: 180_000,
  gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
} as const;

export default defineConfig({
  outputDir: "../test-results",
  globalSetup: "../__tests__/support/globalSetup.ts",
  timeout: 420_000,
  expect: { timeout: 30_000 },
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots/*.capture.ts", fullyParallel: true },
    { name: "benchmarks", testMatch: "*.benchmark.ts" },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: startsServers
    ? [
        {
          ...SERVER_OPTIONS,
          cwd: "../server",
          command: "npm run dev -- --temporary-database",
          env: { PORT: API_PORT },
          url: `${API_URL}/health`,
        },
        {
          ...SERVER_OPTIONS,
          cwd: "..",
          command: `npx expo start dev --dev-client --no-dev --localhost --port ${APP_PORT}`,
          env: { CI: "1", EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: API_URL },
          url: APP_URL,
        },
      ]
    : [],
});
