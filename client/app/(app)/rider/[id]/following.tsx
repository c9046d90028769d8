export { FollowingScreen as default } from '../../../../src/features/riders/FollowingScreen';
