import { SUPPORT_TOPICS } from '../../src/constants/support.js';
import { formatReference, listDiagnostics } from '../../src/utils/support/formatSupportRequest.js';

const formatDetail = ({ label, value }) => `${label}: ${value.replace(/\s+/g, ' ')}`;

/**
 * Returns the Nodemailer message for a support request. Free text appears only in the plain-text body; the
 * headers take the validated `email`, `topic` and `id`.
 */
export function createSupportMail(
  { id, name, email, topic, message, diagnostics },
  { fromAddress, teamAddress },
) {
  const details = [
    { label: 'Name', value: name },
    { label: 'Email', value: email },
    { label: 'Request', value: id },
    ...listDiagnostics(diagnostics ?? {}),
  ];
  const [, senderDomain] = fromAddress.split('@');
  return {
    from: { name: 'Piecewise', address: fromAddress },
    to: teamAddress,
    replyTo: email,
    // Constant across retries, so that a mailbox can discard a repeated delivery.
    messageId: `<support-${id}@${senderDomain}>`,
    subject: `[${SUPPORT_TOPICS[topic].label}] Support request ${formatReference(id)}`,
    text: `${details.map(formatDetail).join('\n')}\n\n${message}\n`,
  };
}
