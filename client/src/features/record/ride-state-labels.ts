import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';

export const RIDE_STATE_LABELS = {
  recording: { label: 'Recording', icon: CircleDot, color: 'danger' },
  paused: { label: 'Paused', icon: Pause, color: 'warning' },
  finished: { label: 'Unsaved ride', icon: Flag, color: 'accentText' },
} as const;
