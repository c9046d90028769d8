import { PAGE_SIZE } from '@bendline/core/limits';
import type { RideListItem } from '@bendline/core/schemas/ride';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import { FIRST_PAGE, type PagePosition, type RideDownloader } from '../../sync/ride-downloader';
import type { RideStore } from '../store/ride-store';
import type { RideFilter } from '../store/rides-db';
import { getMonthStartMs } from './ride-months';
import { createStoredRideList } from './stored-ride-list';

interface RideListState {
  /** Latest start first. */
  rides: RideListItem[];
  /** The month in which the downloaded pages end, if the server has more pages. */
  incompleteMonthStartMs: number | null;
  isLoading: boolean;
  error: unknown;
}

/** Lists stored rides at once, and downloads only the server pages that cover the requested rides' months. */
export function createRideList(rideStore: RideStore, downloader: RideDownloader, filter: RideFilter) {
  const state = createStore<RideListState>(() => ({
    rides: [],
    incompleteMonthStartMs: null,
    isLoading: true,
    error: null,
  }));
  const storedList = createStoredRideList(rideStore, filter, (rides) => state.setState({ rides }));
  const downloadMutex = new Mutex();
  let nextPage: PagePosition | null = FIRST_PAGE;
  let requestedRideCount = PAGE_SIZE;

  const recordError = (error: unknown) => state.setState({ error, isLoading: false });

  async function downloadRequestedMonths() {
    while (nextPage) {
      const lastRide = (await storedList.readRides(requestedRideCount))[requestedRideCount - 1];
      if (lastRide && nextPage.beforeMs < getMonthStartMs(lastRide.startedAt)) break;

      state.setState({ isLoading: true });
      nextPage = await downloader.downloadPage(filter, nextPage);
      // Waits for the page's rides to be listed, so that no total is shown without them.
      await storedList.readRides(requestedRideCount);
      state.setState({ incompleteMonthStartMs: nextPage && getMonthStartMs(nextPage.beforeMs) });
    }
    // Guarded, because every scroll step ends here and must not render the list again.
    if (state.getState().isLoading) state.setState({ isLoading: false });
  }

  return {
    state,

    watchStore: () =>
      rideStore.watchChanges((rideIds) => void storedList.applyChanges(rideIds).catch(recordError)),

    /** Compares the requested rides with the server's again. Rejects with the error that it puts in `state`. */
    async refreshRides() {
      try {
        await storedList.readRides(requestedRideCount);
        await downloadMutex.runExclusive(() => {
          nextPage = FIRST_PAGE;
          state.setState({ error: null, isLoading: true });
          return downloadRequestedMonths();
        });
      } catch (error) {
        recordError(error);
        throw error;
      }
    },

    /** Loads one page past row `visibleIndex`. After an error it reads only stored rides, until a refresh. */
    async prefetchRides(visibleIndex: number) {
      requestedRideCount = visibleIndex + PAGE_SIZE;
      await storedList.readRides(requestedRideCount).catch(recordError);
      await downloadMutex.runExclusive(async () => {
        if (state.getState().error === null) await downloadRequestedMonths().catch(recordError);
      });
    },
  };
}
