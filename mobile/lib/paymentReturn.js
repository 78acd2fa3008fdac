import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

/** The name of the return link, and the message that `public/payment-return.html` sends. */
export const PAYMENT_RETURN = 'payment-return';

/** Where the gateway's sheet goes when it is done. The link carries no result: the server asks. */
export const paymentReturnUrl = () =>
  createURL(Platform.OS === 'web' ? `${PAYMENT_RETURN}.html` : PAYMENT_RETURN);

/** Whether a link that reached the app is that one, whatever the gateway added to it. */
export const isPaymentReturn = (url) => url.split(/[?#]/)[0].endsWith(`/${PAYMENT_RETURN}`);
