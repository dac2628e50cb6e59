import {
  getSpelling,
  listForms,
  listSpellings,
  removeMeaningNotes,
  type PartOfSpeech,
  type Word,
} from "../content";
import { iterateRandomly, type Random } from "../random";
import { foldKatakana } from "../text/japaneseText";

const CONJUGATING_VERBS: PartOfSpeech[] = ["godan_verb", "ichidan_verb", "irregular_verb"];

/** The values by which two words are compared. */
type WordProfile = { forms: string[]; meanings: string[]; synonyms: string[] };

type DistractorRequest = {
  target: Word;
  pool: readonly Word[];
  count: number;
  /** Consecutive values prefer disjoint halves of the pool, so a failed word gets other options. */
  attemptIndex?: number;
  random: Random;
};

/** Drops qualifiers, so that "to open (a door)" and "open" count as one meaning. */
function normalizeMeaning(meaning: string): string {
  return removeMeaningNotes(meaning)
    .toLowerCase()
    .replace(/^to |的$/g, "");
}

function createProfile(word: Word): WordProfile {
  return {
    forms: listForms(word).map(foldKatakana),
    meanings: [...word.meanings, ...word.englishMeanings].map(normalizeMeaning),
    synonyms: word.synonyms.map(foldKatakana),
  };
}

function hasForm(
  { kanji, kana, alternateSpellings, alternateReadings }: Word,
  form: string
): boolean {
  return (
    form === kanji ||
    form === kana ||
    alternateSpellings.includes(form) ||
    alternateReadings.includes(form)
  );
}

function hasCommonValue<Value>(first: readonly Value[], second: readonly Value[]): boolean {
  return first.some((value) => second.includes(value));
}

function areConfusable(first: WordProfile, second: WordProfile): boolean {
  return (
    hasCommonValue(first.forms, second.forms) ||
    hasCommonValue(first.meanings, second.meanings) ||
    hasCommonValue(first.synonyms, second.forms) ||
    hasCommonValue(first.forms, second.synonyms) ||
    hasCommonValue(first.synonyms, second.synonyms)
  );
}

/** Returns the words that sound like `target`, but share no spelling, meaning or synonym with it. */
export function listDistinctHomophones(target: Word, pool: readonly Word[]): Word[] {
  const createWrittenProfile = (word: Word): WordProfile => ({
    ...createProfile(word),
    forms: listSpellings(word),
  });
  const targetProfile = createWrittenProfile(target);
  const homophones = pool.filter(
    (word) => word.kana === target.kana && !areConfusable(targetProfile, createWrittenProfile(word))
  );
  return [...new Map(homophones.map((word) => [getSpelling(word), word])).values()];
}

/** From the best match to the last resort, for a part of speech with too few words. */
function listCandidateFilters(
  { partsOfSpeech }: Word,
  attemptIndex: number
): ((word: Word) => boolean)[] {
  const hasSamePartOfSpeech = (word: Word): boolean => word.partsOfSpeech[0] === partsOfSpeech[0];
  const isVerb = hasCommonValue(partsOfSpeech, CONJUGATING_VERBS);
  const hasAttemptParity = ({ id }: Word): boolean =>
    id.charCodeAt(id.length - 1) % 2 === attemptIndex % 2;
  return [
    (word) => hasSamePartOfSpeech(word) && hasAttemptParity(word),
    hasSamePartOfSpeech,
    (word) => hasCommonValue(word.partsOfSpeech, partsOfSpeech),
    (word) => hasCommonValue(word.partsOfSpeech, CONJUGATING_VERBS) === isVerb,
    () => true,
  ];
}

/**
 * Picks up to `count` words that share no meaning, reading, spelling or synonym with the target or
 * with each other. The same holds for the target's homophones and homographs, because a prompt that
 * gives only the sound or only the spelling fits those words too.
 */
export function selectDistractors({
  target,
  pool,
  count,
  attemptIndex = 0,
  random,
}: DistractorRequest): Word[] {
  const homonyms = pool.filter(
    (word) => hasForm(word, target.kana) || hasForm(word, getSpelling(target))
  );
  const excludedProfiles = [target, ...homonyms].map(createProfile);
  const distractors: Word[] = [];
  for (const isCandidate of listCandidateFilters(target, attemptIndex)) {
    for (const candidate of iterateRandomly(pool.filter(isCandidate), random)) {
      const profile = createProfile(candidate);
      if (!excludedProfiles.some((excluded) => areConfusable(excluded, profile))) {
        excludedProfiles.push(profile);
        distractors.push(candidate);
      }
      if (distractors.length === count) {
        return distractors;
      }
    }
  }
  return distractors;
}
