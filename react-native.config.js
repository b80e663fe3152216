const { hasFirebaseFile } = require('./scripts/build-config');

// Firebase fails the build or the launch without its configuration file, so a platform that has none does not link it.
const firebase = {
  platforms: {
    ...(!hasFirebaseFile('android') && { android: null }),
    ...(!hasFirebaseFile('ios') && { ios: null }),
  },
};

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase },
};
