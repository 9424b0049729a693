/* A browser ignores the `maxFontSizeMultiplier` that `Text` gives its headings. */
:root {
  --text-3xl: min(1.875rem, 30px * 1.4);
  --text-2xl: min(1.5rem, 24px * 1.5);
  --text-xl: min(1.25rem, 20px * 1.7);
  --text-lg: min(1.125rem, 18px * 1.8);
}
