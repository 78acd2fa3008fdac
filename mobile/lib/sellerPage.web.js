/**
 * Opens a seller's page in a new tab, which must happen within the press. expo-web-browser would
 * leave that page a `window.opener` with which to send this one elsewhere.
 */
export async function openSellerPage(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}
