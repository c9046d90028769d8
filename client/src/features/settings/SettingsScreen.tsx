import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Handshake from 'lucide-react-native/icons/handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLegalPages } from '../auth/use-legal-pages';
import { AccentPicker } from './AccentPicker';
import { DefaultBikeRow } from './DefaultBikeRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { useSettings, useUnits } from './settings-store';
import { ControlRow, NavigationRow, SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
] as const;

export function SettingsScreen() {
  const theme = useSettings((settings) => settings.theme);
  const units = useUnits();
  const legalPages = useLegalPages();
  const externalLinkIcon = <Icon icon={ExternalLink} size={18} color="muted" />;

  return (
    <Screen>
      <Header title="Settings" />
      <ScreenScrollView>
        <SettingsGroup label="Appearance">
          <ControlRow label="Theme">
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={theme}
              onChange={(value) => useSettings.setState({ theme: value })}
            />
          </ControlRow>
          <ControlRow label="Accent colour">
            <AccentPicker />
          </ControlRow>
        </SettingsGroup>
        <SettingsGroup label="Riding">
          <ControlRow label="Units">
            <SegmentedControl
              label="Units"
              options={UNIT_OPTIONS}
              value={units}
              onChange={(value) => useSettings.setState({ units: value })}
            />
          </ControlRow>
          <DefaultBikeRow />
        </SettingsGroup>
        <SettingsGroup label="Privacy and safety">
          <NavigationRow icon={Ban} label="Blocked riders" onPress={() => router.push('/blocked')} />
          <ListRow {...legalPages.communityRules} role="link" icon={Handshake} trailing={externalLinkIcon} />
          <ListRow {...legalPages.privacy} role="link" icon={ShieldCheck} trailing={externalLinkIcon} />
        </SettingsGroup>
        <SettingsGroup label="Account">
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsGroup>
      </ScreenScrollView>
    </Screen>
  );
}
