import { LINKS } from '../links.js';

export const SUBSCRIPTION_ANSWERS = [
  {
    id: 'restore-purchases',
    questions: [
      'I have a new phone and the app asks me to pay again',
      'I already paid but I am locked out',
      'How do I restore my subscription?',
      'I reinstalled the app and my subscription is gone',
      'It asks me to subscribe but I already did',
      'How do I restore my purchase?',
      'I changed phones and lost my subscription',
      'How do I move my subscription to a new phone?',
      'I downloaded the app again and it wants me to pay',
      'I got a new Android phone and it is locked',
      'I upgraded my phone and it wants payment',
      'The app says to subscribe but I have paid',
    ],
    keywords:
      'restore purchase reinstall paywall subscribe subscriber unlock recognize switched missing showing lost gone active expired ipad again access back money redownload replaced tablet carry transfer paying',
    text: 'You shouldn’t have to pay twice. Sign in to the same App Store or Google Play account that you subscribed with, then tap Restore purchases, on the paywall or in Settings. If it still won’t unlock, write to support.',
    link: LINKS.settings,
  },
  {
    id: 'cancel-subscription',
    questions: [
      'How do I cancel my subscription?',
      'How do I stop being charged?',
      'How do I cancel the trial?',
      'How do I turn off auto renewal?',
      'How do I cancel?',
      'I do not want to pay anymore',
      'I do not want to be charged next month',
    ],
    keywords:
      'unsubscribe cancel end quit turn off auto renewal renew membership paying billing manage trial month',
    text: 'Open Settings and tap Manage subscription. That takes you to your App Store or Google Play subscriptions, where you can cancel. Do it at least 24 hours before the renewal; you keep access until the period ends. Deleting the app does not cancel.',
    link: LINKS.settings,
  },
  {
    id: 'free-trial',
    questions: [
      'How long is the free trial?',
      'When will I be charged?',
      'Is there a trial?',
      'Can I try it before I pay?',
      'What happens after the 3 days?',
    ],
    keywords: 'trial days left ends try before period first',
    text: 'New subscribers get a 3-day free trial of everything, once for each store account. Home shows how many of the 3 days are left. The plan you chose is billed when the trial ends, unless you cancel at least 24 hours before.',
    link: LINKS.settings,
  },
  {
    id: 'subscription-price',
    questions: [
      'How much does the app cost?',
      'Is there a free version?',
      'Can I switch from monthly to yearly?',
      'How much is the subscription?',
      'How much does it cost?',
      'Is the app free?',
      'Why do I have to pay?',
      'Can I share my subscription?',
      'Is there a one time purchase?',
    ],
    keywords:
      'subscription price plan annual month year upgrade change lifetime fee piecewise pay purchase discount coupon',
    text: 'Piecewise has a monthly and a yearly subscription, and both include everything after a 3-day free trial. Your app store sets the price in your currency. To see your price or change plans, open Settings and tap Manage subscription.',
    link: LINKS.settings,
  },
  {
    id: 'refund',
    questions: [
      'Can I get a refund?',
      'I was charged twice',
      'I want my money back',
      'I have a billing problem',
      'My payment failed',
      'I forgot to cancel and got billed',
    ],
    keywords: 'money back billed double mistake receipt invoice payment credit card declined billing cancel',
    text: 'Your app store takes the payment, so it handles refunds, receipts and cards: look in the purchase history of your App Store or Google Play account. If a charge looks wrong, write to support with the topic Billing and we’ll help you sort it out.',
    link: LINKS.support,
  },
  {
    id: 'subscription-lapsed',
    questions: [
      'Will I lose my projects if my subscription ends?',
      'What happens to my data if I cancel?',
      'Do I lose everything if I stop paying?',
    ],
    keywords: 'expire lapse runs out keep stash deleted stop paying resubscribe trial',
    text: 'Your saved work is never deleted when a subscription ends. Projects, stash and lists stay safe on your phone, and they’re there when you subscribe or restore again. On the paywall, Export my saved work makes a backup, and Support still reaches us.',
    link: LINKS.backup,
  },
];
