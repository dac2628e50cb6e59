import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { promisify } from "node:util";

import { createApiClient } from "../../../api/client";
import { signInWithProvider } from "../../../api/signIn";
import { createFakeIdentityProvider } from "../../../dev/fakeIdentityProvider";

const SERVER_DIRECTORY = join(__dirname, "../../../server");
const NODE_ARGUMENTS = ["--import", "tsx"];

/** Real server processes on loopback that share one temporary PostgreSQL database. */
export class ServerCluster {
  urls: string[] = [];
  private processes: ChildProcess[] = [];
  private environment: NodeJS.ProcessEnv = { ...process.env, HOST: "127.0.0.1", PORT: "0" };

  async start(instanceCount: number) {
    this.environment.DATABASE_URL = await this.callDatabaseHelper("generateTemporaryDatabaseUrl()");
    // In sequence, because the first instance creates the database and imports the content.
    while (this.urls.length < instanceCount) {
      this.urls.push(await this.startInstance());
    }
  }

  async stop() {
    await Promise.all(
      this.processes.filter((child) => child.kill()).map((child) => once(child, "exit"))
    );
    // Without a process, DATABASE_URL was never replaced and is not temporary.
    if (this.processes.length > 0) {
      await this.callDatabaseHelper("dropDatabase(process.env.DATABASE_URL)");
    }
  }

  createClient(token?: string) {
    return createApiClient({ baseUrl: this.urls[0]!, fetch, token });
  }

  async createSession(email: string) {
    const provider = createFakeIdentityProvider(this.urls[0]!, "google", email);
    return (await signInWithProvider(this.createClient(), provider))!;
  }

  /** Runs Node.js in server/ with the cluster's database, and returns its output. */
  async runScript(...scriptArguments: string[]) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [...NODE_ARGUMENTS, ...scriptArguments],
      {
        cwd: SERVER_DIRECTORY,
        env: this.environment,
      }
    );
    return stdout.trim();
  }

  private callDatabaseHelper(call: string) {
    const script = `import * as helpers from "./dev/databases.ts"; console.log(await helpers.${call});`;
    return this.runScript("--input-type=module", "--eval", script);
  }

  private startInstance() {
    const child = spawn(process.execPath, [...NODE_ARGUMENTS, "dev/main.ts"], {
      cwd: SERVER_DIRECTORY,
      env: this.environment,
      stdio: ["ignore", "pipe", "inherit"],
    });
    this.processes.push(child);
    return new Promise<string>((resolve, reject) => {
      let output = "";
      child.stdout.on("data", (chunk) => {
        output += chunk;
        const url = /listening on (\S+)\n/.exec(output)?.[1];
        if (url) {
          resolve(url);
        }
      });
      child.on("exit", (code) =>
        reject(new Error(`The server exited with code ${code}: ${output}`))
      );
    });
  }
}
