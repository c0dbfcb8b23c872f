import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runOnHermes } from '../support/hermes.js';

const TEXT =
  '\uFEFFMy stash\r\n\r\nNAME;Colour;Amount\r\nCrème;ivory;1½ yd\r\n藍 🧵;navy;2,375 yd\r\nPlaid;red;lots';

const { exported, reimported, imports } = await runOnHermes('test/hermes/entries/csv.js', {
  input: { files: [[...Buffer.from(TEXT)], [...Buffer.from('Name,Color\nCrème,white', 'latin1')]] },
});

test('export then import gives the same stash on Hermes', () => {
  assert.deepEqual(
    reimported,
    exported.map(({ id, photoPath, thumbnailPath, ...values }) => values),
  );
});

test('a semicolon file with a title and decimal commas imports on Hermes', () => {
  assert.deepEqual(
    imports[0].slice(0, 2).map(({ name, lengthIn }) => [name, lengthIn]),
    [
      ['Crème', 54],
      ['藍 🧵', 85.5],
    ],
  );
});

test('a bad row is named on Hermes', () => {
  assert.match(imports[0][2], /^Amount “lots”/);
});

test('a file that is not UTF-8 is refused on Hermes', () => {
  assert.match(imports[1], /not saved as CSV UTF-8/);
});
