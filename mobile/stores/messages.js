import { create } from 'zustand';

/** The passing message that is on screen, and the last words sent to a screen reader. */
export const useMessageStore = create(() => ({ toast: null, announcement: null }));

/** Says `text` to a screen reader, and shows nothing. */
export const announce = (text) => useMessageStore.setState({ announcement: { text } });

/**
 * Shows and announces one line for a few seconds.
 * @param {string} text
 * @param {'good' | 'bad'} [tone]
 */
export const showToast = (text, tone = 'good') =>
  useMessageStore.setState({ toast: { text, tone }, announcement: { text } });

export const hideToast = () => useMessageStore.setState({ toast: null });
