export { ComposerScreen as default } from '../../../src/features/composer/ComposerScreen';
