// Node has APIs that Hermes and React Native lack. Without them, code that would fail on a phone
// fails in the tests too.
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
delete globalThis.MessageEvent;
