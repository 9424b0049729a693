// The same cases on every run, so that a failure can be repeated.
require('fast-check').configureGlobal({ seed: 20270106 });
