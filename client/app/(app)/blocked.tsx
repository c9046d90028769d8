export { BlockedRidersScreen as default } from '../../src/features/riders/BlockedRidersScreen';
