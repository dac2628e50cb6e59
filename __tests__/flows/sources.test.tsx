import { act, screen } from "@testing-library/react-native";

import { launchLearner, navigateTo, pressButton } from "../support/app";

test("Sources has its fixed credits offline, and adds the recordings on reconnect", async () => {
  const { server, device } = await launchLearner();
  const recordings = [
    { credit: "Example Studio", license: "CC BY 4.0", url: null, recordingCount: 1200 },
  ];
  server.routes["GET /sources"] = () => ({ recordings });
  await act(async () => device.setConnected(false));
  await navigateTo("/settings");
  await pressButton("Sources");
  for (const text of [/model-written/, /model-labelled/, "KanjiVG", "Klee One", /back online/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await act(async () => device.setConnected(true));
  expect(await screen.findByText("Example Studio")).toBeOnTheScreen();
  expect(screen.getByText("1,200 recordings · CC BY 4.0")).toBeOnTheScreen();
});
