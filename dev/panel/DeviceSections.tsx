import { Text } from '@bendline/client/src/components/Text';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ImageOff from 'lucide-react-native/icons/image-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import Plane from 'lucide-react-native/icons/plane';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useStore } from 'zustand';
import type { DeviceState } from '../device/device-state';
import type { FramedPhone } from '../device/framed-phone';
import { ControlGrid } from './ControlGrid';
import { PanelSection } from './PanelSection';

const PUSH_MESSAGE = { title: 'Sunday ride', body: 'We leave the square at nine.' };

/** A switch that sets the device's `key` to `onValue` or `offValue`. */
function useDeviceSwitch<Key extends keyof DeviceState>(
  phone: FramedPhone,
  key: Key,
  [onValue, offValue]: [DeviceState[Key], DeviceState[Key]],
  applyChanges: (changes: Partial<DeviceState>) => void = phone.changeSystemSettings,
) {
  const isOn = useStore(phone.deviceStore, (device) => device[key] === onValue);
  return { isOn, onPress: () => applyChanges({ [key]: isOn ? offValue : onValue }) };
}

export function PhoneSection({ phone }: { phone: FramedPhone }) {
  const setState = (changes: Partial<DeviceState>) => void phone.deviceStore.setState(changes);
  const controls = [
    {
      label: 'Lock the screen',
      icon: Lock,
      ...useDeviceSwitch(phone, 'isScreenLocked', [true, false], setState),
    },
    { label: 'Go offline', icon: Plane, ...useDeviceSwitch(phone, 'isOffline', [true, false], setState) },
    { label: 'Restart the app', icon: RotateCw, onPress: phone.restartApp },
    { label: 'Kill the app', icon: Power, onPress: phone.killApp },
    { label: 'Send a push message', icon: BellRing, onPress: () => phone.sendPushMessage(PUSH_MESSAGE) },
  ];
  return (
    <PanelSection title="Phone" icon={Smartphone}>
      <ControlGrid controls={controls} />
    </PanelSection>
  );
}

export function PermissionsSection({ phone }: { phone: FramedPhone }) {
  const controls = [
    {
      label: 'Deny location',
      icon: MapPinOff,
      ...useDeviceSwitch(phone, 'foregroundPermission', ['denied', 'granted']),
    },
    {
      label: 'Deny background',
      icon: NavigationOff,
      ...useDeviceSwitch(phone, 'backgroundPermission', ['denied', 'granted']),
    },
    {
      label: 'Approximate only',
      icon: CircleDashed,
      ...useDeviceSwitch(phone, 'isLocationPrecise', [false, true]),
    },
    { label: 'Location off', icon: LocateOff, ...useDeviceSwitch(phone, 'isLocationEnabled', [false, true]) },
    { label: 'Deny camera', icon: CameraOff, ...useDeviceSwitch(phone, 'isCameraDenied', [true, false]) },
    { label: 'Deny photos', icon: ImageOff, ...useDeviceSwitch(phone, 'isLibraryDenied', [true, false]) },
  ];
  return (
    <PanelSection title="Permissions" icon={Shield}>
      <ControlGrid controls={controls} />
    </PanelSection>
  );
}

export function ShareSection({ phone }: { phone: FramedPhone }) {
  const sharedText = useStore(phone.deviceStore, (device) => device.sharedText);
  return (
    <PanelSection title="Share sheet" icon={Share2}>
      <Text variant="small" color={sharedText ? 'text' : 'muted'}>
        {sharedText ?? 'What you share from the app appears here.'}
      </Text>
    </PanelSection>
  );
}
