export { BikeEditorScreen as default } from '../../../src/features/garage/BikeEditorScreen';
