/** Falls back to the first image if `coverImageId` matches none. */
export function findCoverImage<Image extends { id: string }>(bike: {
  images: Image[];
  coverImageId: string | null;
}): Image | undefined {
  return bike.images.find((image) => image.id === bike.coverImageId) ?? bike.images[0];
}
