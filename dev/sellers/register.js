export const sellerSecrets = () => ({});

export async function registerSellers() {}
