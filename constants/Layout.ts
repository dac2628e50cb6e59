export const Spacing = { tiny: 4, small: 8, medium: 12, large: 16, screen: 20, section: 24 };

export const Radius = {
  field: 12,
  card: 16,
  option: 20,
  wordCard: 24,
  sheet: 28,
  answerCard: 40,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;

/** The space that a floating tab bar covers above the bottom safe area. */
export const TAB_BAR_HEIGHT = 84;

/** The minimum height of a button or a text field. */
export const CONTROL_HEIGHT = 52;

export const RESULT_RING_SIZE = 132;
