import type { FeedScope } from '@bendline/core/schemas/post';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../app-shell/runtime-context';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ActivityBell } from '../activity/ActivityBell';
import { createFeedQueryOptions, revalidateFeed } from './feed-query';
import { FeedList } from './FeedList';

const SCOPE_OPTIONS = [
  { value: 'community', label: 'Community' },
  { value: 'friends', label: 'Friends' },
] as const;

function Feeds() {
  const { api, queryClient } = useRuntime();
  const [selectedScope, setSelectedScope] = useState<FeedScope>('community');
  const [isFriendsListMounted, setIsFriendsListMounted] = useState(false);
  // Loads Friends before its list is first opened, so that it is available offline.
  useInfiniteQuery({ ...createFeedQueryOptions(api, 'friends'), notifyOnChangeProps: [] });

  function selectScope(scope: FeedScope) {
    setSelectedScope(scope);
    if (scope === 'friends') setIsFriendsListMounted(true);
    void revalidateFeed(queryClient, scope);
  }

  return (
    <>
      <TabHeader title="Feed">
        <SegmentedControl
          label="Feed"
          options={SCOPE_OPTIONS}
          value={selectedScope}
          onChange={selectScope}
          className="-my-px ml-3 flex-1"
        />
        <ActivityBell />
      </TabHeader>
      <View className="flex-1">
        <FeedList scope="community" isSelected={selectedScope === 'community'} />
        {isFriendsListMounted && <FeedList scope="friends" isSelected={selectedScope === 'friends'} />}
      </View>
    </>
  );
}

export function FeedScreen() {
  // Set by the Post Composer. A new value resets the screen to the top of Community, where that post appears.
  const { queuedPostId } = useLocalSearchParams<{ queuedPostId?: string }>();

  return (
    <Screen>
      <Feeds key={queuedPostId} />
    </Screen>
  );
}
