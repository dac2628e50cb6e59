import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, afterEach } from "vitest";

import { subscriptions } from "../../../src/billing/tables.ts";
import { parseConfig } from "../../../src/config.ts";
import { createProductionDependencies } from "../../../src/productionDependencies.ts";
import { REQUIRED_VARIABLES } from "../../support/environment.ts";
import { pullChanges } from "../../support/records.ts";
import { START_TIME, startTestServer } from "../../support/server.ts";
import { APP_IDENTITY, startAppStoreStandIn } from "./appStoreStandIn.ts";
import { PACKAGE_NAME, startGooglePlayStandIn } from "./googlePlayStandIn.ts";

const PEM_FORMAT = { type: "pkcs8", format: "pem" };

function createStoreConfig(appStore, googlePlay) {
  const keyDirectory = mkdtempSync(join(tmpdir(), "mebae-keys-"));
  afterAll(() => rmSync(keyDirectory, { recursive: true }));
  const writeKeyFile = (fileName, content) => {
    writeFileSync(join(keyDirectory, fileName), content);
    return join(keyDirectory, fileName);
  };
  const serviceAccount = {
    client_email: "billing@mebae.test",
    private_key: googlePlay.privateKey.export(PEM_FORMAT),
  };
  return parseConfig({
    ...REQUIRED_VARIABLES,
    APP_STORE_BUNDLE_ID: APP_IDENTITY.bundleId,
    APP_STORE_APP_ID: String(APP_IDENTITY.appAppleId),
    APP_STORE_ISSUER_ID: "test-issuer",
    APP_STORE_KEY_ID: "TESTKEY",
    APP_STORE_KEY_FILE: writeKeyFile("key.p8", appStore.privateKey.export(PEM_FORMAT)),
    APP_STORE_ROOT_CERTIFICATE_FILES: writeKeyFile("root.cer", appStore.rootCertificate),
    GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeKeyFile("account.json", JSON.stringify(serviceAccount)),
  });
}

/** Starts a server whose stores come from the production wiring and reach loopback stand-ins. */
export async function startBillingServer() {
  const appStore = await startAppStoreStandIn();
  const googlePlay = await startGooglePlayStandIn();
  afterAll(() => Promise.all([appStore.close(), googlePlay.close()]));
  const { stores } = createProductionDependencies(createStoreConfig(appStore, googlePlay), {
    fetch: (url, init) =>
      (new URL(url).host.endsWith(".apple.com") ? appStore : googlePlay).fetch(url, init),
    enableOnlineChecks: false,
  });
  const server = await startTestServer({ stores });

  afterEach(async () => {
    server.clock.now = START_TIME;
    await server.database.delete(subscriptions);
    for (const { faults } of [appStore, googlePlay]) {
      for (const name of Object.keys(faults)) {
        faults[name] = false;
      }
    }
  });
  return { server, appStore, googlePlay };
}

export function verifyReceipt(client, store, receipt) {
  return client.post("/billing/verify").send({ store, receipt });
}

export async function pullVipStatus(client) {
  return (await pullChanges(client)).vip;
}
