export const BILLING_MESSAGES = {
  restored: { tone: 'success', text: 'Your subscription is restored.' },
  nothingToRestore: { tone: 'info', text: 'This store account has no active Piecewise subscription.' },
  pending: {
    tone: 'info',
    text: 'Your purchase is waiting for approval. Piecewise opens once the store confirms it.',
  },
  failed: { tone: 'danger', text: 'The store could not complete that. Please try again.' },
  unreachable: {
    tone: 'warning',
    text: 'We can’t reach the store to check your subscription. Connect to the internet and try again. Anything you saved is safe.',
  },
  unavailable: {
    tone: 'warning',
    text: 'The store is unavailable here, so a subscription can’t be started or checked. Anything you saved is safe.',
  },
};
