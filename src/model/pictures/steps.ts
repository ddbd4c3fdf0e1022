import type {
  EncodedPicture,
  Picture,
  Pixels,
  ShadedPicture,
  ShaderInput,
} from '@/model/pictures/types';

export type ShadedStep = Omit<ShadedPicture, 'inputs'> & {
  inputs: (Omit<ShaderInput, 'picture'> & {step: number})[];
};
export type Step = Pixels | EncodedPicture | ShadedStep;

/**
 * A picture's parts in drawing order, itself last. A part that several passes
 * read appears once, which a copy of the tree to another thread would lose.
 */
export const stepsOf = (picture: Picture): Step[] => {
  const steps: Step[] = [];
  const places = new Map<Picture, number>();
  const place = (part: Picture): number => {
    const known = places.get(part);
    if (known !== undefined) return known;
    const step =
      part.kind === 'shaded'
        ? {
            ...part,
            inputs: part.inputs.map(({picture: source, ...reading}) => ({
              ...reading,
              step: place(source),
            })),
          }
        : {...part};
    places.set(part, steps.length);
    return steps.push(step) - 1;
  };
  place(picture);
  return steps;
};
