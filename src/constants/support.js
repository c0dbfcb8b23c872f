export const MAX_EMAIL_LENGTH = 254;
export const MAX_SUPPORT_MESSAGE_LENGTH = 5000;
export const MAX_DIAGNOSTIC_LENGTH = 200;

/** The server deletes a support request this many days after mailing it. */
export const SUPPORT_RETENTION_DAYS = 90;

export const SUPPORT_TOPICS = {
  billing: { label: 'Billing', hint: 'Tell us your plan and what happened. Leave out card numbers.' },
  calculators: { label: 'Calculators', hint: 'Which calculator, which sizes, and what did you expect?' },
  bug: { label: 'Bug', hint: 'What were you doing, and what went wrong?' },
  other: { label: 'Other', hint: 'Questions and ideas are all welcome.' },
};

/** Every diagnostic that a support request can carry. */
export const DIAGNOSTIC_LABELS = {
  appVersion: 'App version',
  buildNumber: 'Build',
  operatingSystem: 'System',
  deviceModel: 'Model',
};
