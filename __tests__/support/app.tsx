import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, type Href } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";

import { ServicesProvider } from "../../contexts/ServicesContext";
import { saveSession } from "../../storage/deviceState";
import { FakeServer, SIGN_IN_CODE } from "./FakeServer";
import { NOW } from "./fixtures";
import { seedLearner, type LearnerSeed } from "./seedLearner";
import { TestDevice } from "./TestDevice";

/** Longer than the guard against double taps. */
const TAP_INTERVAL_MS = 300;
const SYNC_DELAY_MS = 15_000;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending renders, queries and their effects finish. */
export async function settleScreen() {
  for (let step = 0; step < 6; step += 1) {
    await advanceTime(1);
  }
}

export async function waitForSync() {
  await advanceTime(SYNC_DELAY_MS);
}

/** Creates a server and a signed-out phone, and stops the clock at NOW. */
export async function createTestContext() {
  jest.useRealTimers();
  const server = new FakeServer();
  const device = new TestDevice(server);
  await device.database;
  jest.useFakeTimers({ now: NOW });
  return { server, device, services: device.services };
}

/** Like `createTestContext`, with the phone signed in to a seeded account. */
export async function createLearnerContext(seed: LearnerSeed = {}) {
  const context = await createTestContext();
  const account = context.server.getAccount();
  seedLearner(account, seed);
  await saveSession(context.services.secureStorage, context.server.createSession());
  return { ...context, account };
}

/** Renders the real routes at `initialUrl`. Call `killApp` before launching again. */
export async function launchApp(device: TestDevice, initialUrl = "/") {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider value={device.services}>{children}</ServicesProvider>
    ),
  });
  await settleScreen();
  await settleScreen();
}

/** Ends the app as the system does: nothing that unmounting would write reaches storage. */
export async function killApp(device: TestDevice) {
  const valuesAtKill = [...device.storedValues];
  screen.unmount();
  await settleScreen();
  device.storedValues.clear();
  valuesAtKill.forEach(([key, value]) => device.storedValues.set(key, value));
}

/** Reports a return to the foreground to every AppState listener that is still subscribed. */
export async function resumeApp() {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const subscribedCalls = calls.filter(
    ([type], index) => type === "change" && results[index]!.value.remove.mock.calls.length === 0
  );
  await act(async () => subscribedCalls.forEach(([, listener]) => listener("active")));
  await settleScreen();
}

export async function launchLearner(seed: LearnerSeed = {}) {
  const context = await createLearnerContext(seed);
  await launchApp(context.device);
  return context;
}

/** Native tab labels cannot be queried, so tests open tabs by path. */
export async function navigateTo(href: Href) {
  await act(async () => router.navigate(href));
  await settleScreen();
}

export async function pressElement(
  findElement: () => Promise<Parameters<typeof fireEvent.press>[0]>
) {
  await findElement();
  await advanceTime(TAP_INTERVAL_MS);
  fireEvent.press(await findElement());
  await settleScreen();
}

export async function pressButton(name: string | RegExp, role: "button" | "radio" = "button") {
  await pressElement(() => screen.findByRole(role, { name }));
}

/** A LegendList renders its rows only after a layout event. */
export async function layOutLists() {
  for (const list of screen.UNSAFE_root.findAll(
    (node) => String(node.type) === "RCTScrollView" && node.props.onLayout
  )) {
    fireEvent(list, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } });
  }
  await advanceTime(TAP_INTERVAL_MS);
  await settleScreen();
}

/** Confirms `date` in the open date or time picker. */
export async function confirmPicker(date: Date) {
  const [picker] = screen.UNSAFE_root.findAll(
    (node) => node.props.isVisible && node.props.onConfirm
  );
  await act(async () => picker!.props.onConfirm(date));
  await settleScreen();
}

export async function signInByEmail(email = "learner@example.com") {
  await pressButton("Continue with email");
  fireEvent.changeText(screen.getByLabelText("Email address"), email);
  await pressButton("Send code");
  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), SIGN_IN_CODE);
  await pressButton("Sign in");
  await settleScreen();
}
