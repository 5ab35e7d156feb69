/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

/** Downloaded from the Firebase console, and ignored by Git. */
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** With only one of the files, the other platform's build fails and names the missing one. */
const hasFirebase = Object.values(FIREBASE_FILES).some((file) => existsSync(path.join(__dirname, file)));

module.exports = { FIREBASE_FILES, hasFirebase };
