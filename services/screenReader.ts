import { AccessibilityInfo, type HostInstance } from "react-native";

/** Both calls do nothing while VoiceOver or TalkBack is off. */
export type ScreenReader = {
  announceMessage: (message: string) => void;
  focusElement: (element: HostInstance) => void;
};

export const screenReader: ScreenReader = {
  // Without `queue`, VoiceOver interrupts its current speech for the message.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
};
