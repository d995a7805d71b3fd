import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { id, listOf, optional, shape, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { leaveFields, scheduleFields, weekdayField } from './hours';

const leave = shape({ id: reply.id, firstDay: reply.day, lastDay: reply.day });
export type Leave = InferType<typeof leave>;

const availability = shape({
  ...scheduleFields,
  /** False while the expert keeps the usual hours. */
  isOwn: reply.flag,
  daysOff: reply.list(leave),
  /** Calls booked before the hours changed. They stand unless the expert cancels them. */
  callsOutsideHours: reply.number,
});
export type Availability = InferType<typeof availability>;

export const availabilityApi = {
  get: endpoint({
    method: 'GET',
    path: '/availability',
    summary: "The expert's weekly hours and coming days off",
    roles: WHO_MAY.takeCalls,
    response: availability,
  }),
  setHours: endpoint({
    method: 'PUT',
    path: '/availability/hours',
    summary:
      'Set weekly hours, in minutes after midnight in India, for the weekdays named or else all. A field left out stays as it is',
    roles: WHO_MAY.takeCalls,
    body: shape({ ...scheduleFields, weekdays: listOf(weekdayField) }).partial(),
    response: availability,
  }),
  addDaysOff: endpoint({
    method: 'POST',
    path: '/availability/days-off',
    summary: 'Take days off. Refused when calls are booked on them, unless `cancelCalls` is set',
    roles: WHO_MAY.takeCalls,
    body: shape({ ...leaveFields, cancelCalls: optional(yesOrNo()) }),
    response: availability,
  }),
  removeDaysOff: endpoint({
    method: 'DELETE',
    path: '/availability/days-off/:leaveId',
    summary: 'Open days off for booking again',
    roles: WHO_MAY.takeCalls,
    params: shape({ leaveId: id() }),
    response: availability,
  }),
};
