import type { StandIns } from '../standIns/standIns';
import { offerControls } from './controls';
import { chooseFile, showToast } from './dom';
import { enlargeText } from './largeText';
import type { DevOptions } from './options';
import { cloudAcrossTabs } from './sharedCloud';
import { showShared } from './shareSheet';

/** Gives the stand-ins a face where the phone would show one. Tests find them on `window`. */
export function fitToBrowser(standIns: StandIns, options: DevOptions): StandIns {
  const { device, documents, notifier } = standIns;

  device.openUrl = async (url) => {
    device.opened.push(url);
    if (url.startsWith('settings:')) showToast('A phone would now open its system settings.');
    else open(url, '_blank', 'noopener');
  };
  notifier.show = async (notice) => {
    notifier.shown.push(notice);
    showToast(`${notice.title}\n${notice.body}`, () => notifier.tap(notice.nightDate));
  };
  documents.pick = async () => {
    const file = await chooseFile();
    return file && { bytes: file.size, text: () => file.text() };
  };
  documents.onShare(showShared);
  standIns.settingsSync = cloudAcrossTabs(options.scenario, standIns.settingsSync.kind);

  if (options.textScale !== 1) enlargeText(options.textScale);
  offerControls(standIns, options);
  Object.assign(window, { standIns });
  return standIns;
}
