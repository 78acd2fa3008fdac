import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { SETTINGS } from './settings';

/** The link that opens a screen: on the web app where there is one, else in this app. */
export const linkTo = (path, params) =>
  SETTINGS.webUrl
    ? `${SETTINGS.webUrl.replace(/\/$/, '')}${path}?${new URLSearchParams(params)}`
    : Linking.createURL(path, { queryParams: params });

/** Whether the device has a share sheet. Most desktop browsers have none. */
export const canShare = () => Platform.OS !== 'web' || 'share' in navigator;

/** Opens the share sheet, and returns whether it opened. Closing it unused is no failure. */
export const openShareSheet = (message) =>
  Share.share({ message }).then(
    () => true,
    (error) => error.name === 'AbortError',
  );

/** Puts text on the clipboard, and returns whether that worked. */
export const copyToClipboard = (text) => Clipboard.setStringAsync(text);
