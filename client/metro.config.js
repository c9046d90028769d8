const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// React Native's own module transform. Expo's emits a getter per export, which enlarges the bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// NativeWind's default rem of 14 would shrink every size on phones.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
