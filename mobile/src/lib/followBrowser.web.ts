// React Native for Web and the router leave out some of what a browser's user expects. It is
// added here once, for the whole page, so that no control pays for it when it is drawn.

const CHOICES = '[role=radio], [role=checkbox], [role=switch], [role=tab]';
const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** For each screen's title, the control that last had focus under it. */
const lastFocused = new WeakMap<Element, HTMLElement>();

function onKey(event: KeyboardEvent): void {
  const { key, target } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.metaKey) return;
  const step = ARROWS[key];
  const group = target.closest('[role=radiogroup], [role=tablist]');
  if (key === ' ' ? target.matches(CHOICES) : key === 'Enter' && target.matches('[role=link]')) {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (step && group && target.matches(CHOICES)) {
    // Arrows move and do not choose, because some choices act at once.
    event.preventDefault();
    const choices = [...group.querySelectorAll<HTMLElement>(CHOICES)];
    choices.at((choices.indexOf(target) + step) % choices.length)?.focus();
  }
}

function onFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement)) return;
  const title = target.closest('main')?.querySelector('.takes-focus');
  if (title) lastFocused.set(title, target);
}

/** index.html gives `.takes-focus` an empty animation, which starts whenever it comes into view. */
function onAppear({ animationName, target: title }: AnimationEvent): void {
  if (animationName !== 'appear' || !(title instanceof HTMLElement)) return;
  if (document.querySelector('[aria-modal]')?.contains(title) === false) return;
  const focused = document.activeElement;
  const isSettled =
    focused?.matches('[role=tab], input, textarea') && !title.closest('[aria-modal]');
  if (isSettled && !focused?.closest('[aria-hidden=true]')) return;
  const earlier = lastFocused.get(title);
  earlier?.focus({ preventScroll: true });
  if (document.activeElement !== earlier) title.focus({ preventScroll: true });
}

/** A dialog would otherwise outlast the screen that opened it. Modal listens for this key. */
function closeDialog(): void {
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
}

export function followBrowser(): void {
  addEventListener('keydown', onKey, { capture: true });
  addEventListener('focusin', onFocus);
  addEventListener('animationstart', onAppear);
  addEventListener('popstate', closeDialog);
}
