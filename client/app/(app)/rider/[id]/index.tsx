export { RiderProfileScreen as default } from '../../../../src/features/riders/RiderProfileScreen';
