#!/usr/bin/env bash
# Browser tests use the system's Chromium. Where there is none and apt can be used, this installs Debian's.
set -euo pipefail

[ -z "${CHROMIUM_PATH:-}" ] || exit 0
for name in chromium chromium-browser google-chrome; do
  if command -v "$name" >/dev/null; then exit 0; fi
done
if [ "$(id -u)" != 0 ] || ! command -v apt-get >/dev/null; then
  echo "No Chromium found. Install it, or set CHROMIUM_PATH to Chrome or Chromium." >&2
  exit 1
fi
apt-get update -qq
DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium fonts-roboto fonts-noto-cjk fonts-noto-color-emoji >/dev/null
