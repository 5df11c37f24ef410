import { range } from 'es-toolkit';

import { buildCheckIn, buildDrawing, buildGridLineArt, buildPalette } from '../builders';

import { openSqlJsStore, type SqlJsStore } from './openSqlJsStore';
import { addDrawing } from './storeHelpers';

let store: SqlJsStore;

beforeEach(async () => {
  store = await openSqlJsStore();
});

describe.each([
  ['quotes', `It's "fine" \\ \`ok\``],
  ['SQL', `'); DROP TABLE palettes; $id`],
  ['markup', '<b>&amp;</b><![CDATA[ ]]>'],
  ['emoji', '👩🏽‍🎨 🏳️‍🌈 🇳🇿'],
  ['right-to-left text', '\u200Fمساء الخير, ערב טוב'],
  ['combining marks', 'cafe\u0301 caf\u00E9'],
  ['whitespace', ' one\r\n\ttwo '],
  ['only digits', '007'],
])('text with %s', (_name, text) => {
  it('survives a restart as a note', async () => {
    await store.saveCheckIn(buildCheckIn({ note: text }));

    store = await store.restart();

    expect(await store.getPendingCheckIn()).toMatchObject({ note: text });
  });

  it('survives a restart as a palette name', async () => {
    await store.savePalette(buildPalette({ name: text }));

    store = await store.restart();

    expect(await store.listPalettes()).toMatchObject([{ name: text }]);
  });

  it("survives a restart as the name of a drawing's palette", async () => {
    await addDrawing(store, buildDrawing({ progress: { customPalette: buildPalette({ name: text }) } }));

    store = await store.restart();

    expect(await store.getDrawing('drawing-1')).toMatchObject({ progress: { customPalette: { name: text } } });
  });
});

describe('the bytes of the database file', () => {
  const note = 'A private thought';
  const checkIn = buildCheckIn({ note });

  const isInDatabaseFile = (text: string) => store.database.readFileBytes().includes(text);

  it('contain a saved note', async () => {
    await store.saveCheckIn(checkIn);

    expect(isInDatabaseFile(note)).toBe(true);
  });

  it('lose the note of a discarded check-in', async () => {
    await store.saveCheckIn(checkIn);

    await store.deletePendingCheckIn(checkIn.id);

    expect(isInDatabaseFile(note)).toBe(false);
  });

  it('lose the note of a deleted drawing', async () => {
    await addDrawing(store, buildDrawing({ checkIn }));

    await store.deleteDrawing('drawing-1');

    expect(isInDatabaseFile(note)).toBe(false);
  });

  it('lose the note when all data is deleted', async () => {
    await addDrawing(store, buildDrawing({ checkIn }));

    await store.deleteAllData();

    expect(isInDatabaseFile(note)).toBe(false);
  });

  // With secure_delete alone, these note lengths and this deletion order leave a stale copy of a note.
  it('lose a note that SQLite had moved between pages', async () => {
    const drawingCount = 101;
    for (const index of range(drawingCount)) {
      const paddedNote = `[note ${index}]`.padEnd((index * 11) % 140, '.');
      const drawing = buildDrawing({ id: `${index}`, checkIn: buildCheckIn({ id: `${index}`, note: paddedNote }) });
      await addDrawing(store, drawing, buildGridLineArt(1, 1));
    }

    const deletionOrder = range(drawingCount).map((step) => (step * 3) % drawingCount);
    for (const index of deletionOrder) {
      await store.deleteDrawing(`${index}`);

      expect(isInDatabaseFile(`[note ${index}]`)).toBe(false);
    }
  });
});
