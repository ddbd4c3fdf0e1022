import {createPlan} from '@/model/guidance/plan';
import {mapPlacesAlong} from '@/model/trip/mapPlacesAlong';
import {mirrorLandmarks} from '@testing/mirrorSight';
import {describeShared} from '@testing/sharedData';

describeShared()('on real ground', () => {
  it('a line of two far points is told of the summit between them, once', async () => {
    const line = [139.2, 139.28].map(lon => ({lat: 35.6252, lon}));
    const places = await mapPlacesAlong(mirrorLandmarks, line);
    const {waypoints} = await createPlan(line, places);
    expect(waypoints.filter(({name}) => name === '高尾山')).toEqual([
      {name: '高尾山', alongM: expect.closeTo(3940, -2)},
    ]);
  });
});
