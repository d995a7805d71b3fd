/** What can be new in a design. A `flat` one is a pattern on something with no shape of its own, such as cloth. */
export const NOVELTIES = ['shape', 'surface', 'shape_and_surface', 'flat'] as const;
export type Novelty = (typeof NOVELTIES)[number];

/** In the order of the sheets. */
export const VIEWS = ['perspective', 'front', 'rear', 'left', 'right', 'top', 'bottom'] as const;
export type View = (typeof VIEWS)[number];

/** The answer that holds a view's picture. */
export function fieldOf<Name extends View>(view: Name): `${Name}DocumentId` {
  return `${view}DocumentId`;
}

export function viewsFor(novelty: unknown): readonly View[] {
  return novelty === 'flat' ? ['front'] : VIEWS;
}

/** Enough for an expert to start on. The rest can follow before filing. */
export function isEssential(view: View): boolean {
  return view === 'perspective' || view === 'front';
}

export function hasPattern(novelty: unknown): boolean {
  return Boolean(novelty) && novelty !== 'shape';
}
