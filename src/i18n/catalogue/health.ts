import type { HealthProblem, HealthStoreName } from '@/services/health/healthSource';

const name: Record<HealthStoreName, string> = {
  appleHealth: 'Apple Health',
  healthConnect: 'Health Connect',
};

function problem(
  status: HealthProblem | 'timeout' | 'ok',
  store: HealthStoreName,
): { title: string; body: string } {
  switch (status) {
    case 'denied':
      return {
        title: 'Glucose access is off',
        body: `Dawnline needs your permission in ${name[store]} to show new nights.`,
      };
    case 'locked':
      return { title: `${name[store]} is locked`, body: 'Unlock your device, then try again.' };
    case 'timeout':
      return {
        title: `${name[store]} is slow to answer`,
        body: 'It gave no readings within 10 seconds.',
      };
    case 'unavailable':
      return {
        title: `${name[store]} is not available`,
        body:
          store === 'healthConnect'
            ? 'Install or update it from the Play Store. You can also import a file from your monitor’s website.'
            : 'An iPad needs iPadOS 17 or later. You can also import a file from your monitor’s website.',
      };
    default:
      return { title: `${name[store]} could not be read`, body: 'This often passes in a moment.' };
  }
}

export const healthText = {
  name,
  problem,
  reading: (store: HealthStoreName) => `Reading ${name[store]}`,
  permissionSteps: {
    appleHealth:
      'From the first page of Settings, go to Privacy & Security › Health › Dawnline, and turn on Blood Glucose and Sleep.',
    healthConnect:
      'In Health Connect, go to App permissions › Dawnline, and allow Blood glucose and Sleep.',
  } satisfies Record<HealthStoreName, string>,
};
