import { execFileSync } from 'node:child_process';

import { createPlyExport } from './ply';

const POINTS = [
  { x: 0.0001, y: -1.5, z: 2.25, timestampMs: 0, magnitude: 48, delta: 0 },
  { x: -12.3456, y: 0, z: 0.5, timestampMs: 1, magnitude: 98.5, delta: 50 },
  { x: 3, y: 4, z: -5, timestampMs: 2, magnitude: 2691, delta: 2643 },
];

// three is an ES module that Jest needs half a minute to transform, so plain Node runs it.
const LOADER_SCRIPT = `
  import { readFileSync } from 'node:fs';
  import { ColorManagement } from 'three';
  import { PLYLoader } from 'three/examples/jsm/loaders/PLYLoader.js';

  ColorManagement.enabled = false;
  const loader = new PLYLoader();
  loader.setCustomPropertyNameMapping({ field: ['magnitude_ut', 'delta_ut'] });
  const { attributes } = loader.parse(readFileSync(0, 'utf8'));
  const entries = Object.entries(attributes).map(([name, { array }]) => [name, [...array]]);
  console.log(JSON.stringify(Object.fromEntries(entries)));
`;

describe("the PLY, read by three's loader,", () => {
  let attributes;
  beforeAll(() => {
    const input = createPlyExport('Speaker', POINTS, 100).text;
    const nodeArguments = ['--input-type=module', '--eval', LOADER_SCRIPT];
    attributes = JSON.parse(execFileSync(process.execPath, nodeArguments, { input }));
  });

  it('has the positions', () => {
    expect(attributes.position).toEqual(
      POINTS.flatMap(({ x, y, z }) => [x, y, z].map(Math.fround)),
    );
  });

  it('has the field values', () => {
    expect(attributes.field).toEqual([48, 0, 98.5, 50, 2691, 2643]);
  });

  it('has the colours of the range, from blue to red', () => {
    expect(attributes.color).toEqual([37, 106, 244, 71, 244, 37, 244, 37, 37]);
  });
});

describe('the PLY file', () => {
  it('is named after the scan', () => {
    expect(createPlyExport('a/b', POINTS, 100).fileName).toBe('a b.ply');
  });
});
