import type { LocationAccess } from '../../../services/location';
import type { SettingsPage } from '../../../services/system';

export interface LocationProblem {
  title: string;
  message: string;
  settingsPage?: SettingsPage;
}

/** What prevents recording and can be fixed only in the system settings; null if nothing does. */
export function findLocationProblem(access: LocationAccess): LocationProblem | null {
  // Checked first, because iOS also reports the permission as denied while location is switched off.
  if (!access.isEnabled)
    return {
      title: 'Location is switched off',
      message: "Turn on Location in your phone's settings so Bendline can follow your ride.",
      settingsPage: 'location',
    };
  if (access.foreground === 'denied')
    return {
      title: 'Location access is off',
      message: "Bendline needs your location to draw your route. Allow it in your phone's settings.",
    };
  if (access.foreground === 'granted' && !access.isPrecise)
    return {
      title: 'Precise location is off',
      message:
        "An approximate position can't tell which road you're on. Turn on precise location for Bendline.",
    };
  return null;
}
