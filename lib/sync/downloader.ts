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
import { getCacheWindow, intersectRanges, mergeRanges } from '@/lib/cache/cache-ranges';
import type { Cache } from '@/lib/cache/cache-schemas';
import { isVisitRelevant, planEviction } from '@/lib/cache/evict-cache';
import { mergeServerData } from '@/lib/cache/merge-server-data';

/** How long before a range an entry can start and still be found to overlap it. */
const ENTRY_LOOKBACK_MS = 31 * DAY_MS;

/** How many requested ranges, and how many requested visits, stay cached. Android allows 6 MB. */
export const MAX_REQUESTED_COUNT = 4;

export interface DownloaderOptions {
  userId: string;
  sendRequest: SendRequest;
  cache: Cache;
  getCurrentTime(): number;
  /** Shifts that unsent records or drafts refer to. They are never evicted. */
  getPinnedShiftIds(): (string | null)[];
}

export interface Downloader {
  /** Downloads the profile, the cache window and the latest requests, and evicts the rest. */
  refreshCache(): Promise<void>;
  /** Downloads a range outside the cache window. The latest are kept until the app restarts. */
  downloadRange(range: TimeRange): Promise<void>;
  /** Downloads one visit with its records. The latest are kept until the app restarts. */
  downloadVisit(shiftId: string): Promise<void>;
}

/** Adds `request` as the most recent of at most `MAX_REQUESTED_COUNT` distinct requests. */
function appendRequest<Request>(requests: Request[], request: Request): Request[] {
  const otherRequests = requests.filter(
    (other) => JSON.stringify(other) !== JSON.stringify(request),
  );
  return [...otherRequests, request].slice(-MAX_REQUESTED_COUNT);
}

export function createDownloader(options: DownloaderOptions): Downloader {
  const { userId, sendRequest, cache } = options;
  let requestedShiftIds: string[] = [];
  let requestedRanges: TimeRange[] = [];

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
    for (const id of omittedIds) await fetchVisit(id);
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

  async function fetchRange(range: TimeRange): Promise<void> {
    await Promise.all([fetchShifts(range), fetchRecords(range), fetchTrips(range)]);
  }

  async function fetchVisit(shiftId: string): Promise<void> {
    await Promise.all([fetchShift(shiftId), fetchRecords({ shiftId })]);
  }

  async function evictCache(cacheWindow: TimeRange): Promise<void> {
    const ranges = [cacheWindow, ...requestedRanges];
    const pinnedShiftIds = new Set([...requestedShiftIds, ...options.getPinnedShiftIds()]);
    const downloadedRanges = intersectRanges(getMetadata(cache.getData()).downloadedRanges, ranges);
    await Promise.all([
      updateMetadata(cache, { downloadedRanges }),
      cache.applyChanges(planEviction(cache.getData(), ranges, pinnedShiftIds)),
    ]);
  }

  return {
    async refreshCache() {
      const profile = await sendRequest('getProfile', {});
      const cacheWindow = getCacheWindow(options.getCurrentTime(), profile.agency);
      try {
        await Promise.all([
          updateMetadata(cache, { profile }),
          ...mergeRanges([cacheWindow, ...requestedRanges]).map(fetchRange),
          ...requestedShiftIds.map(fetchVisit),
        ]);
        await cache.removeUnreadableEntities();
        await updateMetadata(cache, { lastSyncAt: options.getCurrentTime() });
      } finally {
        // A download that fails on a full disk succeeds only after an eviction.
        await evictCache(cacheWindow);
      }
    },
    downloadRange({ from, to }) {
      requestedRanges = appendRequest(requestedRanges, { from, to });
      return fetchRange({ from, to });
    },
    downloadVisit(shiftId) {
      requestedShiftIds = appendRequest(requestedShiftIds, shiftId);
      return fetchVisit(shiftId);
    },
  };
}
