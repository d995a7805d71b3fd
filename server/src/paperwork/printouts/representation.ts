import { conflict, Refusal } from '@mohar/domain/contract/refusal';
import { nameOwners, ownersOf } from '@mohar/domain/intake/owner';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import pLimit from 'p-limit';
import { BLANK, type Block } from '../../pdf/blocks';
import { fitForPrint } from '../../pictures/fit-for-print';
import type { Wording } from './wording';

const VIEWS_AT_ONCE = 2;

export type ReadDocument = (documentId: string) => Promise<Buffer>;

async function pictureOf(view: Phrase, reading: Promise<Buffer>): Promise<Buffer> {
  try {
    return await fitForPrint(await reading);
  } catch (error) {
    if (!(error instanceof Refusal && error.body.code.startsWith('picture_'))) throw error;
    throw conflict(
      error.body.code,
      phrase('paperwork.sheets.unprintable', { view, cause: error.phrased.message }),
    );
  }
}

export async function representation({ intake, agent }: Filing, read: ReadDocument): Promise<Wording | null> {
  const shown = RIGHTS[intake.type].application.representation?.(intake);
  if (!shown) return null;
  const blocks = await pLimit(VIEWS_AT_ONCE).map(
    shown.views,
    async ({ name, caption, documentId }, index): Promise<Block> => ({
      kind: 'plate',
      corners: [
        `Applicant: ${nameOwners(ownersOf(intake))}`,
        `Total sheets: ${shown.views.length}\nSheet no. ${index + 1}`,
      ],
      picture: await pictureOf(name, read(documentId)),
      caption,
      notes: shown.statements,
      signature: {
        title: 'Agent for the applicant',
        lines: [agent.name, agent.credential, `Dated: ${BLANK}`],
      },
    }),
  );
  return { title: 'Representation sheets', isBare: true, blocks };
}
