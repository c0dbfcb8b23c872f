import { DIAGNOSTIC_LABELS } from '../../constants/support.js';

const REFERENCE_LENGTH = 8;

/** The short form of `requestId` that the app and the subject of the team's mail both show. */
export function formatReference(requestId) {
  return requestId.slice(0, REFERENCE_LENGTH).toUpperCase();
}

/** Returns `[{ label, value }]` for the values that `diagnostics` has. */
export function listDiagnostics(diagnostics) {
  return Object.entries(DIAGNOSTIC_LABELS)
    .filter(([name]) => diagnostics[name])
    .map(([name, label]) => ({ label, value: diagnostics[name] }));
}
