import { isKanaItem, type StudyItem } from "../studyItem";
import type { BeginnerContent, IsStarted } from "./kana";

/** The texts of an item that a note's pattern can apply to. */
type NoteSubject = { chartKana?: string; word?: string; example?: string; sentence?: string };

const NOTE_RULES = [
  { noteId: "hiragana", fields: ["chartKana"], pattern: /^あ$/ },
  { noteId: "katakana", fields: ["chartKana"], pattern: /^ア$/ },
  { noteId: "tsu", fields: ["chartKana"], pattern: /^つ$/ },
  { noteId: "fu", fields: ["chartKana"], pattern: /^ふ$/ },
  { noteId: "flap", fields: ["chartKana"], pattern: /^[らりるれろ]$/ },
  { noteId: "particleWa", fields: ["chartKana", "sentence"], pattern: /は($|[ 、])/ },
  { noteId: "greetingWa", fields: ["word"], pattern: /^こんにちは$/ },
  { noteId: "particleE", fields: ["chartKana", "sentence"], pattern: /へ($|[ 、])/ },
  { noteId: "particleO", fields: ["chartKana", "sentence"], pattern: /[をヲ]/ },
  { noteId: "moraicN", fields: ["chartKana", "word"], pattern: /ん/ },
  { noteId: "dakuten", fields: ["chartKana"], pattern: /\u3099$/ },
  { noteId: "handakuten", fields: ["chartKana"], pattern: /\u309a$/ },
  { noteId: "homophones", fields: ["chartKana"], pattern: /[ちつチツ]\u3099/ },
  { noteId: "yoon", fields: ["chartKana", "word"], pattern: /[ゃゅょャュョ]/ },
  { noteId: "smallTsu", fields: ["word"], pattern: /[っッ]/ },
  { noteId: "longVowel", fields: ["word"], pattern: /お[おう]|[きし]\u3099?い|[こよとゅょ]う/ },
  { noteId: "longVowelMark", fields: ["word", "example"], pattern: /ー/ },
  { noteId: "smallVowel", fields: ["word"], pattern: /[ァィェォ]/ },
] as const;

type NoteRule = (typeof NOTE_RULES)[number];
export type NoteId = NoteRule["noteId"];

function getSubject(item: StudyItem): NoteSubject {
  if (!isKanaItem(item)) {
    return item.level === "KANA" ? { word: item.kana, sentence: item.exampleJa } : {};
  }
  return item.kind === "combo"
    ? { word: item.char }
    : { chartKana: item.char, example: item.example?.kana };
}

/** Patterns match decomposed text, in which U+3099 is the dakuten and U+309A the handakuten. */
function matchesRule(item: StudyItem, { fields, pattern }: NoteRule): boolean {
  const subject = getSubject(item);
  return fields.some((field) => pattern.test(subject[field]?.normalize("NFD") ?? ""));
}

/** Returns the notes for the card of `item`, except those shown on an earlier card of its kind. */
export function listNoteIds(
  item: StudyItem,
  content: BeginnerContent,
  isStarted: IsStarted
): NoteId[] {
  const peers: StudyItem[] = isKanaItem(item)
    ? content.kanaItems.filter(({ script, kind }) => script === item.script && kind === item.kind)
    : content.words;
  const itemIndex = peers.findIndex(({ id }) => id === item.id);
  const earlierPeers = peers.filter(({ id }, index) => index < itemIndex && isStarted(id));
  return NOTE_RULES.filter(
    (rule) => matchesRule(item, rule) && !earlierPeers.some((peer) => matchesRule(peer, rule))
  ).map((rule) => rule.noteId);
}
