/** Text lengths count Unicode code points. */
export const LIMITS = {
  emailLength: 254,
  displayNameLength: 40,
  bioLength: 300,
  homeRegionLength: 60,
  searchQueryLength: 60,
  bikeTextLength: 40,
  bikesPerRider: 100,
  imagesPerBike: 6,
  rideTitleLength: 100,
  rideNoteLength: 2000,
  ridePoints: 500_000,
  rideSegments: 10_000,
  rideSeconds: 366 * 24 * 3600,
  rideDistanceM: 40_000_000,
  speedMps: 90,
  photosPerRide: 30,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 50_000_000,
  imageEdgePx: 2048,
  captionLength: 500,
  commentLength: 500,
  reportDetailsLength: 500,
} as const;

export const PAGE_SIZE = 20;
