import { playPronunciation } from "../pronunciation";

const JAPANESE_VOICE = { identifier: "japanese", language: "ja-JP" };
const OTHER_VOICES = [
  { identifier: "english", language: "en-US" },
  { identifier: "javanese", language: "jav-ID" },
];
const RECORDED = { kana: "からい", audioUrl: "/audio/a.mp3" };
const UNRECORDED = { kana: "からい", audioUrl: null };
const { signal } = new AbortController();

function createContext({
  voices = [...OTHER_VOICES, JAPANESE_VOICE],
  storedRecording = null,
  isOnline = true,
} = {}) {
  return {
    audioFiles: { findRecording: async () => storedRecording },
    audioPlayer: { playRecording: jest.fn(async () => {}) },
    speechSynthesizer: { listVoices: async () => voices, speakText: jest.fn(async () => {}) },
    getRemoteSource: (audioUrl) => (isOnline ? { uri: `http://localhost${audioUrl}` } : null),
  };
}

test("a word without a recording is spoken from its kana with a Japanese voice", async () => {
  const context = createContext();
  await playPronunciation({ ...UNRECORDED, kanji: "辛い" }, context, signal);
  expect(context.speechSynthesizer.speakText).toHaveBeenCalledWith(
    "からい",
    JAPANESE_VOICE,
    signal
  );
});

test.each([
  [["com.apple.eloquence.ja-JP.Eddy", "com.apple.voice.compact.ja-JP.Kyoko"], 1],
  [["ja-jp-x-jab-network", "ja-jp-x-jab-local"], 1],
  [["ja-jp-x-jab-network"], 0],
])("among the voices %j, speech uses index %i", async (identifiers, expectedIndex) => {
  const voices = identifiers.map((identifier) => ({ identifier, language: "ja-JP" }));
  const context = createContext({ voices });
  await playPronunciation(UNRECORDED, context, signal);
  expect(context.speechSynthesizer.speakText).toHaveBeenCalledWith(
    "からい",
    voices[expectedIndex],
    signal
  );
});

test("playback fails when there is neither a recording nor a Japanese voice", async () => {
  expect(await playPronunciation(UNRECORDED, createContext({ voices: OTHER_VOICES }), signal)).toBe(
    false
  );
});

test("a downloaded recording is preferred to the server's", async () => {
  const context = createContext({ storedRecording: { uri: "file:///a.mp3" } });
  await playPronunciation(RECORDED, context, signal);
  expect(context.audioPlayer.playRecording).toHaveBeenCalledWith({ uri: "file:///a.mp3" }, signal);
});

test("offline, a recording that is not downloaded gives way to speech", async () => {
  const context = createContext({ isOnline: false });
  await playPronunciation(RECORDED, context, signal);
  expect(context.speechSynthesizer.speakText).toHaveBeenCalledTimes(1);
});
