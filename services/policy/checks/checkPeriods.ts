import type { PolicyDialect } from '@/services/headscale/policyDialect';

const HOURS_IN = { h: 1, m: 1 / 60, s: 1 / 3600 };
const MOST_HOURS = 168;

const CLOCK_PART = /(\d+(?:\.\d*)?|\.\d+)([nuµμm]s|s|m|h)/g;
const CLOCK_PERIOD = new RegExp(`^[+-]?(0|(${CLOCK_PART.source})+)$`);
const CALENDAR_PERIOD = /^(0|(?=.)(\d+y)?(\d+w)?(\d+d)?(\d+h)?(\d+m)?(\d+s)?(\d+ms)?)$/;

function hoursIn(period: string): number {
  const units: Partial<Record<string, number>> = HOURS_IN;
  const hours = [...period.matchAll(CLOCK_PART)].reduce(
    (sum, [, count, unit = '']) => sum + Number(count) * (units[unit] ?? 0),
    0,
  );
  return period.startsWith('-') ? -hours : hours;
}

/** Whether the release can read how long an SSH check lasts. */
export function takesCheckPeriod(period: string, { checkPeriods }: PolicyDialect): boolean {
  if (checkPeriods === 'calendar') return CALENDAR_PERIOD.test(period);
  if (checkPeriods === 'required') return CLOCK_PERIOD.test(period);
  if (!CLOCK_PERIOD.test(period)) return period === 'always';
  const hours = hoursIn(period);
  return hours >= 0 && hours <= MOST_HOURS;
}
