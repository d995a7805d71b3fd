import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';

const SEARCH_FIELD = 'input[enterkeyhint="search"]';
const STOP = '[data-arrow-stop] > *';

function startSearch(screen: HTMLElement, event: KeyboardEvent): void {
  const field =
    screen.querySelector<HTMLInputElement>(SEARCH_FIELD) ??
    document.querySelector<HTMLInputElement>(`[role="banner"] ${SEARCH_FIELD}`);
  if (!field) return;
  event.preventDefault();
  field.focus();
  field.select();
}

function moveAlongList(screen: HTMLElement, event: KeyboardEvent): void {
  const stops = [...screen.querySelectorAll<HTMLElement>(STOP)];
  const from = stops.findIndex((stop) => stop.matches(event.altKey ? '[aria-current="true"]' : ':focus'));
  const next = stops[from + (event.key === 'ArrowDown' ? 1 : -1)];
  if (!next) return;
  event.preventDefault();
  next.focus();
  if (event.altKey) next.click();
}

function answerKey(screen: HTMLElement, event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.ctrlKey || event.metaKey || event.isComposing || target.closest('[aria-modal]')) return;
  if (event.key === '/' && !target.matches('input, textarea')) startSearch(screen, event);
  const isArrow = event.key === 'ArrowDown' || event.key === 'ArrowUp';
  if (isArrow && (event.altKey || target.matches(`${SEARCH_FIELD}, ${STOP}, [role="tab"]`)))
    moveAlongList(screen, event);
}

/** The shortcuts of the screen around it. Coming back to that screen, the keyboard carries on from where it was. */
export function ScreenKeys(): ReactNode {
  const anchor = useRef<HTMLElement>(null);
  const lastControl = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      const screen = anchor.current?.parentElement;
      if (!screen) return;
      const listening = new AbortController();
      // Text fields stop their keys from bubbling.
      const options = { signal: listening.signal, capture: true };
      document.addEventListener('keydown', (event) => answerKey(screen, event), options);
      screen.addEventListener(
        'focusin',
        ({ target }) => (lastControl.current = target as HTMLElement),
        options,
      );
      if (lastControl.current?.matches(STOP)) lastControl.current.focus({ preventScroll: true });
      return () => listening.abort();
    }, []),
  );

  return <span ref={anchor} hidden />;
}

/** Wraps a pressable row of a list, so that the arrow keys reach it. */
export function ArrowStop({ children }: { children: ReactNode }): ReactNode {
  return (
    <div data-arrow-stop style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
