export async function addSampleValueChecks() {}
