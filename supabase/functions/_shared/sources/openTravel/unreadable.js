/** One offer cannot be read with certainty, and is skipped. The message says why. */
export class Unreadable extends Error {}
