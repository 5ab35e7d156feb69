const { hasFirebase } = require('./firebaseFiles');

const unlinked = { platforms: { android: null, ios: null } };

// Linking Crashlytics adds an Xcode build phase that requires GoogleService-Info.plist.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
