export const NO_SESSIONS_YET = 'No sessions yet — tap I have an urge when you need it';
export const NO_POSTS_YET = 'Be the first to share';
