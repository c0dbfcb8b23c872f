export async function addSampleQuiltPlans() {}
