export { DiscoverScreen as default } from '../../../src/features/riders/DiscoverScreen';
