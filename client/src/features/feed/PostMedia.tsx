import type { PostCard } from '@bendline/core/schemas/post';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { Photo } from '../../components/Photo';
import { Pill } from '../../components/Pill';
import { BendsPill } from '../../components/route/BendsPill';
import { RoutePicture } from '../../components/route/RoutePicture';
import { RouteThumbnail } from '../../components/route/RouteThumbnail';

type PostMediaProps = Pick<PostCard, 'thumbnailRoute' | 'distanceM' | 'bends' | 'photoUrl' | 'photoCount'>;

function RouteInset({ route }: { route: string[] }) {
  if (route.length === 0)
    return <Pill icon={EyeOff} label="Route hidden" className="absolute left-2 top-2" />;
  return (
    <RouteThumbnail
      route={route}
      strokeWidth={4.5}
      className="absolute bottom-2 left-2 h-[104px] w-[104px] rounded-control border border-border bg-translucent p-2"
    />
  );
}

/** The route and the first photo. Its height is fixed, so the layout does not shift when the photo loads. */
export function PostMedia({ thumbnailRoute, distanceM, bends, photoUrl, photoCount }: PostMediaProps) {
  return (
    <View className="h-60 overflow-hidden rounded-panel border border-border bg-page">
      {photoUrl === null ? (
        <RoutePicture thumbnailRoute={thumbnailRoute} distanceM={distanceM} />
      ) : (
        <>
          <Photo url={photoUrl} size="card" className="flex-1 bg-border" />
          <RouteInset route={thumbnailRoute} />
        </>
      )}
      {thumbnailRoute.length > 0 && <BendsPill bends={bends} className="absolute left-2 top-2 max-w-[90%]" />}
      {photoCount > 1 && (
        <Pill icon={Images} label={`+${photoCount - 1}`} className="absolute bottom-2 right-2" />
      )}
    </View>
  );
}
