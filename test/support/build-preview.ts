import { exportPreview } from '../../dev/launcher/expo-cli';
import { TEST_BUNDLE_DIRECTORY } from './preview-server';

/** Set REUSE_BUNDLE=1 to skip the build when only tests have changed. */
export default async function buildPreview() {
  if (!process.env.REUSE_BUNDLE) await exportPreview(TEST_BUNDLE_DIRECTORY, 'development');
}
