// Hermes lacks these, so a test that reaches one, even inside a library, should fail here too.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Intl.Segmenter;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.DurationFormat;
