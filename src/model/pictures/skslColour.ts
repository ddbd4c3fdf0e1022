/** The channels of `#rrggbb` or `#rrggbbaa`, from 0 to 1. */
export const channelsOf = (hex: string): number[] =>
  (hex.slice(1).match(/../g) ?? []).map(pair => parseInt(pair, 16) / 255);

/** A colour as an SkSL literal, premultiplied as shaders return it. */
export const skslColour = (hex: string) => {
  const [red, green, blue, alpha = 1] = channelsOf(hex);
  const parts = [red * alpha, green * alpha, blue * alpha, alpha];
  return `half4(${parts.map(part => part.toFixed(4)).join(', ')})`;
};

/** An opaque colour as an SkSL `float3`. */
export const skslRgb = (hex: string) => `float3(${skslColour(hex)}.rgb)`;
