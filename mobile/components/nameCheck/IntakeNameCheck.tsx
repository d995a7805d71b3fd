import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import type { ReactNode } from 'react';
import { useClassAdvice } from '@/hooks/useClasses';
import { useSettled } from '@/hooks/useSettled';
import { ClassSuggestions } from './ClassSuggestions';
import { ForgottenClasses } from './ForgottenClasses';
import { LiveRisk } from './LiveRisk';

export interface IntakeNameCheckProps {
  /** As typed, so perhaps empty. */
  mark: string;
  /** Null until a class from 1 to 45 has been typed. */
  niceClass: number | null;
  description: string;
  onChangeMark: (markText: string) => void;
  onChangeClass: (niceClass: number) => void;
  onChangeDescription: (description: string) => void;
}

/** Only advises: nothing here can keep the form from being sent. */
export function IntakeNameCheck({ mark, onChangeMark, ...goods }: IntakeNameCheckProps): ReactNode {
  const { niceClass, description } = goods;
  const advice = useClassAdvice(description);
  const name = { markText: useSettled(mark), description: useSettled(description), niceClass };
  return (
    <>
      <ClassSuggestions advice={advice} {...goods} />
      {niceClass && <ForgottenClasses forgotten={forgottenClasses([niceClass], description)} />}
      <LiveRisk typed={name} onChangeMark={onChangeMark} />
    </>
  );
}
