import PluralRules from 'intl-pluralrules/plural-rules';

/** The library parses a count from its formatted text, so "1,003" would select the wrong form. */
class UngroupedPluralRules extends PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const formatOptions = { ...options, useGrouping: false };
    super(locales, formatOptions);
  }
}

// Hermes has no Intl.PluralRules.
if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules: UngroupedPluralRules });
