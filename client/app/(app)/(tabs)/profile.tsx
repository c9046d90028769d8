export { OwnProfileScreen as default } from '../../../src/features/riders/OwnProfileScreen';
