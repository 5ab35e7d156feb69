/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

/** Downloaded from the Firebase console, and ignored by Git. */
const firebaseFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** With only one of the files, the other platform's build fails and names the missing one. */
const hasFirebase = Object.values(firebaseFiles).some((file) => existsSync(path.join(__dirname, file)));

module.exports = { firebaseFiles, hasFirebase };
