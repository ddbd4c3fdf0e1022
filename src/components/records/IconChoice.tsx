import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {Icon} from '@/components/icons/Icon';
import {PlaceIcon} from '@/components/icons/PlaceIcon';
import {PLACE_ICON_NAMES} from '@/model/trails/icons';
import {iconOfSymbol, symbolOfIcon} from '@/model/trails/symbols';
import {colors, radii, TOUCH_TARGET} from '@/theme';

type Props = {symbol?: string; onChange: (symbol?: string) => void};

/** A saved point's icon: the plain pin, or one of the map's signs. */
export const IconChoice = ({symbol, onChange}: Props) => {
  const {t} = useTranslation();
  const chosen = iconOfSymbol(symbol);
  return (
    <View role="radiogroup" aria-label={t('trails.icon')} style={styles.icons}>
      {[undefined, ...PLACE_ICON_NAMES].map(icon => (
        <Pressable
          key={icon ?? 'pin'}
          role="radio"
          aria-label={t(icon ? `trails.kinds.${icon}` : 'trails.plain_pin')}
          aria-checked={icon === chosen}
          // An imported symbol that has no icon here is kept until another is picked.
          onPress={() =>
            icon !== chosen && onChange(icon && symbolOfIcon(icon))
          }
          style={({pressed}) => [
            styles.target,
            icon === chosen && styles.chosen,
            pressed && styles.pressed,
          ]}>
          {icon ? (
            <PlaceIcon kind={icon} />
          ) : (
            <Icon name="place" color={colors.secondary} />
          )}
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  icons: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  chosen: {borderWidth: 2, borderColor: colors.primary},
  pressed: {opacity: 0.6},
});
