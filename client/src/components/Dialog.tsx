import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { ThemeScope } from '../theme/ThemeScope';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Called for the Android back button. */
  onDismiss: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** Visible while mounted. */
export function Dialog({ title, message, illustration, onDismiss, children }: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ThemeScope className="flex-1 bg-scrim">
        <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-16">
          <View className="w-full max-w-sm items-center gap-2 rounded-card border border-border bg-page p-6">
            {illustration !== undefined && <View className="mb-2">{illustration}</View>}
            <Text role="heading" variant="heading" className="text-center">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="muted" className="text-center">
                {message}
              </Text>
            )}
            <View className="mt-4 gap-2 self-stretch">{children}</View>
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
