export const COACH_GREETING =
  "Hello. I'm an automated coach, so I can get things wrong, and nobody is watching this chat. " +
  "Nothing you say here will be judged. What's going on right now?";

export const QUICK_PROMPTS = [
  'I want to binge',
  'I skipped a meal',
  'I want to purge',
  "I'm scared to eat",
  'I just binged',
  'I feel bad about my body',
  'Why do urges happen?',
  'Something went well',
] as const;
