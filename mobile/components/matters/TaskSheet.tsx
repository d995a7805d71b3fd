import { stepBehind } from '@mohar/domain/docket/steps';
import { closesFile } from '@mohar/domain/matters/moves';
import type { ReactNode } from 'react';
import { AddDeadlineSheet, CloseDeadlineSheet, OverrideSheet } from '@/components/docket/DeadlineSheets';
import { OfferSheet } from '@/components/docket/OfferSheet';
import { AskForQuoteSheet } from '@/components/docket/Quotes';
import { CorrectStepSheet, RecordStepSheet, TakeBackStepSheet } from '@/components/docket/StepSheets';
import type { DocketSheetProps, DocketTask } from '@/components/docket/tasks';
import { CorrectionSheet } from './CorrectionSheet';
import { MoveSheet } from './MoveSheet';
import { TakeBackSheet } from './TakeBackSheet';

export function TaskSheet({ task, ...sheet }: DocketSheetProps & { task: DocketTask }): ReactNode {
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
    case 'correct_record':
      return <CorrectionSheet {...sheet} />;
    case 'take_back_move':
      return <TakeBackSheet {...sheet} />;
    case 'move': {
      // A move that starts a deadline is made by recording the notice behind it, with its date.
      const step = !closesFile(sheet.matter, task.status, 'expert') && stepBehind(sheet.matter, task.status);
      return step ? <RecordStepSheet {...sheet} step={step} /> : <MoveSheet {...sheet} to={task.status} />;
    }
    case 'ask_for_quote':
      return <AskForQuoteSheet {...sheet} />;
    case 'offer':
      return <OfferSheet {...sheet} />;
  }
}
