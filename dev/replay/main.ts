import { readFileSync } from 'node:fs';
import { clockOf, contentsOf, type HealthFile } from '../scenarios/healthFile';
import { runScenario } from '../scenarios/history';
import { nightLine } from './nightLine';

async function main(): Promise<void> {
  const file: HealthFile = JSON.parse(readFileSync(process.argv[2], 'utf8'));
  const health = { contents: contentsOf(file) };
  const app = await runScenario({ now: clockOf(file), health });
  console.log(app.store.getState().nights.map(nightLine).join('\n'));
}

void main();
