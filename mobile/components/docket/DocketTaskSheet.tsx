import type { ReactNode } from 'react';
import { AddDeadlineSheet, CloseDeadlineSheet, OverrideSheet } from './DeadlineSheets';
import { OfferSheet } from './OfferSheet';
import { CorrectStepSheet, RecordStepSheet, TakeBackStepSheet } from './StepSheets';
import type { DocketSheetProps, DocketTask } from './tasks';

export function DocketTaskSheet({ task, ...sheet }: DocketSheetProps & { task: DocketTask }): ReactNode {
  switch (task.to) {
    case 'record':
      return <RecordStepSheet {...sheet} {...task} />;
    case 'correct':
      return <CorrectStepSheet {...sheet} {...task} />;
    case 'take_back':
      return <TakeBackStepSheet {...sheet} {...task} />;
    case 'override':
      return <OverrideSheet {...sheet} {...task} />;
    case 'close':
      return <CloseDeadlineSheet {...sheet} {...task} />;
    case 'add':
      return <AddDeadlineSheet {...sheet} />;
    case 'offer':
      return <OfferSheet {...sheet} />;
  }
}
