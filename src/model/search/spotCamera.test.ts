import fc from 'fast-check';

import {offsetInView, placeInView} from '@/model/scene/viewOffset';
import {centreClearOf} from '@/model/search/spotCamera';

const CARD = {width: 368, height: 176};

test('a tapped spot ends up in view and clear of the card', () => {
  const share = fc.double({min: -0.49, max: 0.49, noNaN: true});
  const sizes = fc.constantFrom(
    {width: 360, height: 528},
    {width: 640, height: 248},
  );
  fc.assert(
    fc.property(sizes, share, share, fc.nat(359), (size, x, y, bearing) => {
      const view = {lat: 47, lon: 11, zoom: 14, pitch: 0, bearing, ...size};
      const spot = placeInView(view, {
        right: x * size.width,
        up: y * size.height,
      });
      const moved = {...view, ...centreClearOf(CARD, spot, view)};
      const {right, up} = offsetInView(moved, spot);
      const [fromLeft, fromFoot] = [
        size.width / 2 + right,
        size.height / 2 + up,
      ];
      expect(fromLeft > CARD.width || fromFoot > CARD.height).toBe(true);
      expect(fromLeft < size.width && fromFoot < size.height).toBe(true);
    }),
  );
});
