import { countPixel, createCellGrid, findRegions, mapGrid, type Grid } from './cellGrid';
import type { GrayImage } from './types';

// Brightness values are out of 255.
const MIN_PIXEL_CHANGE = 20;
const MIN_EDGE_CONTRAST = 24;
/** An edge that keeps this share of its contrast is still there, as in a dimmed bullet. */
const MIN_RETAINED_CONTRAST = 0.2;
/** Fewer pixels in a cell are compression noise. */
const MIN_PIXELS_PER_CELL = 3;

/** A cursor's old and new position, and a page number or clock. */
const IGNORED_REGION_COUNT = 3;
const MAX_IGNORED_REGION_LENGTH_CELLS = 3;
/** About as many edges as a short word has. */
const MIN_CONTENT_EDGE_COUNT = 30;
const MIN_MOTION_PIXEL_COUNT = 60;

/** Indexes of the pixels that contrast with their right and with their lower neighbor. */
interface Edges {
  right: Uint32Array;
  below: Uint32Array;
}

const edgeCache = new WeakMap<Uint8Array, Edges>();

function findEdgesAtOffset(pixels: Uint8Array, offset: number): Uint32Array {
  const indexes: number[] = [];
  for (let index = 0; index < pixels.length - offset; index++) {
    const contrast = (pixels[index + offset] ?? 0) - (pixels[index] ?? 0);
    if (Math.abs(contrast) >= MIN_EDGE_CONTRAST) indexes.push(index);
  }
  return Uint32Array.from(indexes);
}

function getEdges({ pixels, width }: GrayImage): Edges {
  const edges = edgeCache.get(pixels) ?? {
    right: findEdgesAtOffset(pixels, 1),
    below: findEdgesAtOffset(pixels, width),
  };
  edgeCache.set(pixels, edges);
  return edges;
}

/** Grows with the amount and the sharpness of detail. */
export function countEdges(image: GrayImage): number {
  const { right, below } = getEdges(image);
  return right.length + below.length;
}

function removeNoise(grid: Grid): Grid {
  return mapGrid(grid, (count) => (count >= MIN_PIXELS_PER_CELL ? count : 0));
}

/** Per cell, the edges of `image` that `other` lacks. Overall brightness does not matter. */
function findMissingEdges(image: GrayImage, other: GrayImage): Grid {
  const grid = createCellGrid(image);
  const countMissingEdges = (indexes: Uint32Array, offset: number): void => {
    for (const index of indexes) {
      const contrast = (image.pixels[index + offset] ?? 0) - (image.pixels[index] ?? 0);
      const otherContrast = (other.pixels[index + offset] ?? 0) - (other.pixels[index] ?? 0);
      if (otherContrast / contrast < MIN_RETAINED_CONTRAST) countPixel(grid, index);
    }
  };
  const { right, below } = getEdges(image);
  countMissingEdges(right, 1);
  countMissingEdges(below, image.width);
  return removeNoise(grid);
}

/** Per cell, the pixels whose brightness differs. */
export function findChangedPixels(first: GrayImage, second: GrayImage): Grid {
  const grid = createCellGrid(first);
  const [firstPixels, secondPixels] = [first.pixels, second.pixels];
  for (let index = 0; index < firstPixels.length; index++) {
    const change = (firstPixels[index] ?? 0) - (secondPixels[index] ?? 0);
    if (Math.abs(change) >= MIN_PIXEL_CHANGE) countPixel(grid, index);
  }
  return removeNoise(grid);
}

/** The sum of `changes` outside `mask`, without the largest few cursor-sized regions. */
function sumContentChanges(changes: Grid, mask: Grid): number {
  const regions = findRegions(mapGrid(changes, (count, index) => (mask.values[index] ? 0 : count)));
  const ignoredRegions = regions
    .filter((region) => Math.max(region.width, region.height) <= MAX_IGNORED_REGION_LENGTH_CELLS)
    .sort((first, second) => second.valueSum - first.valueSum)
    .slice(0, IGNORED_REGION_COUNT);
  return regions
    .filter((region) => !ignoredRegions.includes(region))
    .reduce((sum, region) => sum + region.valueSum, 0);
}

/** True when `whole` shows everything that `part` shows outside `mask`, and possibly more. */
export function containsContent(whole: GrayImage, part: GrayImage, mask: Grid): boolean {
  return sumContentChanges(findMissingEdges(part, whole), mask) < MIN_CONTENT_EDGE_COUNT;
}

/** True when nothing but a cursor differs outside `mask`. */
export function isUnchanged(first: GrayImage, second: GrayImage, mask: Grid): boolean {
  return sumContentChanges(findChangedPixels(first, second), mask) < MIN_MOTION_PIXEL_COUNT;
}

/** The share of the edges of `image` that `other` also has. */
export function getSharedEdgeShare(image: GrayImage, other: GrayImage): number {
  const missingCount = findMissingEdges(image, other).values.reduce((sum, count) => sum + count, 0);
  return 1 - missingCount / Math.max(1, countEdges(image));
}

/** True for a black screen or an empty slide. */
export function isBlank(image: GrayImage, mask: Grid): boolean {
  const uniformImage = { ...image, pixels: new Uint8Array(image.pixels.length) };
  return containsContent(uniformImage, image, mask);
}
