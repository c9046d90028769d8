export { GarageScreen as default } from '../../../src/features/garage/GarageScreen';
