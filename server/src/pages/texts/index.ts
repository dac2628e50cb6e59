import type { Locale } from "../../schemas.ts";
import { en } from "./en.ts";
import { id } from "./id.ts";
import { ko } from "./ko.ts";
import type { PageText } from "./pageText.ts";
import { th } from "./th.ts";
import { vi } from "./vi.ts";
import { zhHans } from "./zhHans.ts";
import { zhHant } from "./zhHant.ts";

export const PAGE_TEXTS: Record<Locale, PageText> = {
  en,
  "zh-Hant": zhHant,
  "zh-Hans": zhHans,
  ko,
  th,
  vi,
  id,
};
