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
    text: 'Answers follow from the sizes you enter. Fabric varies in width and shrinks, so check yours before you buy or cut.',
  },
];

export const PRIVACY_SECTIONS = [
  {
    title: 'What stays on your phone',
    text: 'Your projects, calculations and lists are stored on this phone. Piecewise has no account, advertising or tracking.',
  },
  {
    title: 'Payments',
    text: 'Your app store takes the payment. Piecewise learns only your plan and when it ends, never your card details.',
  },
  {
    title: 'Deleting your data',
    text: 'Delete all data, in Settings, removes your work from this phone. It does not cancel your subscription.',
  },
];
