import { captureState, scrollToEnd } from './captureState';

const openRow = (name) => (app) => app.press(name);

async function selectPasses(app, names) {
  await app.press('Compare');
  for (const name of names) await app.press(name, 'checkbox');
}

const comparePasses = (names) => async (app) => {
  await selectPasses(app, names);
  await app.press(/^Compare \d passes/);
};

const PASS_3 = /^Hallway wall, pass 3/;
const WALL_PASSES = [PASS_3, /^Hallway wall, pass 2/, /^Hallway wall, (?!pass)/];

captureState('sessions-empty', '/sessions', 'empty');
captureState('sessions', '/sessions', 'library');
captureState('sessions-unusual', '/sessions', 'unusual-library');
captureState('sessions-swiped', '/sessions', 'library', (app) => app.swipeRow(PASS_3));
captureState('sessions-selecting', '/sessions', 'library', (app) => selectPasses(app, WALL_PASSES));

captureState('detail', '/sessions', 'library', openRow(PASS_3));
captureState('detail-rows', '/sessions', 'library', async (app) => {
  await app.press(PASS_3);
  await scrollToEnd(app);
});
captureState('detail-components-zoomed', '/sessions', 'library', async (app) => {
  await app.press(PASS_3);
  await app.press('X Y Z', 'radio');
  await app.press('Zoom in');
});
captureState('detail-spectrum', '/sessions', 'library', async (app) => {
  await app.press(PASS_3);
  await app.press('Spectrum', 'radio');
});
captureState('detail-rename-empty', '/sessions', 'library', async (app) => {
  await app.press(PASS_3);
  await app.press('Rename');
  await app.enterName(' ', 'Save');
});
captureState('detail-markers', '/sessions', 'library', openRow(/^Magnet and ruler/));
captureState('detail-marker-list', '/sessions', 'library', async (app) => {
  await app.press(/^Magnet and ruler/);
  await app.getText('First 20 rows').scrollIntoViewIfNeeded();
});
captureState('detail-marker-label', '/sessions', 'library', async (app) => {
  await app.press(/^Magnet and ruler/);
  await app.press(/15 cm/);
});
captureState('detail-interrupted', '/sessions', 'library', openRow(/^Speaker/));
captureState('detail-long-name', '/sessions', 'unusual-library', async (app) => {
  await app.press(/^Neodymium/);
  await app.press('X Y Z', 'radio');
});
captureState('detail-gap', '/sessions', 'unusual-library', openRow(/^With a phone call/));
captureState('detail-missing', '/sessions', 'unusual-library', openRow(/^Garage door/));
captureState('detail-rebuilding', '/sessions', 'unusual-library', async (app) => {
  await app.press(/^Washing machine/);
  await app.advance(3000);
});
captureState('detail-one-row', '/sessions', 'unusual-library', openRow(/^One reading/));
captureState('detail-rebuild-failed', '/sessions', 'unusual-library', async (app) => {
  await app.run(({ device }) => (device.disk.freeByteCount = 0));
  await app.press(/^Washing machine/);
  await app.advance(500);
});
captureState('detail-two-hours', '/sessions', 'long-recording', openRow(/^Fridge motor/));
captureState('detail-exporting', '/sessions', 'long-recording', async (app) => {
  await app.press(/^Fridge motor/);
  await app.press('Choose format');
  await app.chooseAction(/semicolons \(/);
  await app.advance(40_000);
});
captureState('detail-not-found', '/sessions/unknown', 'empty');

captureState('compare', '/sessions', 'library', comparePasses(WALL_PASSES));
captureState(
  'compare-five',
  '/sessions',
  'library',
  comparePasses([...WALL_PASSES, /^Speaker/, /^Magnet/]),
);
captureState(
  'compare-gap',
  '/sessions',
  'unusual-library',
  comparePasses([/^With a/, /^Neodymium/]),
);
captureState(
  'compare-no-signal',
  '/sessions',
  'unusual-library',
  comparePasses([/^Empty desk, pass/, /^Empty desk, (?!pass)/]),
);
captureState(
  'compare-too-short',
  '/sessions',
  'unusual-library',
  comparePasses([/^One reading/, /^Neodymium/]),
);
captureState('compare-unavailable', '/compare', 'empty');
