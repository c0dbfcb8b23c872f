import { MAX_CHAT_CONTEXT_MESSAGES } from './chat.js';
import { SUPPORT_RETENTION_DAYS } from './support.js';

export const TERMS_SECTIONS = [
  {
    title: 'Your subscription',
    text: 'Piecewise needs a monthly or yearly subscription, billed by your app store at the price shown when you subscribe. It renews automatically unless you cancel at least 24 hours before the period ends.',
  },
  {
    title: 'The free trial',
    text: 'New subscribers get 3 days free, once for each store account. The plan you chose is billed when the trial ends, unless you cancel at least 24 hours before.',
  },
  {
    title: 'Canceling and refunds',
    text: 'Cancel in your app store’s subscription settings. Deleting the app does not cancel. The store handles refunds under its own rules.',
  },
  {
    title: 'Your work is yours',
    text: 'Your projects, photos and stash belong to you. They stay on your phone if your subscription ends.',
  },
  {
    title: 'Measure before you cut',
    text: 'Answers follow from the sizes you enter, and Perle’s are suggestions. Fabric varies in width and shrinks, so check yours before you buy or cut.',
  },
];

export const PRIVACY_SECTIONS = [
  {
    title: 'What stays on your phone',
    text: 'Your projects, photos, stash and lists are stored on this phone, and are never sent to us. They leave it only when you share or export them, or in your phone’s own backup. Piecewise has no account, advertising or tracking.',
  },
  {
    title: 'When you ask Perle',
    text: `The last ${MAX_CHAT_CONTEXT_MESSAGES} messages of your chat and your measurement settings go to our server, which answers and keeps no copy.`,
  },
  {
    title: 'Outside help for Perle',
    text: 'We may pass those messages and settings to an outside AI service to write the answer. It handles them under its own terms, and we tell it nothing about who you are. Leave personal details out of the chat.',
  },
  {
    title: 'When you write to support',
    text: `We receive your name, email address, topic and message. If you include diagnostics, we also get the app’s version and build, and your phone’s system and model. Our server emails this to our team and deletes its copy ${SUPPORT_RETENTION_DAYS} days later. The email stays in the team’s mailbox, and we delete it if you ask.`,
  },
  {
    title: 'Your internet address',
    text: 'Our server uses your internet (IP) address to limit how often it is called, and does not save or log it. A daily count of AI answers is kept under a scrambled form of it, and deleted the next day.',
  },
  {
    title: 'Payments',
    text: 'Your app store takes the payment. Piecewise learns only your plan and when it ends, never your card details.',
  },
  {
    title: 'Deleting your data',
    text: 'Delete all data, in Settings, removes your work, chat and support requests from this phone. It does not cancel your subscription.',
  },
];
