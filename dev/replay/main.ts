// npm run -s replay -- FILE [--ask QUESTION]...
import { parseArgs } from 'node:util';
import { isAnalyzable } from '@/core/night/night';
import { coachReply } from '@/state/coachReply';
import { nightLine } from './nightLine';
import { replayFile } from './replayFile';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ask: { type: 'string', multiple: true } },
  });
  if (positionals.length !== 1)
    throw new Error('Usage: npm run -s replay -- FILE [--ask QUESTION]...');
  const app = await replayFile(positionals[0]);
  const { nights } = app.store.getState();
  if (!values.ask) return nights.forEach((night) => console.log(nightLine(night)));

  const latest = nights.findLast(isAnalyzable);
  if (!latest) throw new Error('The file has no analyzable night to ask about.');
  for (const question of values.ask) {
    const { kind, text, nights: cited } = await coachReply(app, latest, question);
    console.log(JSON.stringify({ question, kind, text, nights: cited }));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
