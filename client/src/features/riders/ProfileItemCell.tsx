import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { PostCard } from '../feed/PostCard';
import { BikeGalleryButton } from '../garage/BikeGalleryButton';
import { BikeOverview } from '../garage/BikeOverview';
import type { ProfileItem } from './use-profile-items';

export function getProfileItemType(item: ProfileItem): string {
  if ('author' in item) return 'post';
  return 'make' in item ? 'bike' : 'photo';
}

export function ProfileItemCell({ item, index }: { item: ProfileItem; index: number }) {
  if ('author' in item) {
    return (
      <View className="px-1 pb-4">
        <PostCard post={item} />
      </View>
    );
  }
  if ('make' in item) {
    return (
      <Card className="mx-1 mb-4">
        <BikeOverview bike={item} />
        <BikeGalleryButton bike={item} />
      </Card>
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={`Photo ${index + 1}, open its post`}
      onPress={() => router.push(`/post/${item.postId}`)}
      className="px-1 pb-2"
    >
      <Photo url={item.url} size="thumbnail" className="aspect-square rounded-panel bg-card" />
    </Touchable>
  );
}
