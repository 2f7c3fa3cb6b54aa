export function isDesktopWindow(): boolean {
  return window.matchMedia('(pointer: fine) and (min-width: 600px)').matches;
}

/**
 * Loads this page again in a phone-sized iframe, which is too narrow to count as a desktop window.
 * An iframe, unlike an element, also confines modals and the window's dimensions.
 */
export function showPhoneFrame(container: HTMLElement): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Ripwise';
  frame.src = window.location.href;
  container.append(frame);
}
