export { ProfileEditorScreen as default } from '../../../src/features/riders/ProfileEditorScreen';
