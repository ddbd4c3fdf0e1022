import frozen from '@testing/frozen/settings-1.json';

const SLICES = ['settings', 'layers', 'map', 'terrain', 'warnings'];
const WRONG = [null, 7e9, 'text', true, [null], [{}], [[]], {}, {lat: 'north'}];

const launchWith = (name: string, saved: unknown) => {
  jest.resetModules();
  const {savedValues} = require('react-native-mmkv-storage');
  savedValues.set(`state.1.${name}`, JSON.stringify(saved));
  const {loadState} = require('@/persistence/savedState');
  return {savedValues, loadState};
};

const defaults = require('@/store').createStore().getState();

test('a field of the wrong shape takes its default, and the others are kept', () => {
  const good = frozen.keyValue['state.1.layers'];
  const {loadState} = launchWith('layers', {...good, overlays: null});
  expect(loadState('layers', defaults.layers)).toMatchObject({
    ...good,
    overlays: [],
  });
});

// Fails when a slice gains a list or an object that has no rule.
test.each(SLICES)('no list or object of the wrong shape gets into %s', name => {
  const {savedValues, loadState} = launchWith(name, {});
  for (const wrong of WRONG) {
    savedValues.set(`state.1.${name}`, JSON.stringify(wrong));
    expect(loadState(name, defaults[name])).toMatchObject(defaults[name]);
    if (typeof wrong !== 'object' || wrong === null) continue;
    const fields = Object.keys(defaults[name]).map(field => [field, wrong]);
    savedValues.set(
      `state.1.${name}`,
      JSON.stringify(Object.fromEntries(fields)),
    );
    expect(loadState(name, defaults[name])).toEqual(defaults[name]);
  }
});
