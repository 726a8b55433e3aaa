import { findBundleViolations } from '../bundles';

const SOURCE_PATHS = [
  '/src/services/device/createDeviceServices.ts',
  '/node_modules/library/dev/index.js',
];
const BUNDLE = { sourcePaths: SOURCE_PATHS, modelNames: ['engine', 'paint', 'tire'] };

it('accepts a production bundle with every model', () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

it.each(['/dev/options.ts', '/node_modules/@litertjs/core/dist/index.js'])(
  'reports the development module %s',
  (sourcePath) => {
    const bundle = { ...BUNDLE, sourcePaths: [...SOURCE_PATHS, sourcePath] };
    expect(findBundleViolations(bundle)).toEqual([`development code ${sourcePath} is bundled`]);
  },
);

it('reports a missing model', () => {
  const bundle = { ...BUNDLE, modelNames: ['engine', 'paint'] };
  expect(findBundleViolations(bundle)).toEqual(['tire.tflite is not bundled']);
});

it('reports a bundle without the device services', () => {
  expect(findBundleViolations({ ...BUNDLE, sourcePaths: [] })).toEqual([
    expect.stringContaining('createDeviceServices.ts is not bundled'),
  ]);
});
