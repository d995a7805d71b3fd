/** Lists are parted by commas. */
export const calendar = {
  'calendar.months': 'January,February,March,April,May,June,July,August,September,October,November,December',
  'calendar.monthsShort': 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  'calendar.weekdays': 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday',
  'calendar.weekdaysShort': 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
  /** One for every four hours from midnight. */
  'calendar.dayParts': 'am,am,am,pm,pm,pm',
  /** A Day.js pattern, in which `a` is the part of the day. */
  'calendar.time': 'h:mm a',
} as const;
