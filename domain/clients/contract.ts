import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, emailAddress, id, line, mobileNumber, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { matterCard, matterCardFields } from '../matters/contract';
import { MISSING_DATES } from '../portfolio/progress';
import { registrationDetails } from '../renewals/registration';

export const CLIENT_STANDINGS = ['uninvited', 'invited', 'joined'] as const;
export type ClientStanding = (typeof CLIENT_STANDINGS)[number];

/** Carriers give an unused number to someone else after this long. */
export const INVITATION_DAYS = 90;

export const clientDetails = shape({
  name: line('Enter the client’s name', 200),
  phone: optional(mobileNumber()),
  email: optional(emailAddress()),
});
export type ClientDetails = InferType<typeof clientDetails>;

const standing = reply.oneOf(CLIENT_STANDINGS);
const client = shape({
  id: reply.id,
  name: reply.text,
  businessName: reply.text.nullable(),
  /** The account's own, once they have joined. */
  phone: reply.text.nullable(),
  /** As the firm entered it. */
  email: reply.text.nullable(),
  standing,
  /** These two count what the caller can see. */
  matters: reply.number,
  undated: reply.number,
});
export type Client = InferType<typeof client>;

const params = shape({ clientId: id() });
const roles = WHO_MAY.prepare;

export const clientsApi = {
  list: endpoint({
    method: 'GET',
    path: '/clients',
    summary: "The clients of the caller's desks, by name",
    roles,
    query: shape({
      search: optional(line('Enter a name, number or reference', 100)),
      standing: optional(choice([...CLIENT_STANDINGS, 'undated'])),
      ...pageQuery,
    }),
    response: reply.page(client, {
      counts: shape({
        uninvited: reply.number,
        invited: reply.number,
        joined: reply.number,
        undated: reply.number,
        /** Not invited yet, and with a number. */
        invitable: reply.number,
      }),
    }),
  }),
  add: endpoint({
    method: 'POST',
    path: '/clients',
    summary: 'Open a client, who is sent nothing until invited',
    roles,
    body: clientDetails,
    response: client,
  }),
  inviteAll: endpoint({
    method: 'POST',
    path: '/clients/invitations',
    summary: 'Invite every client who has a number and no invitation. A number in another name is held back',
    roles,
    response: shape({ invited: reply.number, heldBack: reply.number }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/clients/:clientId',
    summary: 'One client',
    roles,
    params,
    response: client,
  }),
  change: endpoint({
    method: 'PUT',
    path: '/clients/:clientId',
    summary: 'Correct a client who has not joined. A new number ends their invitation',
    roles,
    params,
    body: clientDetails,
    response: client,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/clients/:clientId/invitation',
    summary:
      'Invite a client. If the number has an account the portfolio moves there, which for another name needs isSameClient',
    roles,
    params,
    body: shape({ isSameClient: optional(yesOrNo()) }),
    response: client,
  }),
  matters: endpoint({
    method: 'GET',
    path: '/clients/:clientId/matters',
    summary: "A client's matters on the caller's desks, by title",
    roles,
    params,
    query: shape(pageQuery),
    response: reply.page(
      shape({
        ...matterCardFields,
        reference: reply.text.nullable(),
        missingDate: reply.oneOf(MISSING_DATES).nullable(),
      }),
    ),
  }),
  addMatter: endpoint({
    method: 'POST',
    path: '/clients/:clientId/matters',
    summary: 'Open a matter for an application or registration that the firm already handles',
    roles,
    params,
    body: registrationDetails,
    response: matterCard,
  }),
};
