import { readdirSync, readFileSync } from 'node:fs';
import { privacyPolicy } from '../catalogue/legal';

const filesIn = (folder) => readdirSync(folder).map((name) => `${folder}/${name}`);

const MEDICAL_CLAIM =
  /\b(?:cures?|heals?|prevents?|reverses|guarantee\w*|clinically|proven|FDA|diagnoses|treats|(?:lowers|improves|controls) your|(?:good|normal|healthy|perfect) (?:night|result|glucose)|you should (?:take|increase|reduce|stop)|AGP|GMI)\b/gi;

test.each(['src/i18n/catalogue', 'src/i18n/coach', 'store'].flatMap(filesIn))(
  '%s makes no medical claim',
  (file) => {
    expect(readFileSync(file, 'utf8').match(MEDICAL_CLAIM)).toBeNull();
  },
);

test('PRIVACY.md is the policy that the app shows', () => {
  const sections = privacyPolicy.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]);
  expect(
    readFileSync('PRIVACY.md', 'utf8')
      .trim()
      .split(/(?:\r?\n){2}/)
      .slice(1),
  ).toEqual(sections);
});
