// Usage: node check.js [ios|android]. Fails without the legal links, or without what the named platform's build needs.
// Gradle and Xcode run it too, with no platform.

const { existsSync } = require('node:fs');
const { join } = require('node:path');

const { androidProblems, iosProblems, linkProblems } = require('./problems');

const ENV_FILE = join(__dirname, '../../.env');
const PLATFORM_PROBLEMS = { ios: iosProblems, android: androidProblems };

// As when Expo bundles the app, a variable that is already set wins over the file.
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const platformProblems = PLATFORM_PROBLEMS[process.argv[2]]?.(process.env) ?? [];
const problems = [...linkProblems(process.env), ...platformProblems];
// Xcode shows lines with this prefix in its issue list.
for (const problem of problems) console.error(`error: ${problem}`);
if (problems.length > 0) {
  console.error('See docs/publishing.md.');
  process.exit(1);
}
