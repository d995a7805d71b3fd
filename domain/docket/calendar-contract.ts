import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { shape, verbatim } from '../contract/fields';
import { reply } from '../contract/reply';

export const calendarApi = {
  status: endpoint({
    method: 'GET',
    path: '/calendar',
    summary: "When the caller's calendar link was made, if there is one",
    roles: WHO_MAY.followWork,
    response: shape({ createdAt: reply.instant.nullable() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/calendar',
    summary: 'Make a private calendar link. It is shown once, and any earlier one stops working',
    roles: WHO_MAY.followWork,
    response: shape({ url: reply.text }),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/calendar',
    summary: 'Turn the calendar link off',
    roles: WHO_MAY.followWork,
    response: reply.nothing,
  }),
  feed: endpoint({
    method: 'GET',
    path: '/calendar/:token/mohar.ics',
    summary: "One person's docket as an iCalendar feed",
    roles: 'public',
    params: shape({ token: verbatim('Not a calendar link') }),
    response: 'text/calendar; charset=utf-8',
  }),
};
