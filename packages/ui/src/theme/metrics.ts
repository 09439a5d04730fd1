export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const CONTROL_RADIUS = 12;
export const CARD_RADIUS = 16;
export const SCREEN_PADDING = 16;
export const CONTENT_MAX_WIDTH = 600;

/** Caps the system's text scale inside controls that have a fixed size. */
export const FIXED_CONTROL_MAX_FONT_SCALE = 1.3;

/** Centres the content of a scroll view or list in a padded column. */
export const COLUMN_STYLE = {
  width: "100%",
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: "center",
  paddingHorizontal: SCREEN_PADDING,
} as const;

export const SCROLL_CONTENT_STYLE = {
  ...COLUMN_STYLE,
  flexGrow: 1,
  gap: 16,
  paddingTop: 8,
  paddingBottom: 24,
} as const;
