/** Edits the outline of a course or an area. Every function returns a new draft. */

import type { Coordinates } from '../../adapters/location';
import { groupItems } from '../lists';
import { clampValue } from '../numbers';
import { convertToCoordinates, listPolygons, type Geometry, type Position } from './geometry';
import { measureOffsetM } from './mapProjection';

/** Each vertex is a native map marker, and a phone draws only a few hundred smoothly. */
export const MAX_VERTEX_COUNT = 300;
const MIN_RING_VERTEX_COUNT = 3;

interface Vertex extends Coordinates {
  polygonIndex: number;
  /** 0 is the polygon's outer ring; the others are its holes. */
  ringIndex: number;
}

export interface OutlineDraft {
  /** The vertices of a ring are consecutive, and its first vertex is not repeated at its end. */
  vertices: Vertex[];
  /** A new outline is drawn in order. A saved outline is refined at any edge. */
  insertionMode: 'append' | 'nearestEdge';
}

export const EMPTY_OUTLINE: OutlineDraft = { vertices: [], insertionMode: 'append' };

/** Drops the closing position, and any other that repeats its predecessor. */
function listDistinctPositions(ring: Position[]): Position[] {
  return ring
    .slice(0, -1)
    .filter((position, index) => String(position) !== String(ring[index + 1]));
}

export function createOutlineDraft(geometry: Geometry | null): OutlineDraft {
  if (!geometry) return EMPTY_OUTLINE;
  const vertices = listPolygons(geometry).flatMap((rings, polygonIndex) =>
    rings.flatMap((ring, ringIndex) =>
      listDistinctPositions(ring).map((position) => ({
        ...convertToCoordinates(position),
        polygonIndex,
        ringIndex,
      })),
    ),
  );
  return { vertices, insertionMode: 'nearestEdge' };
}

function buildRings(polygonVertices: Vertex[]): Position[][] {
  return [...groupItems(polygonVertices, ({ ringIndex }) => ringIndex).values()].map((ring) =>
    [...ring, ...ring.slice(0, 1)].map(({ lat, lon }): Position => [lon, lat]),
  );
}

/** Returns null until draft has enough vertices for a polygon. */
export function buildOutlineGeometry({ vertices }: OutlineDraft): Geometry | null {
  const polygons = [...groupItems(vertices, ({ polygonIndex }) => polygonIndex).values()].map(
    buildRings,
  );
  const [firstPolygon] = polygons;
  if (!firstPolygon || vertices.length < MIN_RING_VERTEX_COUNT) return null;
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: firstPolygon }
    : { type: 'MultiPolygon', coordinates: polygons };
}

function isSameRing(first: Vertex, second: Vertex): boolean {
  return first.polygonIndex === second.polygonIndex && first.ringIndex === second.ringIndex;
}

function getNextVertex(vertices: Vertex[], vertex: Vertex): Vertex {
  const ring = vertices.filter((other) => isSameRing(vertex, other));
  return ring[(ring.indexOf(vertex) + 1) % ring.length] ?? vertex;
}

function measureEdgeDistanceM(position: Coordinates, edgeStart: Vertex, edgeEnd: Vertex): number {
  const point = measureOffsetM(edgeStart, position);
  const edge = measureOffsetM(edgeStart, edgeEnd);
  const squaredLength = edge.x ** 2 + edge.y ** 2;
  const fraction =
    squaredLength === 0
      ? 0
      : clampValue((point.x * edge.x + point.y * edge.y) / squaredLength, 0, 1);
  return Math.hypot(point.x - fraction * edge.x, point.y - fraction * edge.y);
}

/** Returns the index of the vertex at which the edge nearest to position starts. */
function findNearestEdgeIndex(vertices: Vertex[], position: Coordinates): number {
  const distancesM = vertices.map((vertex) =>
    measureEdgeDistanceM(position, vertex, getNextVertex(vertices, vertex)),
  );
  return distancesM.indexOf(Math.min(...distancesM));
}

export function addVertex(draft: OutlineDraft, { lat, lon }: Coordinates): OutlineDraft {
  const vertices = [...draft.vertices];
  const previousIndex =
    draft.insertionMode === 'append'
      ? vertices.length - 1
      : findNearestEdgeIndex(vertices, { lat, lon });
  const { polygonIndex = 0, ringIndex = 0 } = vertices[previousIndex] ?? {};
  vertices.splice(previousIndex + 1, 0, { lat, lon, polygonIndex, ringIndex });
  return { ...draft, vertices };
}

export function moveVertex(
  draft: OutlineDraft,
  vertexIndex: number,
  { lat, lon }: Coordinates,
): OutlineDraft {
  const vertices = draft.vertices.map((vertex, index) =>
    index === vertexIndex ? { ...vertex, lat, lon } : vertex,
  );
  return { ...draft, vertices };
}

/** Returns vertex, with the rest of a hole or a polygon that could not close without it. */
function listDeletedVertices(vertices: Vertex[], vertex: Vertex): Vertex[] {
  const ring = vertices.filter((other) => isSameRing(vertex, other));
  if (ring.length > MIN_RING_VERTEX_COUNT) return [vertex];
  if (vertex.ringIndex > 0) return ring;
  const polygon = vertices.filter(({ polygonIndex }) => polygonIndex === vertex.polygonIndex);
  if (polygon.length < vertices.length) return polygon;
  // The only outer ring is kept with too few vertices, so that the user can add more.
  return [vertex, ...polygon.filter(({ ringIndex }) => ringIndex > 0)];
}

export function deleteVertex(draft: OutlineDraft, vertexIndex: number): OutlineDraft {
  const vertex = draft.vertices[vertexIndex];
  const deletedVertices = vertex ? listDeletedVertices(draft.vertices, vertex) : [];
  return { ...draft, vertices: draft.vertices.filter((other) => !deletedVertices.includes(other)) };
}
