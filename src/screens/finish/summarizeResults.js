/** Joins the headlines of calculator results, keyed by role, as in "Backing 5 yd · Binding ⅝ yd". */
export function summarizeResults(resultsByRole) {
  return Object.entries(resultsByRole)
    .filter(([, result]) => !result.errors)
    .map(([role, result]) => `${role} ${result.headline.replace(/^Buy /, '')}`)
    .join(' · ');
}
