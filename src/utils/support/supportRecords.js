import { supportFormSchema } from '../api/supportSchemas.js';
import { deleteRecord, putRecord } from '../storage/changes.js';
import { sortDescending } from '../storage/sortRecords.js';

const DRAFT_ID = 'draft';

/** `requests` without the draft, newest first. */
export function listSubmittedRequests(requests) {
  return sortDescending(
    requests.filter(request => request.status !== 'draft'),
    'createdAt',
  );
}

/** The stored draft, or an empty form with the name and email of the last request. */
export function getFormValues(records) {
  const [lastRequest] = listSubmittedRequests(records.listRecords('supportRequests'));
  const {
    name = lastRequest?.name ?? '',
    email = lastRequest?.email ?? '',
    topic = 'other',
    message = '',
    includeDiagnostics = false,
  } = records.getRecord('supportRequests', DRAFT_ID) ?? {};
  return { name, email, topic, message, includeDiagnostics };
}

/** Applies `topic` and `message` to the form's `values`. A message that is already typed is kept. */
export function applyPrefill(values, { topic, message = '' } = {}) {
  return {
    ...values,
    topic: supportFormSchema.shape.topic.catch(values.topic).parse(topic),
    message: values.message.includes(message) ? values.message : `${values.message}\n\n${message}`.trim(),
  };
}

export function saveDraft(transaction, values) {
  return [
    putRecord('supportRequests', { ...values, id: DRAFT_ID, createdAt: transaction.now, status: 'draft' }),
  ];
}

/** Replaces the draft with a queued request. */
export function queueRequest(transaction, request) {
  return [
    deleteRecord('supportRequests', DRAFT_ID),
    putRecord('supportRequests', {
      ...request,
      diagnostics: request.includeDiagnostics ? request.diagnostics : null,
      createdAt: transaction.now,
      status: 'queued',
    }),
  ];
}

/** Changes nothing if the request was deleted. */
export function setRequestStatus(transaction, id, status) {
  const request = transaction.getRecord('supportRequests', id);
  return request ? [putRecord('supportRequests', { ...request, status })] : [];
}
