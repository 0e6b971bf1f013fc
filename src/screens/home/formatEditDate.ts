const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', { weekday: 'short' });
const MONTH_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short' });

/** Formats `date` relative to `now`, such as "2 min ago", "Today", "Mon" or "3 Jan". */
export function formatEditDate(date: Date, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - date.getTime()) / MINUTE_MS);
  // `now` is refreshed once a minute, so the latest edit can lie slightly ahead of it.
  if (Math.abs(minuteCount) < 60) return minuteCount < 1 ? 'Just now' : `${minuteCount} min ago`;

  const dayCount = getLocalDayNumber(now) - getLocalDayNumber(date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < 7) return WEEKDAY_FORMAT.format(date);

  const dayAndMonth = `${date.getDate()} ${MONTH_FORMAT.format(date)}`;
  const isThisYear = date.getFullYear() === now.getFullYear();
  return isThisYear ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

function getLocalDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}
