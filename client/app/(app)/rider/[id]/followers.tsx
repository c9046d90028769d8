export { FollowersScreen as default } from '../../../../src/features/riders/FollowersScreen';
