import type { Bike } from '@bendline/core/schemas/bike';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { useRuntime } from '../../app-shell/runtime-context';
import { playHaptic } from '../../components/haptics';
import { showErrorToast } from '../../components/toast';
import { useViewerId } from '../auth/session-context';
import { computeBikeOrder, createReorderMutation } from './bike-order';
import { GarageBikeCard } from './GarageBikeCard';

// The list's pan gesture competes with scrolling. It must activate first during a drag, and last otherwise.
const ACTIVATION_DISTANCE = { dragging: 5, idle: 40 };

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingVertical: 8 } });

export function GarageList({ bikes }: { bikes: Bike[] }) {
  const { api, queryClient } = useRuntime();
  const reorder = useMutation(createReorderMutation(api, queryClient, useViewerId()));
  const [isDragging, setIsDragging] = useState(false);

  function moveBike(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return;
    reorder.mutate(computeBikeOrder(bikes, fromIndex, toIndex), { onError: showErrorToast });
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${bikes.length}`);
  }

  return (
    <DraggableFlatList
      data={bikes}
      keyExtractor={(bike) => bike.id}
      activationDistance={isDragging ? ACTIVATION_DISTANCE.dragging : ACTIVATION_DISTANCE.idle}
      style={styles.list}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      onDragBegin={() => {
        setIsDragging(true);
        playHaptic('tap');
      }}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        moveBike(from, to);
      }}
      renderItem={({ item: bike, drag }) => (
        <ScaleDecorator activeScale={1.03}>
          <View className="px-4 py-2">
            <GarageBikeCard
              bike={bike}
              index={bikes.indexOf(bike)}
              bikeCount={bikes.length}
              onMove={moveBike}
              onDragStart={drag}
            />
          </View>
        </ScaleDecorator>
      )}
    />
  );
}
