#!/usr/bin/env bash
# Runs ktlint: the one on PATH, or else conda-forge's, installed into .tools on first use.
set -euo pipefail

if command -v ktlint >/dev/null; then exec ktlint "$@"; fi
if ! command -v micromamba >/dev/null; then
  echo "Checking Kotlin needs ktlint. Install it, or micromamba to have it fetched for you." >&2
  exit 1
fi
prefix="$(cd "$(dirname "$0")/.." && pwd)/.tools/ktlint"
[ -x "$prefix/bin/ktlint" ] || micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge ktlint >&2
exec micromamba run --prefix "$prefix" ktlint "$@"
