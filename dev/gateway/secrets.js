export const GATEWAY_KEY = 'local-gateway-key';

/** The function secrets that point Roomwren at the fake gateway. */
export const gatewaySecrets = (gatewayUrl) => ({ GATEWAY_URL: gatewayUrl, GATEWAY_KEY });
