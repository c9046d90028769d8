export { RideSummaryScreen as default } from '../../../src/features/record/summary/RideSummaryScreen';
