export async function startDevServer() {}
