import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

export type Environment = Record<string, string | undefined>;

/** Returns the variables of the process, then those of server/.env. An empty value is unset. */
export function loadEnvironment(): Environment {
  const filePath = resolve(SERVER_DIRECTORY, ".env");
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ""));
}

export function getAudioDirectory(environment: Environment): string {
  return resolve(SERVER_DIRECTORY, environment.AUDIO_DIRECTORY ?? "storage/audio");
}
