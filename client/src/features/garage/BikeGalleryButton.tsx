import type { Bike } from '@bendline/core/schemas/bike';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { PhotoGallery } from '../../components/PhotoGallery';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../format/measurements';
import { getBikeName } from './bike-name';

/** Overlays the top-left corner of a bike's card. */
export function BikeGalleryButton({ bike }: { bike: Bike }) {
  const [isOpen, setIsOpen] = useState(false);
  if (bike.images.length === 0) return null;

  const label = formatCount(bike.images.length, 'photo');
  return (
    <>
      <Touchable
        aria-label={`View ${label} of ${getBikeName(bike)}`}
        onPress={() => setIsOpen(true)}
        className="absolute left-0 top-0 p-3"
      >
        <Pill icon={Images} label={label} />
      </Touchable>
      {isOpen && <PhotoGallery photos={bike.images} initialIndex={0} onClose={() => setIsOpen(false)} />}
    </>
  );
}
