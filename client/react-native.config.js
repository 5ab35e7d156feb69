const { hasFirebase } = require('./firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// Linking Crashlytics adds an Xcode build phase that requires GoogleService-Info.plist.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
