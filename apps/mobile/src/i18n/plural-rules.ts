// Hermes lacks Intl.PluralRules, which i18next uses to select `_one` and `_other` keys.
import 'intl-pluralrules';
