import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { EmptyState } from '../components/EmptyState';
import { ThemeScope } from '../theme/ThemeScope';
import { useServices } from './runtime-context';

export function CrashScreen({ error, retry }: { error: unknown; retry: () => void }) {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error, 'render'), [crashReporter, error]);

  return (
    <ThemeScope className="flex-1 justify-center bg-page">
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your rides are safe on this phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ThemeScope>
  );
}
