import type { Deadline } from '@mohar/domain/docket/contract';
import type { RecordedStep } from '@mohar/domain/docket/matter-part';
import type { Step } from '@mohar/domain/docket/steps';
import type { MatterStatus } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';

/** What the expert can open a sheet to do. */
export type DocketTask =
  | { to: 'record'; step?: Step; deadlineId?: string }
  | { to: 'correct' | 'take_back'; recorded: RecordedStep }
  | { to: 'override' | 'close'; deadline: Deadline }
  | { to: 'move'; status: MatterStatus }
  | { to: 'add' | 'offer' | 'ask_for_quote' | 'correct_record' | 'take_back_move' };

export interface DocketPartProps {
  matter: MatterDetail;
  onStart: (task: DocketTask) => void;
}

export interface DocketSheetProps {
  matter: MatterDetail;
  onClose: () => void;
}
