import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import * as v from 'valibot';

export const FREE_DAILY_PAGE_LIMIT = 5;

export const pageQuotaSchema = v.object({ dayKey: v.string(), opened: v.array(v.string()) });

export type PageQuota = v.InferOutput<typeof pageQuotaSchema>;

export function getDayKey(time: Date): string {
  // Under an Arabic locale, moment would write Arabic-Indic digits.
  return moment.tz(time, 'Asia/Dubai').locale('en').format('YYYY-MM-DD');
}

export function getCurrentQuota(storedQuota: PageQuota, now: Date): PageQuota {
  const dayKey = getDayKey(now);
  return storedQuota.dayKey === dayKey ? storedQuota : { dayKey, opened: [] };
}

export function getRemainingPageCount(quota: PageQuota): number {
  return Math.max(0, FREE_DAILY_PAGE_LIMIT - quota.opened.length);
}

/** Returns the quota after opening the building's page, or null if the quota does not allow it. */
export function consumePage(quota: PageQuota, buildingId: string): PageQuota | null {
  if (quota.opened.includes(buildingId)) {
    return quota;
  }
  return getRemainingPageCount(quota) > 0 ? { ...quota, opened: [...quota.opened, buildingId] } : null;
}
