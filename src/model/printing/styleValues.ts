import {
  featureFilter,
  latest,
  normalizePropertyExpression,
  type Color,
  type StylePropertyExpression,
  type StylePropertySpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {Ink} from '@/model/printing/pen';
import type {SceneLayer} from '@/model/scene/types';

/** The page points that one screen point of a line, dot or label takes. */
export const STYLE_POINT = 0.6;

export type StyledFeature = {
  form: 'Point' | 'LineString' | 'Polygon';
  properties: Record<string, unknown>;
};

const SPECIFICATIONS = latest as unknown as Record<
  string,
  Record<string, StylePropertySpecification | undefined>
>;

/** Answers for a layer's filter and properties, as the map engines would. */
export const styleReader = (layer: SceneLayer, zoom: number) => {
  const {filter} = featureFilter(layer.filter, 'filter');
  const given: Record<string, unknown> = {...layer.layout, ...layer.paint};
  const expressions = new Map<string, StylePropertyExpression>();
  const expressionOf = (name: string) => {
    const specification = (SPECIFICATIONS[`paint_${layer.type}`][name] ??
      SPECIFICATIONS[`layout_${layer.type}`][name])!;
    const expression =
      expressions.get(name) ??
      normalizePropertyExpression(
        given[name] ?? specification.default,
        name,
        specification,
      );
    expressions.set(name, expression);
    return expression;
  };

  return ({form, properties}: StyledFeature) => {
    const feature = {type: form, properties};
    if (!filter({zoom}, feature)) return undefined;
    const value = <Value>(name: string): Value =>
      expressionOf(name).evaluate({zoom}, feature);
    return {
      value,
      length: (name: string) => value<number>(name) * STYLE_POINT,
      ink: (colour: string, opacity: string): Ink => {
        const [red, green, blue, alpha] = value<Color>(colour).rgb;
        return [red, green, blue, alpha * value<number>(opacity)];
      },
    };
  };
};

export type FeatureStyle = NonNullable<
  ReturnType<ReturnType<typeof styleReader>>
>;
