export const gatewaySecrets = (gatewayUrl) => ({ GATEWAY_URL: gatewayUrl });
