import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { useNow } from './useNow';

/** The later of the server's day and the device's, so that a cached reply never shows more time than is left. */
export function useDocketDay(serverDay: Day | undefined): Day {
  const deviceDay = dayInIndia(useNow());
  return serverDay && serverDay > deviceDay ? serverDay : deviceDay;
}
