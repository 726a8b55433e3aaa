import { createSettings } from '../../../../testing/builders';
import { createFakeKeyValueStorage } from '../../../../testing/fakes/keyValueStorage';
import { loadDrafts, loadSettings, saveSettings } from '../preferences';

const MALFORMED_VALUES = ['', '{"language":', '5', '[{}]'];

let storage;

beforeEach(() => {
  storage = createFakeKeyValueStorage();
});

describe('loadSettings', () => {
  it('returns the saved settings', async () => {
    const settings = createSettings({
      language: 'zh-Hans',
      alertThresholdMm: 2.5,
      remindersOn: false,
    });
    await saveSettings(storage, settings);
    expect(await loadSettings(storage, 'en')).toEqual(settings);
  });

  it.each(MALFORMED_VALUES)('returns the defaults for %j', async (json) => {
    storage.items.set('settings', json);
    expect(await loadSettings(storage, 'en')).toEqual(
      createSettings({ disclaimerAcceptedAt: null }),
    );
  });
});

describe('loadDrafts', () => {
  it.each(MALFORMED_VALUES)('returns no drafts for %j', async (json) => {
    storage.items.set('drafts', json);
    expect(await loadDrafts(storage)).toEqual([]);
  });
});
