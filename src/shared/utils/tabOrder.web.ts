import type {KeyboardEvent} from 'react';

const TABBABLE = ':is(button, input, textarea, [tabindex="0"]):not(:disabled)';

/** Elements that overlap vertically compare as equal, so they stay in DOM order. */
function compareVerticalPosition(first: Element, second: Element): number {
  const firstRect = first.getBoundingClientRect();
  const secondRect = second.getBoundingClientRect();
  const overlapPx =
    Math.min(firstRect.bottom, secondRect.bottom) -
    Math.max(firstRect.top, secondRect.top);
  return overlapPx > 1 ? 0 : firstRect.top - secondRect.top;
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'Tab') {
    return;
  }
  const domOrder = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(TABBABLE),
  ];
  const visualOrder = [...domOrder].sort(compareVerticalPosition);
  const index = visualOrder.indexOf(event.target as HTMLElement);
  if (index === -1) {
    return;
  }
  const nextElement = visualOrder[event.shiftKey ? index - 1 : index + 1];
  if (nextElement) {
    event.preventDefault();
    nextElement.focus();
  } else {
    // From the first or last element in the DOM, the default action leaves the container.
    domOrder.at(event.shiftKey ? 0 : -1)?.focus({preventScroll: true});
  }
}

/** Props for a View around a FlashList, whose recycled rows are out of order in the DOM. */
export const VISUAL_TAB_ORDER_PROPS: object = {onKeyDownCapture: handleKeyDown};
