import type { Flash } from '../board/flash';
import type { ApplicationDefect } from './application-image';

/**
 * A defect applies to whatever image the board installs. `dropDownload` breaks each connection after
 * a few kilobytes, and `losePower` switches the board off there, once.
 */
type UpdateFault = ApplicationDefect | 'dropDownload' | 'losePower' | 'loseStatuses';

/** The spare application partition of one board, and its bootloader's choice between the two. */
export class UpdatePartition {
  fault?: UpdateFault;
  /** The MD5 of the offer that `chunks` belong to. */
  md5?: string;
  chunks: Buffer[] = [];

  constructor(private readonly flash: Flash) {}

  /** Boots a new application once. Unless it confirms itself, the next boot restores the former. */
  selectApplication(): void {
    const { flash } = this;
    const { update, application } = flash;
    if (!update || update.state === 'rolledBack') return;
    flash.application = update.otherApplication;
    update.otherApplication = application;
    update.state = update.state === 'installed' ? 'unverified' : 'rolledBack';
    const { defect } = flash.application;
    if (!flash.firmware.hasRollback || defect === 'hang') flash.update = undefined;
    else if (defect === 'crash') this.selectApplication();
  }
}
