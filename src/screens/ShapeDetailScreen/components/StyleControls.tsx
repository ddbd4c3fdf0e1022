import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Slider} from '@/components/inputs/Slider';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {pathsOf} from '@/model/records/geometry';
import {styleOf} from '@/model/records/itemStyle';
import type {ItemStyle, Shape} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {editItem} from '@/runtime/recordEdits';
import {ColorChoice} from '@/screens/ShapeDetailScreen/components/ColorChoice';

export const StyleControls = ({shape}: {shape: Shape}) => {
  const {t} = useTranslation();
  // A second change must not wait for a large shape to be read again.
  const [chosen, setChosen] = useState(shape.style);
  const style = styleOf({kind: 'shape', style: chosen});
  const roles = pathsOf(shape.geometry).map(path => path.role);
  const change = (changed: ItemStyle) => {
    const next = {...chosen, ...changed};
    setChosen(next);
    editItem({id: shape.id, style: next}).catch(error => {
      setChosen(shape.style);
      showError(error);
    });
  };
  const opacitySlider = (field: 'opacity' | 'fillOpacity', label: string) => {
    const percent = Math.round(style[field] * 100);
    return (
      <Slider
        label={label}
        valueText={`${percent}%`}
        value={percent}
        min={0}
        max={100}
        step={5}
        onRelease={value => change({[field]: value / 100})}
      />
    );
  };

  return (
    <>
      <ColorChoice
        label={t('records.style.color')}
        value={style.color}
        onChange={color => change({color})}
      />
      {roles.some(role => role !== 'points') && (
        <>
          <Slider
            label={t('records.style.width')}
            valueText={String(style.width)}
            value={style.width}
            min={1}
            max={10}
            step={1}
            onRelease={width => change({width})}
          />
          {opacitySlider('opacity', t('records.style.opacity'))}
          <SwitchRow
            isFlush
            title={t('records.style.dashed')}
            value={style.isDashed}
            onChange={isDashed => change({isDashed})}
          />
        </>
      )}
      {roles.includes('ring') && (
        <>
          <ColorChoice
            label={t('records.style.fill_color')}
            value={style.fillColor}
            onChange={fillColor => change({fillColor})}
          />
          {opacitySlider('fillOpacity', t('records.style.fill_opacity'))}
        </>
      )}
    </>
  );
};
