import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity } from 'react';

const boxOf = (element) => element.getBoundingClientRect();

/** Recycling shuffles the rows in the document, so Tab is led through them in the order seen. */
function tabInSeenOrder(event) {
  const { key, shiftKey, target, currentTarget: list } = event;
  if (key !== 'Tab' || (shiftKey && target === list)) return;
  const controls = [...list.querySelectorAll('[tabindex="0"]')];
  const seen = controls.toSorted((a, b) => boxOf(a).top - boxOf(b).top);
  const next =
    target === list
      ? seen.find((control) => boxOf(control).bottom > boxOf(list).top)
      : [list, ...seen][seen.indexOf(target) + (shiftKey ? 0 : 2)];

  if (next) {
    event.preventDefault();
    next.focus();
  } else {
    // From the document's last control, the browser's own move leaves the list.
    controls.at(-1).focus({ preventScroll: true });
  }
}

/** FlashList, with what it needs in a browser. */
export default function RecyclingList(props) {
  // A covered screen has no size on the web. Left awake, the list would measure every row as flat
  // and lose its place.
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList
        {...props}
        role="region"
        aria-label="Hotels"
        tabIndex={0}
        onKeyDown={tabInSeenOrder}
      />
    </Activity>
  );
}
