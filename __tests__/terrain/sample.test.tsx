import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';

import {render, screen} from '@testing-library/react-native';

import {CentreReadout} from '@/components/terrain/CentreReadout';
import {SAMPLE_POINTS} from '@/model/sample/island';
import {records} from '@/runtime/records';
import {installSample} from '@/runtime/sample';
import {store} from '@/store';
import {i18n} from '@/translations/i18n';

test('the readout takes the summit from the bundled sample', async () => {
  const {summit} = SAMPLE_POINTS;
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <CentreReadout place={summit} />
      </I18nextProvider>
    </Provider>,
  );
  const height = await screen.findByText(/^[\d.]+ m$/, {}, {timeout: 30_000});
  expect(parseFloat(height.props.children[0])).toBeCloseTo(summit.eleM, 0);
  expect(screen.getByTestId('centre-readout')).toHaveTextContent(/Generated/);
});

test('installing the sample again restores what was deleted, and keeps edits', async () => {
  await installSample();
  const first = await records.list();
  const [renamed, deleted] = first.filter(({kind}) => kind === 'point');
  await records.apply({
    edits: [{id: renamed.id, name: 'Mine'}],
    remove: [deleted.id],
  });
  await installSample();
  expect(await records.list()).toHaveLength(first.length);
  expect((await records.get(renamed.id))?.name).toBe('Mine');
});
