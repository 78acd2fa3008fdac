export async function loadSample() {}
