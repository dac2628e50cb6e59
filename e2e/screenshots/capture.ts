import { join } from "node:path";

import { expect, test, type Page } from "@playwright/test";
import axe from "axe-core";
import type { TFunction } from "i18next";

import type { Locale } from "../../domain/locale";
import { createI18n } from "../../locales";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const ANIMATION_DURATION_MS = 700;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

type Variant = {
  name: string;
  locale: Locale;
  colorScheme?: "dark";
  viewport?: typeof PHONE;
  hasLargeText?: boolean;
};

const VARIANTS: Variant[] = [
  { name: "en", locale: "en" },
  { name: "en-dark", locale: "en", colorScheme: "dark" },
  { name: "en-large-text", locale: "en", hasLargeText: true },
  { name: "zh-Hant", locale: "zh-Hant" },
  { name: "zh-Hans-dark", locale: "zh-Hans", colorScheme: "dark" },
  { name: "ko", locale: "ko" },
  { name: "id", locale: "id" },
  { name: "th-dark-320", locale: "th", colorScheme: "dark", viewport: SMALL_PHONE },
  { name: "vi-320", locale: "vi", viewport: SMALL_PHONE },
];

type Scene = {
  page: Page;
  locale: Locale;
  t: TFunction;
  captureScreen: (name: string) => Promise<void>;
  getImagePath: (name: string) => string;
};

/** A browser has no system font scale, so this applies a scale of 2 within each text's own limit. */
function enlargeText() {
  for (const element of document.querySelectorAll<HTMLElement>("[dir=auto]:not([role=tab] *)")) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"))!;
    let scale = 2;
    // The limits are props of the components between the element and its parent element.
    let fiber = Reflect.get(element, fiberKey).return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale));
    }
    element.style.zoom = String(scale);
  }
}

async function listSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })"
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`)
    );
}

/**
 * Runs `visitScreens` once per variant, or for those named in VARIANTS=a,b. Each capture writes
 * screenshots/<variant>/<name>.png and fails on a crash or a serious axe violation.
 */
export function defineScreenshots(title: string, visitScreens: (scene: Scene) => Promise<void>) {
  const selectedNames = process.env.VARIANTS?.split(",");
  for (const {
    name: variantName,
    locale,
    colorScheme,
    viewport = PHONE,
    hasLargeText,
  } of VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true)) {
    test.describe(variantName, () => {
      test.use({ locale, colorScheme: colorScheme ?? "light", viewport });
      test(title, async ({ page }) => {
        test.slow();
        const { t } = createI18n(locale);
        const getImagePath = (name: string) => join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
        async function captureScreen(name: string) {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          if (hasLargeText) {
            await page.evaluate(enlargeText);
            await page.waitForTimeout(ANIMATION_DURATION_MS);
          }
          await page.screenshot({
            path: getImagePath(name),
            style: "[data-testid=test-logins], .__expo_fast_refresh { display: none }",
          });
          expect.soft(await listSeriousViolations(page), name).toEqual([]);
          const hasCrashed = await page.getByText(t("common.errors.crash")).isVisible();
          expect.soft(hasCrashed, `${name} shows the crash screen`).toBe(name.endsWith("-crash"));
        }
        await visitScreens({ page, locale, t, captureScreen, getImagePath });
      });
    });
  }
}
