import { Fragment, type ReactNode } from 'react';
import { shownLanguage } from '@/lib/language/choice';
import { useStore } from '@/lib/store';

/** Mounts its children afresh at a change of language, as NavigationRoot does for the screens inside it. */
export function InShownLanguage({ children }: { children: ReactNode }): ReactNode {
  return <Fragment key={useStore(shownLanguage)}>{children}</Fragment>;
}
