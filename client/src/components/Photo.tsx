import type { ImageSize } from '@bendline/core/schemas/image';
import { Image, type ImageContentFit } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../app-shell/runtime-context';
import { useSession } from '../features/auth/session-context';

interface PhotoProps {
  /** An API path such as `/images/ID`, or the URI of a local file. */
  url: string;
  size: ImageSize;
  /** Omit for a decorative image. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Sets the size, so that the layout does not shift when the image loads. */
  className: string;
}

export function Photo({ url, size, label = '', contentFit = 'cover', className }: PhotoProps) {
  const { apiUrl } = useServices();
  const token = useSession()?.token;
  const source = useMemo(() => {
    // The token goes only to our own API.
    if (!url.startsWith('/')) return { uri: url };
    return token
      ? { uri: `${apiUrl}${url}?size=${size}`, headers: { Authorization: `Bearer ${token}` } }
      : null;
  }, [apiUrl, url, size, token]);

  return (
    <View className={`overflow-hidden ${className}`}>
      <Image
        source={source}
        recyclingKey={url}
        alt={label}
        accessibilityLabel={label}
        contentFit={contentFit}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
