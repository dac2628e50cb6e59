import { resolveLocale } from "../locale";

test.each([
  [["zh-TW"], "zh-Hant"],
  [["zh-HK"], "zh-Hant"],
  [["zh-Hant-US"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["zh"], "zh-Hans"],
  [["th-TH-u-ca-buddhist"], "th"],
  [["in_ID"], "id"],
  [["ja-JP", "vi-VN"], "vi"],
  [["de-DE"], "en"],
  [[], "en"],
])("the device languages %j select %s", (languageTags, expected) => {
  expect(resolveLocale(languageTags)).toBe(expected);
});
