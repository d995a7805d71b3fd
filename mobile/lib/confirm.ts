import { createStore } from './store';
import type { IconName } from '@/constants/icons';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

export const openQuestion = createStore<(Question & { answer: (agreed: boolean) => void }) | null>(null);

export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer: (agreed) => {
        openQuestion.set(null);
        resolve(agreed);
      },
    });
  });
}
