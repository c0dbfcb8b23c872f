export async function addSampleStash() {}
