import { readdirSync, readFileSync } from 'node:fs';
import { run } from '../run';

export function textOf(file: string): string {
  return readFileSync(file, 'utf8');
}

export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

export function nativeFiles(ending: string): string[] {
  return ['modules', 'targets'].flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith(ending))
      .map((file) => `${folder}/${file}`),
  );
}

export function linking(platform: 'ios' | 'android'): { linked: string[]; fromSource: string[] } {
  const ask = (command: string): string => run(`npx expo-modules-autolinking ${command} --json`);
  const { modules, configuration } = JSON.parse(
    ask(`resolve --platform ${platform === 'ios' ? 'apple' : platform}`),
  );
  const { dependencies } = JSON.parse(ask(`react-native-config --platform ${platform}`));
  const expoModules = modules.map((each: { packageName: string }) => each.packageName);
  return {
    linked: [...expoModules, ...Object.keys(dependencies)],
    fromSource: configuration.buildFromSource,
  };
}

export function missingFrom(found: string[], wanted: string[]): string[] {
  return wanted.filter((each) => !found.includes(each));
}
