export { LikesScreen as default } from '../../../../src/features/feed/LikesScreen';
