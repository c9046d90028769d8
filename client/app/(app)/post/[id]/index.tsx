export { PostScreen as default } from '../../../../src/features/feed/PostScreen';
