export interface DevOptions {
  scenario: string;
  /** Devices have storage of their own and share one key-value store. */
  device: string;
  now?: number;
  skipsWelcome: boolean;
  textScale: number;
}

export const DEFAULT_OPTIONS: DevOptions = {
  scenario: 'default',
  device: 'phone',
  skipsWelcome: false,
  textScale: 1,
};

const REMEMBERED = 'dev-options';

/** The router drops the query as it navigates, so the tab remembers it for the next reload. */
export function optionsFromAddress(): DevOptions {
  if (location.search) sessionStorage.setItem(REMEMBERED, location.search);
  const query = new URLSearchParams(sessionStorage.getItem(REMEMBERED) ?? '');
  return {
    scenario: query.get('scenario') ?? DEFAULT_OPTIONS.scenario,
    device: query.get('device') ?? DEFAULT_OPTIONS.device,
    now: Date.parse(query.get('now') ?? '') || undefined,
    skipsWelcome: query.get('welcome') === 'skip',
    textScale: Number(query.get('text')) || DEFAULT_OPTIONS.textScale,
  };
}

export function forgetScenario(scenario: string): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(`${scenario}:`)) localStorage.removeItem(key);
  }
}
