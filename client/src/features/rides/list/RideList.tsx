import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionError } from '../../../api/api-error';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { NextPageSpinner } from '../../../components/NextPageSpinner';
import { useRefreshControl } from '../../../components/use-refresh-control';
import { MonthHeader } from './MonthHeader';
import type { RideListRow } from './ride-months';
import { RideCard } from './RideCard';
import { RideListSkeleton } from './RideListSkeleton';
import { useRideList } from './use-ride-list';

const getRowKey = (row: RideListRow) => (row.type === 'month' ? String(row.startMs) : row.ride.id);

const renderRow = ({ item: row }: { item: RideListRow }) =>
  row.type === 'month' ? <MonthHeader month={row} /> : <RideCard ride={row.ride} />;

/** `bikeId` is read once: give the list a new `key` to change it. */
export function RideList({ bikeId }: { bikeId: string | undefined }) {
  const { rows, isLoading, error, refreshRides, prefetchRides } = useRideList(bikeId);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(refreshRides);
  const retryRefresh = () => void refreshRides();

  if (rows.length === 0) {
    if (error) return <ErrorState error={error} onRetry={retryRefresh} />;
    if (isLoading) return <RideListSkeleton />;
    return (
      <EmptyState
        icon={Route}
        title={bikeId ? 'No rides on this bike yet' : 'No rides yet'}
        message="Record a ride and it will be kept here with its route and photos."
        action={{ label: 'Record a ride', onPress: () => router.dismissTo('/record') }}
      />
    );
  }

  const isOffline = error instanceof ConnectionError;
  return (
    <>
      {error !== null && (
        <Banner
          className="mx-4 mb-1 mt-3"
          icon={isOffline ? WifiOff : undefined}
          title={isOffline ? 'Offline' : "Rides couldn't be refreshed"}
          message="Showing the rides on this phone."
          action={{ label: 'Refresh', onPress: retryRefresh }}
        />
      )}
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        // The default would keep a ride that is inserted at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onViewableItemsChanged={({ viewableItems }) => prefetchRides(viewableItems.at(-1)?.index ?? 0)}
        contentContainerStyle={{ paddingBottom: insets.bottom + 4 }}
        refreshControl={refreshControl}
        ListFooterComponent={isLoading ? <NextPageSpinner /> : null}
      />
    </>
  );
}
