import { act, screen } from "@testing-library/react-native";

import { DAY_MS } from "../../domain/time/duration";
import { listInstalledPacks } from "../../storage/content/packs";
import { loadSession } from "../../storage/deviceState";
import {
  createTestContext,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  settleScreen,
  signInByEmail,
  waitForSync,
} from "../support/app";
import { createErrorResponse } from "../support/FakeServer";
import { createProgress, NOW } from "../support/fixtures";
import { N5_WORDS, seedLearner } from "../support/seedLearner";
import { answerQuestions } from "../support/study";
import type { TestDevice } from "../support/TestDevice";
import { launchMember } from "../support/vip";

const WELCOME_ACTION = "Continue with email";

async function launchWithUnsyncedAnswers() {
  const context = await launchLearner({
    progress: N5_WORDS.slice(0, 2).map((word) => createProgress(word.id)),
  });
  await act(async () => context.device.setConnected(false));
  await pressButton("Start today");
  await answerQuestions(2);
  await pressButton("Done");
  await navigateTo("/settings");
  return context;
}

function getConfirmationMessage({ services }: TestDevice) {
  return jest.mocked(services.dialogs.requestConfirmation).mock.lastCall?.[0].message;
}

function listLearnerKeys(device: TestDevice) {
  return [...device.storedValues.keys()].filter((key) => key.startsWith("learner:"));
}

test("Settings counts unsynced answers and dates the last sync until the next one", async () => {
  const { device } = await launchWithUnsyncedAnswers();
  jest.setSystemTime(NOW + 3 * DAY_MS);
  await navigateTo("/");
  await navigateTo("/settings");
  await pressButton("Sync now");
  expect(screen.getByText("2 answers waiting to sync")).toBeOnTheScreen();
  expect(screen.getByText("Last synced 3 days ago")).toBeOnTheScreen();
  expect(screen.getByText(/Can’t reach Mebae/)).toBeOnTheScreen();

  await act(async () => device.setConnected(true));
  expect(await screen.findByText("Last synced just now")).toBeOnTheScreen();
  expect(screen.getByText("All answers synced")).toBeOnTheScreen();
});

test("a 401 returns to Welcome, and the answers wait for their own account", async () => {
  const { server, account, device } = await launchWithUnsyncedAnswers();
  server.revokeSessions(account);
  await act(async () => device.setConnected(true));
  await settleScreen();

  const otherAccount = server.getAccount("other@example.com");
  seedLearner(otherAccount, {});
  await signInByEmail("other@example.com");
  await navigateTo("/settings");
  expect(screen.getByText("other@example.com")).toBeOnTheScreen();
  expect(screen.getByText("All answers synced")).toBeOnTheScreen();
  await pressButton("Sign out");

  await signInByEmail();
  expect([account.events.size, otherAccount.events.size]).toEqual([2, 0]);
});

test("sign-out ends the session on the server and on the phone", async () => {
  const { server, services } = await launchLearner();
  await navigateTo("/settings");

  await pressButton("Sign out");

  expect(screen.getByText(WELCOME_ACTION)).toBeOnTheScreen();
  expect(server.sessions.size).toBe(0);
  expect(await loadSession(services.secureStorage)).toBeNull();
});

test.each(["Sign out", "Delete account"])("%s cancels the reminder", async (label) => {
  const { services } = await launchLearner();
  await navigateTo("/settings");
  jest.mocked(services.reminders.cancelReminder).mockClear();

  await pressButton(label);

  expect(services.reminders.cancelReminder).toHaveBeenCalled();
});

test("an offline sign-out warns about unsynced answers", async () => {
  const { device } = await launchWithUnsyncedAnswers();

  await pressButton("Sign out");

  expect(getConfirmationMessage(device)).toMatch("2 answers haven’t synced yet");
});

test("a sign-in uploads the answers that an offline sign-out left unsynced", async () => {
  const { account, device } = await launchWithUnsyncedAnswers();
  await pressButton("Sign out");

  device.setConnected(true);
  await signInByEmail();

  expect(account.events.size).toBe(2);
});

