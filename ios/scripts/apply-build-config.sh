#!/bin/bash
# An Xcode build phase. Makes the changes to the built app that the project file cannot make conditional.
set -euo pipefail

if [[ "$BURJLENS_HAS_FIREBASE" == YES ]]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# Only a debug build needs cleartext HTTP, for Metro and the development API.
if [[ "$CONFIGURATION" == Release ]]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
