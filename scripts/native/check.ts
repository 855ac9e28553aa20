// Generates both native projects, which needs no platform SDK, and checks what they ask for.
import { before, describe } from 'node:test';
import { expo } from '../run';
import { checkAndroid } from './android';
import { checkIos } from './ios';
import { checkSyntax } from './syntax';

describe('the prebuilt projects', () => {
  before(() => expo('prebuild --clean --no-install'));
  describe('iOS', checkIos);
  describe('Android', checkAndroid);
});
describe('syntax', checkSyntax);
