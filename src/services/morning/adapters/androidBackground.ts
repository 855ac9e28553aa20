import {
  getGrantedPermissions,
  requestPermission,
  type BackgroundAccessPermission,
} from 'react-native-health-connect';
import { openHealthConnect } from '../../health/adapters/healthConnect';
import type { BackgroundWork } from '../backgroundWork';
import { periodicTask } from './periodicTask';

const BACKGROUND_READS: BackgroundAccessPermission = {
  accessType: 'read',
  recordType: 'BackgroundAccessPermission',
};

export const androidBackground: BackgroundWork = {
  ...periodicTask,

  async isAllowed() {
    const granted = (await openHealthConnect()) ? await getGrantedPermissions() : [];
    return granted.some(({ recordType }) => recordType === BACKGROUND_READS.recordType);
  },

  async requestPermission() {
    if (await openHealthConnect()) await requestPermission([BACKGROUND_READS]);
  },
};
