@import 'tailwindcss' source(none);
@import 'uniwind';
@import './tokens.generated.css';

@source '../../app';
@source '../';

/* Space is fixed and type is in rem, so that large text grows the words and not the gaps. */
@theme {
  --spacing: 4px;
  --radius-input: 8px;
  --radius-card: 12px;
  --radius-hero: 16px;
  --radius-sheet: 24px;
}
