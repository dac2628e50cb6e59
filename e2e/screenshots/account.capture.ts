import { API_URL } from "../playwright.config";
import { getButton, openTab, signInAs } from "../support/app";
import { chooseOption } from "../support/study";
import { defineScreenshots } from "./capture";

defineScreenshots("account", async ({ page, locale, t, captureScreen }) => {
  const startButton = getButton(page, t("forest.today.start"));
  const sourcesButton = getButton(page, t("account.sources.title"));
  const scrollToHeading = (name: string) =>
    page
      .getByRole("heading", { name, exact: true })
      .evaluate((heading) => heading.scrollIntoView());

  await signInAs(page, "N4, day 45");
  await startButton.waitFor();
  await openTab(page, t("common.tabs.settings"));
  await captureScreen("account-1-settings");
  await scrollToHeading(t("account.sync.title"));
  await captureScreen("account-2-settings-end");

  await page.context().setOffline(true);
  await openTab(page, t("common.tabs.forest"));
  await startButton.click();
  await chooseOption(page, { locale });
  await captureScreen("account-3-offline-banner");
  await getButton(page, t("common.close")).click();
  await openTab(page, t("common.tabs.settings"));
  await getButton(page, t("account.sync.syncNow")).click();
  await scrollToHeading(t("account.sync.title"));
  await captureScreen("account-4-settings-offline");
  await sourcesButton.click();
  await captureScreen("account-5-sources-offline");

  await page.context().setOffline(false);
  await page.waitForResponse(`${API_URL}/sources`);
  await captureScreen("account-6-sources");
  await scrollToHeading(t("account.sources.data"));
  await captureScreen("account-7-sources-end");

  // A response that breaks the API contract causes a render error.
  await page.route(`${API_URL}/sources`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { recordings: null } })
  );
  await getButton(page, t("common.back")).click();
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });
  await sourcesButton.click();
  await getButton(page, t("common.backToForest")).waitFor();
  await captureScreen("account-8-crash");
  await getButton(page, t("common.backToForest")).click();
  await page.getByTestId("forest-row").first().waitFor();
});
