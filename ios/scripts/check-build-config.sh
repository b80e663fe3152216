#!/bin/bash
# An Xcode build phase. Fails if .env lacks a value that a release needs, or changed after `pod install`.
set -euo pipefail

arguments=(ios)
if [[ "$CONFIGURATION" == Release ]]; then
  arguments+=(--release)
fi
current_config=$("$NODE_BINARY" "$SRCROOT/../scripts/build-config.js" "${arguments[@]}")

if [[ "$current_config" != "$(cat "$SRCROOT/build/BuildConfig.xcconfig")" ]]; then
  echo "error: .env, the version or GoogleService-Info.plist changed. Run 'bundle exec pod install' in ios/." >&2
  exit 1
fi
