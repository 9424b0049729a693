export PATH := $(CURDIR)/.tools/node/bin:$(CURDIR)/.tools/pnpm/node_modules/.bin:$(CURDIR)/node_modules/.bin:$(CURDIR)/apps/mobile/node_modules/.bin:$(PATH)
export EXPO_OFFLINE := 1
export EXPO_NO_TELEMETRY := 1
export TURBO_TELEMETRY_DISABLED := 1

# Through a shell, because make itself would look commands up on the PATH that it started with.
SHELL := /usr/bin/env bash
APP := cd apps/mobile &&
INSTALLED := node_modules/.installed
BUNDLED := app src assets index.ts *.config.js ../../packages/*/src ../../pnpm-lock.yaml
PORT := 8081

.PHONY: help setup dev test lint types unit web e2e build bundles phone phone-calls native icons screenshots bench import-preview ios android ios-release android-release privacy-page format

help: ## List the commands
	@grep -E '^[a-z0-9-]+:.*## ' Makefile | sed -E 's/:.*## /\t/' | expand -t 18

$(INSTALLED): pnpm-lock.yaml pnpm-workspace.yaml
	@scripts/find-node.sh
	@npm install --silent --prefix .tools/pnpm pnpm@12.31.0 >&2
	@pnpm install --frozen-lockfile >&2
	@touch $@

setup: $(INSTALLED) ## Install Node where needed, pnpm and the packages

dev: setup ## Start the app for a browser and for a phone's development build
	$(APP) expo start --dev-client --port $(PORT)

test: lint types unit e2e ## Run lint, types and every test

lint: setup
	eslint . --max-warnings 0
	prettier --check --log-level warn .

types: setup
	turbo run types

unit: setup
	turbo run test --concurrency 1

web: setup ## Export the browser build into apps/mobile/dist-web
	$(APP) expo export --platform web --output-dir dist-web

e2e: web
	scripts/find-chromium.sh
	$(APP) playwright test

build: setup ## Export iOS, Android and web into apps/mobile/dist
	$(APP) expo export --platform all --no-bytecode --source-maps
	$(APP) node --test 'scripts/checks/bundles/*.check.js'

# Exports the two phone bundles, unless those in dist are newer than every source.
bundles: setup
	@$(APP) if [[ ! -f dist/metadata.json || $$(find $(BUNDLED) -type f -newer dist/metadata.json) ]]; then \
		expo export --platform ios --platform android --no-bytecode --source-maps >&2; fi

phone: bundles web ## Run both phones' release bundles through the scenarios, or those whose file name holds ONLY=
	scripts/find-chromium.sh
	$(APP) tsc --project phone
	$(APP) node phone/run.js "$$ONLY"

phone-calls: bundles ## Print as JSON the native calls that a start makes, at three sizes of journal
	@$(APP) node phone/run.js --calls

native: setup ## Generate both phone projects, and check their settings and our Swift and Kotlin
	$(APP) expo prebuild --no-install --clean
	$(APP) node --test 'scripts/checks/native/*.check.js'

icons: setup ## Render the icons and the splash from their SVG drawings
	scripts/find-chromium.sh
	$(APP) node --experimental-strip-types --no-warnings scripts/renderIcons.mjs

screenshots: web ## Remake the README's pictures
	scripts/find-chromium.sh
	$(APP) SPEC_FOLDER=scripts playwright test

bench: web bundles ## Time the stores and a phone's start and taps without a JIT, and the screens in Chromium
	scripts/find-chromium.sh
	$(APP) node bench/runStores.js
	$(APP) node phone/run.js --times
	$(APP) node phone/run.js --taps
	$(APP) node bench/runScreens.js
	$(APP) SPEC_FOLDER=bench/photos playwright test

import-preview: setup ## Print as JSON what FILE=path would import
	@node packages/formats/scripts/importPreview.js "$$FILE"

ios: setup ## Build and run on iOS (needs Xcode)
	$(APP) expo run:ios

android: setup ## Build and run on Android (needs the Android SDK)
	$(APP) expo run:android

privacy-page: setup ## Write the privacy policy page into apps/mobile/dist-release
	$(APP) node --experimental-strip-types --no-warnings scripts/release/writePrivacyPage.js

ios-release: setup ## Archive for the App Store, and open the archive in Xcode's Organizer
	$(APP) expo prebuild --platform ios --no-install --clean
	$(APP) node scripts/release/check.js ios
	$(APP) pod install --project-directory=ios
	$(APP) xcodebuild archive -workspace ios/DecisionJournal.xcworkspace -scheme DecisionJournal -configuration Release \
		-destination generic/platform=iOS -archivePath dist-release/DecisionJournal.xcarchive -allowProvisioningUpdates
	$(APP) open dist-release/DecisionJournal.xcarchive

android-release: setup ## Build a signed bundle for Google Play, into apps/mobile/dist-release
	$(APP) expo prebuild --platform android --no-install --clean
	$(APP) node scripts/release/check.js android
	$(APP) NODE_ENV=production android/gradlew --project-dir android :app:bundleRelease
	$(APP) mkdir -p dist-release && cp android/app/build/outputs/bundle/release/app-release.aab dist-release/

format: setup ## Fix formatting and the order of imports
	eslint . --fix; prettier --write --log-level warn .
