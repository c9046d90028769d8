import { RouteThumbnail } from '@bendline/client/src/components/route/RouteThumbnail';
import { Text } from '@bendline/client/src/components/Text';
import { Touchable } from '@bendline/client/src/components/Touchable';
import { createThumbnailRoute } from '@bendline/core/route/thumbnail';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createDemoRoute } from '../demo/routes';
import type { FramedPhone } from '../device/framed-phone';
import { SIMULATOR_ROUTE_INDICES } from '../device/gps-simulator';
import { ControlGrid, getSelectionClass } from './ControlGrid';

function createRouteOptions() {
  return SIMULATOR_ROUTE_INDICES.map((routeIndex) => {
    const route = createDemoRoute(routeIndex);
    return { ...route, routeIndex, thumbnail: createThumbnailRoute([route.coordinates]) };
  });
}

export function RouteChoice({ phone: { simulator, getGuideLine } }: { phone: FramedPhone }) {
  const [options] = useState(createRouteOptions);
  const [isGuideMissing, setIsGuideMissing] = useState(false);
  const source = useStore(simulator.store, (state) => (state.usesBrowserLocation ? null : state.source));
  const browserLocationError = useStore(simulator.store, (state) => state.browserLocationError);

  function selectGuideLine() {
    const guideLine = getGuideLine();
    setIsGuideMissing(guideLine.length < 2);
    if (guideLine.length >= 2) simulator.selectLine(guideLine);
  }

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Demo route" className="flex-row flex-wrap gap-2">
        {options.map(({ routeIndex, passName, distanceM, thumbnail }) => {
          const isSelected = source?.kind === 'demo' && source.routeIndex === routeIndex;
          return (
            <Touchable
              key={routeIndex}
              role="radio"
              aria-label={passName}
              aria-checked={isSelected}
              onPress={() => simulator.selectSource({ kind: 'demo', routeIndex })}
              className={`grow basis-[45%] overflow-hidden ${getSelectionClass(isSelected)}`}
            >
              <RouteThumbnail route={thumbnail} className="mt-2 h-[72px]" />
              <View className="flex-row items-baseline justify-between gap-1 px-3 py-1.5">
                <Text variant="smallStrong" numberOfLines={1} className="flex-1">
                  {passName}
                </Text>
                <Text variant="caption">{Math.round(distanceM / 1000)} km</Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <ControlGrid
        controls={[
          {
            label: 'The route being followed',
            icon: Route,
            isOn: source?.kind === 'line',
            onPress: selectGuideLine,
          },
          {
            label: "This browser's location",
            icon: LocateFixed,
            isOn: !source,
            onPress: () => simulator.store.setState({ usesBrowserLocation: source !== null }),
          },
        ]}
      />
      {isGuideMissing && source?.kind === 'demo' && (
        <Text role="alert" variant="small" color="muted">
          First choose Ride this route on a post or a ride.
        </Text>
      )}
      {!source && browserLocationError && (
        <Text role="alert" variant="small" color="danger">
          {browserLocationError}
        </Text>
      )}
    </View>
  );
}