test.each(["Sign out", "Delete account"])("cancelling %s changes nothing", async (label) => {
  const { server, services } = await launchLearner();
  jest.mocked(services.dialogs.requestConfirmation).mockResolvedValue(false);
  await navigateTo("/settings");
  await pressButton(label);
  expect(screen.getByText("learner@example.com")).toBeOnTheScreen();
  expect(server.sessions.size).toBe(1);
});

test("the export syncs first, then opens the share sheet with the server's data", async () => {
  const { server, services, account } = await launchLearner();
  server.routes["GET /account/export"] = () => ({ user: account.user });
  await navigateTo("/settings");
  server.requests = [];
  await pressButton("Export my data");
  expect(server.requests).toEqual(["GET /sync", "GET /account/export"]);
  expect(services.sharing.shareJson).toHaveBeenCalledWith(
    "mebae-data.json",
    JSON.stringify({ user: account.user })
  );
});

test("deletion warns a subscriber about billing", async () => {
  const { device } = await launchMember();
  await navigateTo("/settings");

  await pressButton("Delete account");

  expect(getConfirmationMessage(device)).toMatch("Billing continues");
});

test("deletion erases the account on the server and on the phone", async () => {
  const { server, device } = await launchLearner();
  device.recordings.set("/audio/1.mp3", { uri: "file:///audio/1.mp3", sizeBytes: 1 });
  await navigateTo("/settings");

  await pressButton("Delete account");
  await waitForSync();

  expect(screen.getByText(WELCOME_ACTION)).toBeOnTheScreen();
  expect(server.accounts.size).toBe(0);
  expect(listLearnerKeys(device)).toEqual([]);
  expect(device.recordings.size).toBe(0);
  expect(await listInstalledPacks(await device.database)).toEqual([]);
});

test("a deletion that fails offline is shown, and a later 401 keeps the local data", async () => {
  const { server, account, device } = await launchLearner();
  await navigateTo("/settings");
  await act(async () => device.setConnected(false));
  await pressButton("Delete account");
  expect(screen.getByText(/Can’t reach Mebae/)).toBeOnTheScreen();

  await act(async () => device.setConnected(true));
  await settleScreen();
  server.revokeSessions(account);
  await pressButton("Sync now");
  expect(screen.getByText(WELCOME_ACTION)).toBeOnTheScreen();
  expect(listLearnerKeys(device)).not.toEqual([]);
});

test("a deletion whose response is lost erases the phone at the next sync", async () => {
  const { server, device } = await launchLearner();
  const deleteAccount = server.routes["DELETE /account"]!;
  server.routes["DELETE /account"] = (context) => {
    deleteAccount(context);
    throw new TypeError("Network request failed");
  };
  await navigateTo("/settings");
  await pressButton("Delete account");
  await waitForSync();
  expect(await screen.findByText(WELCOME_ACTION)).toBeOnTheScreen();
  expect(listLearnerKeys(device)).toEqual([]);
});

describe("provider sign-in", () => {
  async function launchWithGoogle() {
    const { server, device, services } = await createTestContext();
    services.identityProviders = [
      {
        id: "google",
        requestCredential: async () => ({ provider: "google", identityToken: "token" }),
      },
    ];
    await launchApp(device);
    return server;
  }

  test("opens an account that has no email address", async () => {
    const server = await launchWithGoogle();
    seedLearner(server.getAccount(), {});
    const { token, user } = server.createSession();
    server.routes["POST /auth/google"] = () => ({ token, user: { ...user, email: null } });
    await pressButton(/Google/);
    await navigateTo("/settings");
    expect(screen.getByText("With Apple or Google, no email address")).toBeOnTheScreen();
  });

  test("stays on Welcome with an error when the server requires an email code", async () => {
    const server = await launchWithGoogle();
    server.routes["POST /auth/google"] = () => createErrorResponse(409, "email_code_required");
    await pressButton(/Google/);
    expect(screen.getByRole("alert")).toHaveTextContent(/email/);
  });
});
