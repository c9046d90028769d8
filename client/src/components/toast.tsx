import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { getErrorMessage } from '../api/api-error';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const HEADER_CLEARANCE = 64;

const useToastStore = create<{ toast: { message: string; isError: boolean } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string) {
  useToastStore.setState({ toast: { message, isError: false } });
}

export function showErrorToast(error: unknown) {
  useToastStore.setState({ toast: { message: getErrorMessage(error), isError: true } });
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: top + HEADER_CLEARANCE }}
    >
      <View role="status" className="max-w-full flex-row items-center gap-2 rounded-panel bg-text px-4 py-3">
        <Icon icon={toast.isError ? CircleAlert : Info} size={18} color="page" />
        <Text variant="smallStrong" color="page" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
