export const MAX_CHAT_CONTEXT_MESSAGES = 20;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 4000;

export const STARTER_QUESTIONS = [
  { icon: 'ruler-square', text: 'How much backing for a 60 × 80 quilt?' },
  { icon: 'content-cut', text: 'What size squares make 4 in half-square triangles?' },
  { icon: 'layers-outline', text: 'Which batting is best for a baby quilt?' },
  { icon: 'contrast-circle', text: 'How do I use Value Check?' },
];

/** Keyed by the `failureCode` of a chat message. */
export const CHAT_FAILURE_MESSAGES = {
  offline: 'You’re offline, try later.',
  timeout: 'Perle took too long to answer.',
  unavailable: 'Perle can’t be reached right now.',
  rateLimited: 'That was a lot of questions at once. Try again in a minute.',
  rejected: 'Perle can’t take this message as it is. Try rewording it.',
  interrupted: 'This was interrupted before Perle could answer.',
};
