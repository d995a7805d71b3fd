import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { HAS_KEYBOARD } from '@/lib/hasKeyboard';
import type { SheetKeysProps } from './SheetKeys';

const CONTROLS = 'input, textarea, button, [role="radio"], [role="checkbox"]';

function focusFirstField(sheet: HTMLElement): void {
  const [close, ...rest] = sheet.querySelectorAll<HTMLElement>(CONTROLS);
  const [first] = rest.slice(0, -1);
  if (document.activeElement !== close && sheet.contains(document.activeElement)) return;
  // With large text, scrolling to the field would hide a warning above it.
  first?.focus({ preventScroll: true });
  if (first instanceof HTMLInputElement) first.select();
}

/** At a desk, the form around it opens in its first field, and Enter saves it: Ctrl+Enter where Enter has another job. */
export function SheetKeys({ onSubmit }: SheetKeysProps): ReactNode {
  const anchor = useRef<HTMLElement>(null);
  const submit = useEffectEvent(onSubmit);

  useEffect(() => {
    const sheet = anchor.current?.closest<HTMLElement>('[aria-modal]');
    if (!sheet || !HAS_KEYBOARD) return;
    function submitOnEnter(event: KeyboardEvent): void {
      if (event.key !== 'Enter' || event.isComposing || event.repeat) return;
      if (!event.ctrlKey && !event.metaKey && !(event.target instanceof HTMLInputElement)) return;
      event.preventDefault();
      event.stopPropagation();
      submit();
    }
    sheet.addEventListener('keydown', submitOnEnter, true);
    // The dialog first notes which control to give the focus back to.
    const frame = requestAnimationFrame(() => focusFirstField(sheet));
    return () => {
      cancelAnimationFrame(frame);
      sheet.removeEventListener('keydown', submitOnEnter, true);
    };
  }, []);

  return <span ref={anchor} hidden />;
}
