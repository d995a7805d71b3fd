import type { CopyrightIntake } from '../intake/copyright';
import type { DesignIntake } from '../intake/design';
import type { PatentIntake } from '../intake/patent';
import type { TrademarkIntake } from '../intake/trademark';
import { copyright } from './copyright';
import type { RightDefinition } from './definition';
import { design } from './design';
import type { Right } from './names';
import { patent } from './patent';
import { trademark } from './trademark';

export interface AnswersByRight {
  trademark: TrademarkIntake;
  copyright: CopyrightIntake;
  patent: PatentIntake;
  design: DesignIntake;
}

export const RIGHTS: Record<Right, RightDefinition> = { trademark, copyright, patent, design };
