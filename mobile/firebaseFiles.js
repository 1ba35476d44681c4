/* global __dirname */
const fs = require('node:fs');
const path = require('node:path');

function findFile(relativePath) {
  return fs.existsSync(path.join(__dirname, relativePath)) ? relativePath : undefined;
}

const androidFile = findFile('./google-services.json');
const iosFile = findFile('./GoogleService-Info.plist');

// Firebase's config plugins and native modules throw without these files, which are not committed.
module.exports = { androidFile, iosFile, isFirebaseLinked: Boolean(androidFile && iosFile) };
