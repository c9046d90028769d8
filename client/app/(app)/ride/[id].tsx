export { RideDetailScreen as default } from '../../../src/features/rides/detail/RideDetailScreen';
