import { useStore } from 'zustand';
import { useMessaging } from '../../hooks/useMessaging.js';

const STATUS_DISPLAYS = {
  sending: {
    label: 'Sending',
    icon: 'email-fast-outline',
    color: 'primary',
    mood: 'thinking',
    title: 'On its way',
    getExplanation: () => 'Your message is saved on this phone, so there’s no need to wait here.',
  },
  queued: {
    label: 'Queued',
    icon: 'clock-outline',
    color: 'warning',
    mood: 'happy',
    title: 'Saved, and waiting to send',
    getExplanation: () =>
      'We can’t be reached just now. Piecewise will send it for you when the connection is back.',
  },
  sent: {
    label: 'Sent',
    icon: 'check',
    color: 'success',
    mood: 'cheering',
    title: 'Thank you, we have it',
    getExplanation: ({ email }) => `Our team will reply to ${email}.`,
  },
  failed: {
    label: 'Failed',
    icon: 'alert-circle-outline',
    color: 'danger',
    mood: 'concerned',
    title: 'That didn’t go through',
    getExplanation: () => 'We couldn’t accept this message as it is. Look it over, then send it again.',
  },
};

/** Returns the entry of STATUS_DISPLAYS for a request whose stored status is `status`. */
export function useStatusDisplay(status) {
  const { supportOutbox } = useMessaging();
  const isFlushing = useStore(supportOutbox.state, state => state.activeFlushCount > 0);
  return STATUS_DISPLAYS[status === 'queued' && isFlushing ? 'sending' : status];
}
