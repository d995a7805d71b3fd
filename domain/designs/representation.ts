import type { DesignIntake } from '../intake/design';
import type { Representation } from '../rights/definition';
import { phrase } from '../wording/phrase';
import { fieldOf, type Novelty, type View, viewsFor } from './views';

const FEATURES: Record<Novelty, string> = {
  shape: 'shape and configuration',
  surface: 'surface pattern and ornamentation',
  shape_and_surface: 'shape, configuration, surface pattern and ornamentation',
  flat: 'surface pattern and ornamentation',
};

function captionOf(view: View): string {
  return `${view}${view === 'left' || view === 'right' ? ' side' : ''} view`.toUpperCase();
}

export function noveltyStatement({ article, novelty, claimsColours }: DesignIntake): string {
  const colours = claimsColours ? ', and in the composition of colours,' : '';
  return `The novelty resides in the ${FEATURES[novelty]}${colours} of the “${article}” as illustrated.`;
}

/** Designs Act s.2(d) leaves mechanisms and marks out of a design. */
export function disclaimers({ claimsColours }: DesignIntake): string[] {
  return [
    'This registration makes no claim to any mechanical or other action of any mechanism, or to any mode or principle of construction of the article.',
    'This registration makes no claim to the exclusive use of any words, letters, numerals or trade marks that appear in the representation.',
    ...(claimsColours
      ? []
      : [
          'This registration makes no claim to the exclusive use of any colour or combination of colours shown.',
        ]),
  ];
}

// Designs Rules r.12 and r.14.
export function representationOf(intake: DesignIntake): Representation {
  const wanted = viewsFor(intake.novelty).map((view) => ({
    name: phrase(`design.view.${view}`),
    caption: captionOf(view),
    documentId: intake[fieldOf(view)],
  }));
  return {
    views: wanted.flatMap(({ documentId, ...view }) => (documentId ? { ...view, documentId } : [])),
    missing: wanted.flatMap(({ name, documentId }) => (documentId ? [] : name)),
    statements: [noveltyStatement(intake), ...disclaimers(intake)],
  };
}
