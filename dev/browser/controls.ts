import { SCENARIOS } from '../scenarios/scenarios';
import type { StandIns } from '../standIns/standIns';
import { button, chooseFile, element, showDialog } from './dom';
import { loadHealthFile } from './loadedFile';
import { forgetScenario, type DevOptions } from './options';

function showControls(standIns: StandIns, { scenario }: DevOptions): void {
  const scenarios = element(
    'select',
    { ariaLabel: 'Scenario', onchange: () => location.assign(`/?scenario=${scenarios.value}`) },
    ...Object.keys(SCENARIOS).map((name) =>
      element('option', { selected: name === scenario }, name),
    ),
  );
  const glance = standIns.glance.published.at(-1)?.timeline[0];
  showDialog(
    'Stand-ins',
    320,
    scenarios,
    button('Load a health-store file', async () => {
      const file = await chooseFile();
      if (file) loadHealthFile(await file.text());
    }),
    button('Mend the health store', () => {
      Object.assign(standIns.health, { problems: {}, delay: 0, lateness: 0 });
      standIns.device.comeToForeground();
    }),
    button('Run the background task', () => void standIns.background.wake()),
    button('Reinstall', () => {
      forgetScenario(scenario);
      location.assign('/');
    }),
    element('p', {}, glance ? `Widgets: ${glance.night.spoken} ${glance.score.spoken}` : ''),
  );
}

/** The controls show only when asked for: by `?controls`, or by Alt+D. */
export function offerControls(standIns: StandIns, options: DevOptions): void {
  if (new URLSearchParams(location.search).has('controls')) showControls(standIns, options);
  addEventListener('keydown', (event) => {
    if (!event.altKey || event.code !== 'KeyD') return;
    event.preventDefault();
    showControls(standIns, options);
  });
}
