import { canShare, copyToClipboard, linkTo, openShareSheet } from '../lib/share';
import { showToast } from '../stores/messages';

async function copyText(text, done = 'Copied') {
  if (await copyToClipboard(text)) showToast(done);
  else showToast("That couldn't be copied", 'bad');
}

const shared = async (message) => canShare() && openShareSheet(message);

async function shareText(text) {
  if (!(await shared(text))) await copyText(text);
}

async function shareLink({ title, path, params }) {
  const link = linkTo(path, params);
  if (!(await shared(`${title}\n${link}`))) await copyText(link, 'Link copied');
}

const SHARING = { copyText, shareText, shareLink };

/** Shares through the device's sheet or, where it has none, copies and says so. */
export default function useShare() {
  return SHARING;
}
