/** Runs in the page, so it must not refer to anything outside its own body. */
export function findLayoutFaults(): string[] {
  const TOLERANCE_PX = 1;
  const MIN_TARGET_PX = 44;
  const CONTROLS =
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

  const formatElement = (element: Element) =>
    JSON.stringify((element.ariaLabel ?? element.textContent!).slice(0, 40));

  const isScrollable = (element: Element, axis: 'overflowX' | 'overflowY') =>
    ['auto', 'scroll'].includes(getComputedStyle(element)[axis]);

  const listTextNodes = (element: Element) =>
    [...element.childNodes].filter(node => node instanceof Text);

  // A horizontal ScrollView, such as a row of filter chips, scrolls by design.
  function hasHorizontalOverflow(element: Element): boolean {
    const isViewport =
      element.matches('html, main') || isScrollable(element, 'overflowY');
    return (
      isViewport && element.scrollWidth > element.clientWidth + TOLERANCE_PX
    );
  }

  /** True if the text of `element` leaves an ancestor that clips it or draws a background. */
  function hasClippedText(element: Element): boolean {
    const isExcerpt = getComputedStyle(element).webkitLineClamp !== 'none';
    if (isExcerpt || listTextNodes(element).length === 0) {
      return false;
    }
    const text = element.getBoundingClientRect();
    const textRight = text.left + element.scrollWidth;
    let ancestor = element;
    while (
      ancestor !== document.body &&
      !isScrollable(ancestor, 'overflowX') &&
      !isScrollable(ancestor, 'overflowY')
    ) {
      const {overflowX, backgroundColor} = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      const overflowPx = Math.max(
        box.left - text.left,
        textRight - box.right,
        box.top - text.top,
        text.bottom - box.bottom,
      );
      const isBoundary =
        overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (isBoundary && overflowPx > TOLERANCE_PX) {
        return true;
      }
      ancestor = ancestor.parentElement!;
    }
    return false;
  }

  function hasWordAcrossLines(element: Element): boolean {
    return listTextNodes(element).some(node =>
      [...node.data.matchAll(/[\p{L}\p{M}\p{N}₹,]+/gu)].some(match => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(rect => rect.top);
        return new Set(lineTops).size > 1;
      }),
    );
  }

  function isSmallTarget(element: Element): boolean {
    const {width, height} = element.getBoundingClientRect();
    return element.matches(CONTROLS) && Math.min(width, height) < MIN_TARGET_PX;
  }

  const checks = {
    'Horizontal overflow': hasHorizontalOverflow,
    'Clipped text': hasClippedText,
    'Line break inside a word': hasWordAcrossLines,
    'Target under 44 px': isSmallTarget,
  };
  const elements = [
    ...document.querySelectorAll(':not([aria-hidden=true])'),
  ].filter(element => element.checkVisibility({visibilityProperty: true}));
  return Object.entries(checks).flatMap(([name, hasFault]) =>
    elements
      .filter(hasFault)
      .map(element => `${name}: ${formatElement(element)}`),
  );
}
