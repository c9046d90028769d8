export { RidesScreen as default } from '../../src/features/rides/list/RidesScreen';
