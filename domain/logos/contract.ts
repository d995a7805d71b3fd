import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { id, shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { classesField } from '../watch/contract';
import { logoMatch } from './match';

const logoCheck = shape({
  /** False when the picture holds only lettering and plain shapes, so that nothing was compared. */
  hasEmblem: reply.flag,
  compared: reply.number,
  /** The closest first. */
  lookalikes: reply.list(
    shape({
      id: reply.id,
      applicationNo: reply.text,
      mark: reply.text,
      classes: reply.list(reply.number),
      proprietor: reply.text,
      pictureUrl: reply.text.nullable(),
      match: logoMatch,
    }),
  ),
});
export type LogoCheck = InferType<typeof logoCheck>;

export const logoCheckApi = {
  check: endpoint({
    method: 'POST',
    path: '/name-checks/logo',
    summary:
      'Find advertised logos that look like a picture in the vault, in these and related classes or in all',
    roles: WHO_MAY.followWork,
    body: shape({ documentId: id(), classes: classesField.default([]) }),
    response: logoCheck,
  }),
};
