import type { Param, ParamValue } from '@sdc/contracts';
import type { DevicePalette } from '../../ui';
import type { FormatContext } from './param-format';

export interface ControlProps extends FormatContext {
  /** Supplies the label, types and constraints. Its own `value` is ignored. */
  param: Param;
  /** Null if unknown. */
  value: ParamValue;
  isUnconfirmed?: boolean;
  isLastKnown?: boolean;
  /** `onFailure` is called if the node does not confirm `value`. */
  onChange: (value: ParamValue, onFailure?: () => void) => void;
  disabled?: boolean;
  isBusy?: boolean;
  palette?: DevicePalette;
  /**
   * For a form with its own submit button: a text field then calls `onChange` on every keystroke,
   * with null while its text is invalid.
   */
  isFormField?: boolean;
}
