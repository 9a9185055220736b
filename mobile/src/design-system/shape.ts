/** Each is also a Tailwind radius: `rounded-card`. */
export const RADII = { button: 2, bubble: 12, field: 16, card: 24, hero: 28, sheet: 32 } as const;

/** On a wide window the app keeps a phone's width. */
export const PHONE_WIDTH = 480;

/** What a tab's content leaves free for the floating bar, above the safe area. */
export const TAB_BAR_ROOM = 72;

export const CARD_SHADOW = '0px 2px 10px rgba(1, 22, 35, 0.06)';

/** The screen's width over the text's scale, at or under which a line holds only a few words. */
export const TIGHT_WIDTH = 240;
