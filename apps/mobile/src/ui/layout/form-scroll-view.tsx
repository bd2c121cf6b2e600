import { createContext, use } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from '../primitives/native-views';
import { sizes } from '../theme';

/** The height of the screen's footer, which stays above the keyboard. */
export const FooterHeightContext = createContext(0);

/** Keeps the focused field and its error above the keyboard and the screen's footer. */
export function FormScrollView(scrollProps: ScrollViewProps) {
  const footerHeight = use(FooterHeightContext);
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={footerHeight + sizes.field} />;
}
