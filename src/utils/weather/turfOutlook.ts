/** Reads the server's model outputs for display. No model is calculated on the phone. */

import type { WeatherDayRead } from '../../types/api';
import { addLocalDays, DAYS_PER_WEEK, getLocalDate, getLocalTime } from '../dates';
import { sumValues } from '../numbers';

export const DOLLAR_SPOT_ALERT_PERCENT = 20;
export const BROWN_PATCH_WARNING_INDEX = 6;
export const FROST_TEMPERATURE_C = 3;

const MORNING_END_TIME = '10:00';
const DECIMAL_STEP = 0.1;

export type GrowthLevel = 'peak' | 'strong' | 'slow' | 'minimal';

export function convertToPercent(fraction: number | null | undefined): number | null {
  return fraction === null || fraction === undefined ? null : fraction * 100;
}

/** Rounds to one decimal. A value under limit stays under it. */
function roundBelowLimit(value: number, limit: number): number {
  return Number((value < limit ? Math.min(value, limit - DECIMAL_STEP) : value).toFixed(1));
}

/** Rounds to a whole percent, or to one decimal where that would reach 20 or 100 from below. */
export function roundRiskPercent(percent: number): number {
  const wholePercent = Math.round(percent);
  const isLimit = wholePercent === DOLLAR_SPOT_ALERT_PERCENT || wholePercent === 100;
  if (!isLimit || percent >= wholePercent) return wholePercent;
  return roundBelowLimit(percent, wholePercent);
}

/** Every negative index means the same, no risk, and is shown as 0. */
export function roundBrownPatchIndex(index: number): number {
  return roundBelowLimit(Math.max(index, 0), BROWN_PATCH_WARNING_INDEX);
}

/** Uses the rounded percent, so that the level agrees with the figure beside it. */
export function getGrowthLevel(percent: number): GrowthLevel {
  const wholePercent = Math.round(percent);
  if (wholePercent >= 90) return 'peak';
  if (wholePercent >= 50) return 'strong';
  return wholePercent >= 10 ? 'slow' : 'minimal';
}

export function getNextMorningDate(nowMs: number, timezone: string): string {
  const today = getLocalDate(nowMs, timezone);
  return getLocalTime(nowMs, timezone) < MORNING_END_TIME ? today : addLocalDays(today, 1);
}

/** Returns the highest risk ahead, if it is an alert and its displayed value exceeds today's. */
export function findDollarSpotPeak(
  days: WeatherDayRead[],
  today: string,
): { date: string; percent: number } | null {
  const [peak] = days
    .filter((day) => day.date >= today && day.dollarSpotAlert)
    .map((day) => ({
      date: day.date,
      percent: roundRiskPercent(convertToPercent(day.dollarSpotRisk) ?? 0),
    }))
    .sort(
      (first, second) => second.percent - first.percent || first.date.localeCompare(second.date),
    );
  return peak && peak.date !== today ? peak : null;
}

interface WaterBalance {
  balanceMm: number;
  rainMm: number;
  evapotranspirationMm: number;
}

/** Covers the 7 days that end today. Returns null when one of them is missing. */
export function summarizeWaterBalance(days: WeatherDayRead[], today: string): WaterBalance | null {
  const week = days.filter(
    ({ date }) => date > addLocalDays(today, -DAYS_PER_WEEK) && date <= today,
  );
  const balanceMm = week.at(-1)?.waterBalanceMm ?? null;
  if (week.length < DAYS_PER_WEEK || balanceMm === null) return null;
  const rainMm = sumValues(week.map((day) => day.precipMm ?? 0));
  return { balanceMm, rainMm, evapotranspirationMm: rainMm - balanceMm };
}
