/**
 * Drops the second click of a double-click if the first one replaced the control under the pointer.
 * It would otherwise approve the next row, or close the dialog that has just opened.
 */
export function ignoreDisplacedClicks(): void {
  let firstPress: { control: Element | null; x: number; y: number } | null = null;

  function handleEvent(event: MouseEvent): void {
    const { type, detail: clickCount, clientX: x, clientY: y } = event;
    if (type === 'mousedown' && clickCount === 1) {
      firstPress = { control: findControlAt(x, y), x, y };
    }
    if (
      clickCount > 1 &&
      firstPress?.control &&
      firstPress.control !== findControlAt(firstPress.x, firstPress.y)
    ) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  window.addEventListener('mousedown', handleEvent, { capture: true });
  window.addEventListener('click', handleEvent, { capture: true });
}

function findControlAt(x: number, y: number): Element | null {
  return document.elementFromPoint(x, y)?.closest('button, a, [role="option"]') ?? null;
}
