import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {DraftPath, Vertex} from '@/model/records/draft';
import {isClosed} from '@/model/records/geometry';

const neighboursOf = ({role, vertices}: DraftPath, gap: number) => {
  const vertexAt = (at: number): Vertex | undefined =>
    isClosed(role) ? vertices.at(at % vertices.length) : vertices[at];
  return [vertexAt(gap - 1), vertexAt(gap)];
};

const detourM = (from: LatLon, place: LatLon, to: LatLon) =>
  distanceM(from, place) + distanceM(place, to) - distanceM(from, to);

/** Nobody can see which way a line runs, so the place decides the side. */
const goesBefore = (path: DraftPath, index: number, place: LatLon) => {
  const vertex = path.vertices[index];
  const [before] = neighboursOf(path, index);
  const [, after] = neighboursOf(path, index + 1);
  const isDrawingOn = vertex.isPlaced && index === path.vertices.length - 1;
  if (isDrawingOn) return false;
  if (before && after) {
    return detourM(before, place, vertex) < detourM(vertex, place, after);
  }
  const inner = before ?? after;
  if (!inner) return false;
  const isBeyond =
    distanceM(place, inner) >
    Math.max(distanceM(vertex, inner), distanceM(place, vertex));
  return before ? !isBeyond : isBeyond;
};

/** A new vertex beside the one at `index`, with values between its neighbours'. */
export const insertionOf = (path: DraftPath, index: number, place: LatLon) => {
  const gap = goesBefore(path, index, place) ? index : index + 1;
  const {segment, rest} = path.vertices[index];
  const vertex: Vertex = {...place, segment, rest, isPlaced: true};
  const [before, after] = neighboursOf(path, gap);
  if (before && after) {
    const walkedM = distanceM(before, place);
    const share = walkedM / (walkedM + distanceM(place, after)) || 0;
    const between = (from: number, to: number) => from + share * (to - from);
    if (before.time !== undefined && after.time !== undefined) {
      vertex.time = Math.round(between(before.time, after.time));
    }
    vertex.rest = before.rest?.map((from, at) =>
      Number(between(from, after.rest?.[at] ?? from).toFixed(3)),
    );
  }
  return {index: gap, vertex};
};
