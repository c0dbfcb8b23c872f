import { formatDate } from '../../utils/text/formatDate.js';

/** Formats an ISO timestamp or epoch milliseconds in local time, such as "Jan 8, 2027 at 6:05 PM". */
export function formatDateTime(timestamp) {
  const date = new Date(timestamp);
  const minutes = String(date.getMinutes()).padStart(2, '0');
  const period = date.getHours() < 12 ? 'AM' : 'PM';
  return `${formatDate(timestamp)} at ${date.getHours() % 12 || 12}:${minutes}\u00a0${period}`;
}
