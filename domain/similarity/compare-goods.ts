import type { PreparedMark } from './prepare-mark';
import { type KindOfGoods, readGoods } from './read-goods';
import { type ClassRelation, classRelation, relatedClassesOf, RETAIL_CLASS } from './related-classes';

/** How near two marks' trades are. Those named after classes apply where the goods themselves are not known. */
export type Nearness =
  | 'sameGoods'
  | 'someGoods'
  | 'alliedGoods'
  | 'otherGoodsInClass'
  | 'otherGoodsNearby'
  | 'sameClass'
  | 'relatedClass'
  | 'unrelatedClass'
  | 'unknown';

const read = new WeakMap<PreparedMark, KindOfGoods[]>();

/** Read only when asked for, since most marks are ruled out by their words. */
function kindsOf(mark: PreparedMark): KindOfGoods[] {
  if (!mark.goods) return [];
  const kinds = read.get(mark) ?? readGoods(mark.goods, mark.classes);
  read.set(mark, kinds);
  return kinds;
}

function isIn(classes: readonly number[]): (kind: KindOfGoods) => boolean {
  return (kind) => kind.classes.some((each) => classes.includes(each));
}

/** Two shops compete only if they sell alike, so a shop that names its goods is known by those. */
function stockOf(mark: PreparedMark): KindOfGoods[] {
  const sold = kindsOf(mark).filter((kind) => !isIn(mark.classes)(kind));
  return sold.length > 0 ? sold : kindsOf(mark);
}

function byClasses(ours: PreparedMark, theirs: PreparedMark): Nearness {
  if (kindsOf(ours).some(isIn(theirs.classes)) || kindsOf(theirs).some(isIn(ours.classes)))
    return 'relatedClass';
  if (classRelation(ours.classes, theirs.classes) === 'unrelated') return 'unrelatedClass';
  const isOnlyRetail = [ours, theirs].some(({ classes }) => classes.every((each) => each === RETAIL_CLASS));
  return isOnlyRetail ? 'otherGoodsNearby' : 'relatedClass';
}

export function compareGoods(ours: PreparedMark, theirs: PreparedMark): Nearness {
  const relation = classRelation(ours.classes, theirs.classes);
  if (relation === 'unknown') return relation;
  const [our, their] = [stockOf(ours), stockOf(theirs)];
  if (our.length === 0 || their.length === 0)
    return relation === 'same' ? 'sameClass' : byClasses(ours, theirs);
  const shared = our.filter((kind) => their.includes(kind));
  const areRivals = relation === 'same' || shared.filter(isIn(ours.classes)).some(isIn(theirs.classes));
  if (shared.length > 0 && areRivals)
    return 2 * shared.length > Math.max(our.length, their.length) ? 'sameGoods' : 'someGoods';
  if (shared.length > 0 || our.some(({ allies }) => their.some((kind) => allies.has(kind))))
    return 'alliedGoods';
  if (relation === 'same') return 'otherGoodsInClass';
  return relation === 'related' ? 'otherGoodsNearby' : 'unrelatedClass';
}

/** As the classes are related, unless the goods bring them together. */
export function tradeRelation(ours: PreparedMark, theirs: PreparedMark): ClassRelation {
  const relation = classRelation(ours.classes, theirs.classes);
  return relation === 'unrelated' && compareGoods(ours, theirs) !== 'unrelatedClass' ? 'related' : relation;
}

/** The other classes in which more than an outright copy could stand in this mark's way. */
export function classesNear(mark: PreparedMark): number[] {
  const kinds = kindsOf(mark);
  if (kinds.length === 0) return relatedClassesOf(mark.classes);
  const own = kinds.filter(isIn(mark.classes));
  const near = [...kinds, ...own.flatMap(({ allies }) => [...allies])].flatMap(({ classes }) => classes);
  const shops = mark.classes.some((each) => each < RETAIL_CLASS) ? [RETAIL_CLASS] : [];
  return [...new Set([...near, ...shops])].filter((each) => !mark.classes.includes(each));
}
