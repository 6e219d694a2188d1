import { screen } from '@testing-library/react-native';

import { getSummaryPath } from '@/sessions/summaryFile';
import { DOCUMENTS_URI } from '@dev/fakes/FakeDevice';
import { createDeviceWith, recordDelta, renderApp, setDelta } from '@dev/testing/renderApp';

const createBump =
  (centerSeconds, heightUt = 40) =>
  (seconds) =>
    heightUt * Math.exp(-(((seconds - centerSeconds) / 0.4) ** 2));

/** Each pass is `[durationMs, getDeltaUt]`, or a function that records it. */
async function compare(...passes) {
  const ids = [];
  const device = await createDeviceWith((stores, first) =>
    passes.forEach((pass, index) => {
      const session = Array.isArray(pass)
        ? recordDelta(stores, first, `Pass ${index + 1}`, ...pass)
        : pass(stores, first);
      ids.push(session.id);
    }),
  );
  return renderApp(`/compare?ids=${ids.join(',')}`, device);
}

const PASS = [6000, createBump(3)];

it('scores passes of different lengths and draws each', async () => {
  await compare(PASS, [9000, (seconds) => createBump(3)(seconds / 1.5)], PASS);
  expect(screen.getByText('1.00')).toBeOnTheScreen();
  expect(screen.getByText('The pattern repeats')).toBeOnTheScreen();
  expect(screen.getAllByTestId('chart-line')).toHaveLength(3);
});

it('suggests a third pass after two', async () => {
  await compare(PASS, PASS);
  expect(screen.getByText(/record a third/)).toBeOnTheScreen();
});

it('says when the passes differ in strength', async () => {
  await compare(PASS, [6000, createBump(3, 4)]);
  expect(screen.getByText(/over twice as much/)).toBeOnTheScreen();
});

it('shows no score for flat passes', async () => {
  await compare([3000, 0], [3000, 0]);
  expect(screen.getByText('Nothing to compare')).toBeOnTheScreen();
  expect(screen.queryByText(/^\d\.\d\d$/)).toBeNull();
});

it('raises the score when a late start is trimmed', async () => {
  const app = await compare(PASS, [10_000, createBump(7)]);
  expect(screen.getByText('The passes don’t line up')).toBeOnTheScreen();

  app.adjust('Start of Pass 2', 20);

  expect(screen.getByText('The pattern repeats')).toBeOnTheScreen();
});

it('offers to trim a pass with a gap, and then scores it', async () => {
  const app = await compare(PASS, ({ recorder }, device) => {
    setDelta(device, createBump(3));
    recorder.start('With a gap');
    device.clock.advance(6000);
    device.suspend(3000);
    device.clock.advance(1000);
    return recorder.stop();
  });
  expect(screen.getByText('A pass has a gap')).toBeOnTheScreen();

  await app.press('Use the longest stretch without a gap');

  expect(screen.getByText('The pattern repeats')).toBeOnTheScreen();
});

it('gives the reason for a pass of one row', async () => {
  await compare(PASS, ({ recorder }, { clock, magnetSource }) => {
    magnetSource.condition = 'stalled';
    recorder.start('One row');
    clock.advance(100);
    magnetSource.emit({ x: 0, y: 0, z: -48, timestampSeconds: clock.getUptimeSeconds() });
    return recorder.stop();
  });
  expect(screen.getByText('A pass is too short')).toBeOnTheScreen();
});

it('scores a pass whose CSV became shorter than its summary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await compare(PASS, (stores, device) => {
    const session = recordDelta(stores, device, 'Shortened', 60_000, createBump(3));
    const uri = `${DOCUMENTS_URI}/${session.filePath}`;
    const lines = device.disk.getText(uri).split('\n');
    device.disk.setContent(uri, `${lines.slice(0, 300).join('\n')}\n`);
    device.disk.files.delete(`${DOCUMENTS_URI}/${getSummaryPath(session.id, 0)}`);
    return session;
  });
  await app.advance(1000);
  expect(screen.getByText('The pattern repeats')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('offers a way back when the recordings are gone', async () => {
  await renderApp('/compare?ids=first,second');
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});
