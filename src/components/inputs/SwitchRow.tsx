import {View} from 'react-native';
import {Switch} from 'react-native-paper';

import {ListRow, type ListRowProps} from '@/components/lists/ListRow';

type Props = Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'isFlush' | 'testID'
> & {value: boolean; onChange: (value: boolean) => void};

export const SwitchRow = ({value, onChange, ...row}: Props) => (
  <ListRow
    {...row}
    role="switch"
    isChecked={value}
    onPress={() => onChange(!value)}
    mark={
      <View aria-hidden pointerEvents="none">
        <Switch value={value} />
      </View>
    }
  />
);
