import type { NextCall } from '@mohar/domain/consultations/home-part';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import { selectNextCall } from './find-consultations';

export const selectCallOnMatter: MatterPart<NextCall> = (matter, viewer) =>
  jsonObjectFrom(selectNextCall(viewer.id).where('matterId', '=', matter.ref('matters.id')));
