import type { AliasableExpression, ExpressionBuilder } from 'kysely';
import type { Viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';

// Home and Matter detail are one SQL statement each, compiled once. A feature's part is one column of it,
// so it is given expressions for the request's values, never the values.

/** `matters` is the row being shown, and the viewer is its owner or its expert. */
export type MatterPart<Reply> = (
  matter: ExpressionBuilder<DB, 'matters'>,
  viewer: Viewer,
) => AliasableExpression<Sendable<Reply>>;

/** The viewer is an applicant. */
export type HomePart<Reply> = (
  home: ExpressionBuilder<DB, never>,
  viewer: Viewer,
) => AliasableExpression<Sendable<Reply>>;
