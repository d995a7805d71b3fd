import type { NextCall } from '@mohar/domain/consultations/home-part';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { HomePart } from '../matters/screen-parts';
import { selectNextCall } from './find-consultations';

export const selectCallOnHome: HomePart<NextCall> = (_home, viewer) =>
  jsonObjectFrom(selectNextCall(viewer.id));
