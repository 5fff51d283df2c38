import {
  DAY_MS,
  fetchAllPages,
  hasErrorCode,
  type TimeRange,
  toIsoString,
} from '@home-care-clock/domain';

import { fetchVisitRecords, LIST_OPTIONS } from '@/lib/api/fetch-visit-records';
import type { SendRequest } from '@/lib/api/transport';
import { getMetadata, updateMetadata } from '@/lib/cache/cache';
import { coversRange, getCacheWindow, mergeRanges } from '@/lib/cache/cache-ranges';
import type { Cache } from '@/lib/cache/cache-schemas';
import { isVisitRelevant, planEviction } from '@/lib/cache/evict-cache';
import { mergeServerData } from '@/lib/cache/merge-server-data';

/** How long before a range an entry can start and still be found to overlap it. */
const ENTRY_LOOKBACK_MS = 31 * DAY_MS;

export interface DownloaderOptions {
  userId: string;
  sendRequest: SendRequest;
  cache: Cache;
  getCurrentTime(): number;
  /** Shifts that unsent records or drafts refer to. They are never evicted. */
  getPinnedShiftIds(): (string | null)[];
}

export interface Downloader {
  /** Downloads the profile and the cache window, then evicts what is no longer needed. */
  refreshCache(): Promise<void>;
  /** Downloads a range outside the cache window and keeps it until the app restarts. */
  downloadRange(range: TimeRange): Promise<void>;
  /** Downloads one visit with its records and keeps it until the app restarts. */
  downloadVisit(shiftId: string): Promise<void>;
}

export function createDownloader(options: DownloaderOptions): Downloader {
  const { userId, sendRequest, cache } = options;
  const requestedShiftIds = new Set<string>();
  const requestedRanges: TimeRange[] = [];

  async function fetchShift(id: string): Promise<void> {
    const shift = await sendRequest('getShift', { params: { id } }).catch((error: unknown) => {
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
    // A coordinator can read other caregivers' shifts, but the cache holds only the user's own.
    await (shift?.caregiverId === userId
      ? mergeServerData(cache, { shifts: [shift] })
      : cache.applyChanges({ visits: { [id]: null } }));
  }

  async function fetchShifts({ from, to }: TimeRange): Promise<void> {
    const shifts = await fetchAllPages((page) =>
      sendRequest(
        'listShifts',
        { query: { from, to, caregiverId: userId, ...page } },
        LIST_OPTIONS,
      ),
    );
    const downloadedRanges = mergeRanges([
      ...getMetadata(cache.getData()).downloadedRanges,
      { from, to },
    ]);
    await Promise.all([
      mergeServerData(cache, { shifts }),
      updateMetadata(cache, { downloadedRanges }),
    ]);

    // The list goes by scheduled time, so it omits shifts that were moved or worked at another time.
    const entryQuery = { from: toIsoString(Date.parse(from) - ENTRY_LOOKBACK_MS), to, userId };
    const entries = await fetchAllPages((page) =>
      sendRequest('listTimeEntries', { query: { ...entryQuery, ...page } }, LIST_OPTIONS),
    );
    const omittedIds = new Set<string>();
    for (const entry of entries) {
      if (entry.clockInAt >= from || (entry.clockOutAt ?? to) > from) omittedIds.add(entry.shiftId);
    }
    for (const [id, visit] of Object.entries(cache.getData().visits)) {
      if (isVisitRelevant(visit, { from, to })) omittedIds.add(id);
    }
    for (const { id } of shifts) omittedIds.delete(id);
    for (const id of omittedIds) await fetchShift(id);
  }

  async function fetchRecords(filter: TimeRange | { shiftId: string }): Promise<void> {
    await mergeServerData(cache, await fetchVisitRecords(sendRequest, { ...filter, userId }));
  }

  async function fetchTrips(range: TimeRange): Promise<void> {
    const trips = await fetchAllPages((page) =>
      sendRequest('listTrips', { query: { ...range, userId, ...page } }, LIST_OPTIONS),
    );
    await mergeServerData(cache, { trips });
  }

  async function fetchRange({ from, to }: TimeRange): Promise<void> {
    const range = { from, to };
    await Promise.all([fetchShifts(range), fetchRecords(range), fetchTrips(range)]);
  }

  return {
    async refreshCache() {
      const profile = await sendRequest('getProfile', {});
      const cacheWindow = getCacheWindow(options.getCurrentTime(), profile.agency);
      await Promise.all([updateMetadata(cache, { profile }), fetchRange(cacheWindow)]);

      const previousRanges = getMetadata(cache.getData()).downloadedRanges;
      const completedRanges = requestedRanges.filter((range) => coversRange(previousRanges, range));
      const downloadedRanges = mergeRanges([cacheWindow, ...completedRanges]);
      await updateMetadata(cache, { downloadedRanges, lastSyncAt: options.getCurrentTime() });
      const pinnedShiftIds = new Set([...requestedShiftIds, ...options.getPinnedShiftIds()]);
      await cache.applyChanges(
        planEviction(cache.getData(), [cacheWindow, ...requestedRanges], pinnedShiftIds),
      );
    },
    async downloadRange(range) {
      requestedRanges.push(range);
      await fetchRange(range);
    },
    async downloadVisit(shiftId) {
      requestedShiftIds.add(shiftId);
      await Promise.all([fetchShift(shiftId), fetchRecords({ shiftId })]);
    },
  };
}
