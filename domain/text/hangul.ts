const FIRST_VOWEL_CODE = 0x1161;
const FIRST_FINAL_CODE = 0x11a8;

// The keys that type each vowel and each final consonant, in code point order.
const VOWEL_KEYS =
  "ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ".split(" ");
const FINAL_KEYS =
  "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ".split(
    " "
  );

function getJamoKeys(jamo: string): string {
  const code = jamo.charCodeAt(0);
  const keys = VOWEL_KEYS[code - FIRST_VOWEL_CODE] ?? FINAL_KEYS[code - FIRST_FINAL_CODE] ?? jamo;
  return keys.normalize("NFKD");
}

/**
 * Replaces each Hangul syllable with its keystrokes. A Korean IME shows 삭 and 사고 while 사과 is
 * typed, and in this form both are prefixes of it.
 */
export function decomposeHangul(text: string): string {
  return text.replace(/[가-힣]+/g, (syllables) =>
    syllables.normalize("NFD").replace(/./g, getJamoKeys)
  );
}
