// Hermes has no Intl.PluralRules, which messages with counts need.
import 'intl-pluralrules';
