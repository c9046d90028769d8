export { ImportGpxScreen as default } from '../../../src/features/gpx/ImportGpxScreen';
