export type Mood = "neutral" | "happy" | "sad";
export type CompanionProps = { mood: Mood; isLocked: boolean };
