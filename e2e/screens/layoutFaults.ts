/** Runs inside the page, so it can use nothing from outside its own body. */
export function layoutFaults(): string[] {
  const MIN_TARGET = 44;
  /** Allows for rounding to device pixels. */
  const SLACK = 1;
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const CONTROLS = `button, a[href], input, select, textarea, ${ROLES.map((role) => `[role=${role}]`).join()}`;
  const SHORT_WORD = /^[\p{L}\d.,]{1,12}$/u;
  const RAW_VALUE =
    /\b(undefined|null|NaN|Infinity|Invalid Date|\w*Error:|[a-z]+(_[a-z]+)+)\b|\[object|\d{4}-\d\d-\d\d/;

  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = [...front.querySelectorAll('*')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  const nameOf = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 60);

  function ancestry(element: Element | null): Element[] {
    return element ? [element, ...ancestry(element.parentElement)] : [];
  }

  function smallTarget(element: Element) {
    const { width, height } = element.getBoundingClientRect();
    if (!element.matches(CONTROLS) || Math.min(width, height) > MIN_TARGET - SLACK) return [];
    return [`"${nameOf(element)}" is only ${Math.round(width)} by ${Math.round(height)}`];
  }

  function rawValue(text: string) {
    return RAW_VALUE.test(text) ? [`"${text.slice(0, 80)}" shows a raw value`] : [];
  }

  /** Text must lie within every box around it, up to one that scrolls sideways or ends it in an ellipsis. */
  function isOutOfBounds(element: Element, { left, right }: DOMRect) {
    for (const holder of ancestry(element)) {
      const style = getComputedStyle(holder);
      if (style.overflowX === 'auto' || style.textOverflow === 'ellipsis') return false;
      if (['inline', 'contents'].includes(style.display) && holder.tagName !== 'svg') continue;
      const box = holder.getBoundingClientRect();
      if (left < box.left - SLACK || right > box.right + SLACK) return true;
    }
    return false;
  }

  function textFaults(element: Element, node: Node) {
    const text = node.textContent ?? '';
    // Word by word, because a space at the end of a line hangs over the edge.
    const wordFaults = [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (parts.some((part) => isOutOfBounds(element, part))) return [`"${word}" overflows or is clipped`];
      // Lines that an ellipsis has cut off lie below the text's box.
      const { bottom } = element.getBoundingClientRect();
      const lines = parts.filter(({ top, height }) => top + height / 2 < bottom).map(({ top }) => top);
      const isSplit = new Set(lines).size > 1;
      return isSplit && SHORT_WORD.test(word) ? [`"${word}" is split over two lines`] : [];
    });
    return [...rawValue(text), ...wordFaults];
  }

  function offScreen(element: Element) {
    if (!element.matches(CONTROLS)) return [];
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const scrolls = (way: 'overflowX' | 'overflowY') =>
      ancestry(element).some((holder) => getComputedStyle(holder)[way] === 'auto');
    const fitsAcross = (left > -SLACK && right < innerWidth + SLACK) || scrolls('overflowX');
    const fitsDown = (top > -SLACK && bottom < innerHeight + SLACK) || scrolls('overflowY');
    return fitsAcross && fitsDown ? [] : [`"${nameOf(element)}" reaches off the screen`];
  }

  return [
    ...(document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : []),
    ...shown.flatMap((element) => [
      ...smallTarget(element),
      ...offScreen(element),
      ...rawValue(element.ariaLabel ?? ''),
      ...[...element.childNodes]
        .filter(({ nodeType }) => nodeType === Node.TEXT_NODE)
        .flatMap((node) => textFaults(element, node)),
    ]),
  ];
}
