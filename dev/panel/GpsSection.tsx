import { Button } from '@bendline/client/src/components/Button';
import { ProgressBar } from '@bendline/client/src/components/ProgressBar';
import { SegmentedControl } from '@bendline/client/src/components/SegmentedControl';
import { Text } from '@bendline/client/src/components/Text';
import { formatDistance, formatSpeed, joinMeasurement } from '@bendline/client/src/format/measurements';
import Mountain from 'lucide-react-native/icons/mountain';
import Play from 'lucide-react-native/icons/play';
import Satellite from 'lucide-react-native/icons/satellite';
import Split from 'lucide-react-native/icons/split';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { FramedPhone } from '../device/framed-phone';
import type { GpsSimulator } from '../device/gps-simulator';
import type { BikeMotion } from '../device/simulation';
import { ControlGrid } from './ControlGrid';
import { PanelSection } from './PanelSection';
import { RouteChoice } from './RouteChoice';

const RATE_OPTIONS = ['1', '2', '5', '10', '20'].map((value) => ({ value, label: `${value}×` }));

function describeMotion({ speedMps, offRoadM }: BikeMotion): string {
  if (offRoadM > 0) return 'Off the road';
  return speedMps > 0 ? joinMeasurement(formatSpeed(speedMps, 'metric')) : 'Standing';
}

function BikeProgress({ simulator }: { simulator: GpsSimulator }) {
  const { motion, isRiding, usesBrowserLocation } = useStore(simulator.store);
  const lengthM = simulator.getLengthM();

  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-1.5">
        <View className="flex-row justify-between">
          <Text variant="smallStrong">{describeMotion(motion)}</Text>
          <Text variant="small" color="muted">
            {joinMeasurement(formatDistance(lengthM - motion.distanceM, 'metric'))} left
          </Text>
        </View>
        <ProgressBar label="Position on the route" fraction={motion.distanceM / lengthM} />
      </View>
      <Button
        label={isRiding ? 'Stop' : 'Ride'}
        icon={isRiding ? Square : Play}
        size="pill"
        className="w-24"
        isDisabled={usesBrowserLocation}
        onPress={isRiding ? simulator.stopRiding : simulator.startRiding}
      />
    </View>
  );
}

export function GpsSection({ phone }: { phone: FramedPhone }) {
  const { store } = phone.simulator;
  const playbackRate = useStore(store, (state) => state.playbackRate);
  const isInTunnel = useStore(store, (state) => state.isInTunnel);
  const isOffRoad = useStore(store, (state) => state.isOffRoad);

  return (
    <PanelSection title="Simulated GPS" icon={Satellite}>
      <Text variant="small" color="muted">
        Press Start on the Record tab and the bike sets off.
      </Text>
      <RouteChoice phone={phone} />
      <BikeProgress simulator={phone.simulator} />
      <SegmentedControl
        label="Playback speed"
        options={RATE_OPTIONS}
        value={String(playbackRate)}
        onChange={(value) => store.setState({ playbackRate: Number(value) })}
      />
      <ControlGrid
        controls={[
          {
            label: 'Tunnel',
            icon: Mountain,
            isOn: isInTunnel,
            onPress: () => store.setState({ isInTunnel: !isInTunnel }),
          },
          {
            label: 'Leave the road',
            icon: Split,
            isOn: isOffRoad,
            onPress: () => store.setState({ isOffRoad: !isOffRoad }),
          },
        ]}
      />
    </PanelSection>
  );
}
