const { isFirebaseLinked } = require('./firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: isFirebaseLinked
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
