import { say } from '../wording/phrase';
import { isLost, isWithOffice, type MatterState, type MatterStatus } from './status';
import { statusName } from './wording';

/** Where the recorded steps have taken a matter that its status does not show. */
export const DOCKET_STAGES = [
  'replied',
  'heard',
  'accepted',
  'advertised',
  'opposed',
  'cleared',
  'contested',
] as const;
export type DocketStage = (typeof DOCKET_STAGES)[number];
export type Stage = MatterStatus | DocketStage;

export interface StagedMatter extends MatterState {
  docketStage?: DocketStage | null;
}

function beyondStatus({ status, docketStage, isClosed }: StagedMatter): DocketStage | null {
  const fits = docketStage === 'contested' ? isLost(status) && !isClosed : isWithOffice(status);
  return (fits && docketStage) || null;
}

export function stageOf(matter: StagedMatter): Stage {
  return beyondStatus(matter) ?? matter.status;
}

export function stageName(matter: StagedMatter): string {
  const stage = beyondStatus(matter);
  return stage ? say(`story.stage.${stage}`) : statusName(matter);
}
