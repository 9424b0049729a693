#!/usr/bin/env bash
# Makes sure that a Node new enough for Expo comes first on the Makefile's PATH.
set -euo pipefail

if node -e 'const [a, b] = process.versions.node.split(".").map(Number); process.exit(a > 22 || (a === 22 && b >= 13) ? 0 : 1)' 2>/dev/null; then
  exit 0
fi
if ! command -v micromamba >/dev/null; then
  echo "This project needs Node 22.13 or newer. Install Node 24, or micromamba to have it fetched for you." >&2
  exit 1
fi
micromamba create --yes --quiet --prefix "$PWD/.tools/node" --channel conda-forge nodejs=24 >&2
