/** It shows on a locked screen, so it says nothing of food, urges or recovery. */
export const REMINDER_TEXT = {
  title: 'Companion',
  body: 'A moment for you, if you would like one.',
};
