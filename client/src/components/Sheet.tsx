import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Rendered in a portal at the root, outside the screen's navigation context. */
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: colors.scrim }]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-card border border-b-0 border-border bg-card" />;
}

function SheetHandle() {
  return <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />;
}

export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    if (!isOpen) return modalRef.current?.dismiss();
    Keyboard.dismiss();
    modalRef.current?.present();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || process.env.EXPO_OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      topInset={insets.top + 48}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The defaults merge the sheet into one slider element and hide its rows from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View role="dialog" aria-modal aria-label={title} style={{ paddingBottom: insets.bottom + 12 }}>
          <View className="flex-row items-center pl-4 pr-2">
            <Text role="heading" variant="heading" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
