export { NotFoundScreen as default } from '../src/app-shell/NotFoundScreen';
