const hasFirebase = Boolean(process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICE_INFO_PLIST);
const UNLINKED = { platforms: { android: null, ios: null } };

// Without its config plugin (see app.config.ts), a linked Firebase fails `pod install`.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
