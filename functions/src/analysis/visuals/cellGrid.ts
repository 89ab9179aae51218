import type { Box, Size } from './types';

/** Samples are compared in square cells with this many pixels a side. */
export const CELL_SIZE = 8;

/** One value per cell, row by row. */
export interface Grid extends Size {
  values: Float32Array;
}

/** Touching cells with non-zero values. The box is in cells. */
export interface Region extends Box {
  cellIndexes: number[];
  valueSum: number;
}

export function createGrid({ width, height }: Size): Grid {
  return { width, height, values: new Float32Array(width * height) };
}

export function createCellGrid(sampleSize: Size): Grid {
  return createGrid({ width: sampleSize.width / CELL_SIZE, height: sampleSize.height / CELL_SIZE });
}

export function mapGrid(grid: Grid, getValue: (value: number, index: number) => number): Grid {
  return { ...grid, values: grid.values.map(getValue) };
}

/** Adds 1 to the cell that holds the pixel at `pixelIndex`. */
export function countPixel(grid: Grid, pixelIndex: number): void {
  const sampleWidth = grid.width * CELL_SIZE;
  const row = Math.floor(pixelIndex / sampleWidth / CELL_SIZE);
  const cellIndex = row * grid.width + Math.floor((pixelIndex % sampleWidth) / CELL_SIZE);
  grid.values[cellIndex] = (grid.values[cellIndex] ?? 0) + 1;
}

/** The share of cells with a non-zero value. */
export function getCoverage(grid: Grid): number {
  return grid.values.reduce((count, value) => count + Math.sign(value), 0) / grid.values.length;
}

/** Sets the cells of `box`, grown by `margin` and clipped to the grid, to 1. */
export function fillBox(grid: Grid, box: Box, margin = 0): void {
  const left = Math.max(0, box.left - margin);
  const right = Math.min(grid.width, box.left + box.width + margin);
  const bottom = Math.min(grid.height, box.top + box.height + margin);
  for (let row = Math.max(0, box.top - margin); row < bottom; row++) {
    grid.values.fill(1, row * grid.width + left, row * grid.width + right);
  }
}

/** Flood-fills from `startIndex` and zeroes the region's cells in `grid`. */
function removeRegion({ width, height, values }: Grid, startIndex: number): Region {
  const cellIndexes = [startIndex];
  let valueSum = values[startIndex] ?? 0;
  values[startIndex] = 0;
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (const cellIndex of cellIndexes) {
    const [column, row] = [cellIndex % width, Math.floor(cellIndex / width)];
    [left, right] = [Math.min(left, column), Math.max(right, column)];
    [top, bottom] = [Math.min(top, row), Math.max(bottom, row)];
    for (let y = Math.max(0, row - 1); y <= Math.min(height - 1, row + 1); y++) {
      for (let x = Math.max(0, column - 1); x <= Math.min(width - 1, column + 1); x++) {
        const value = values[y * width + x];
        if (!value) continue;
        valueSum += value;
        values[y * width + x] = 0;
        cellIndexes.push(y * width + x);
      }
    }
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1, cellIndexes, valueSum };
}

/** The connected components of `grid`, diagonal neighbors included. */
export function findRegions(grid: Grid): Region[] {
  const remaining = { ...grid, values: grid.values.slice() };
  const regions: Region[] = [];
  for (let index = 0; index < remaining.values.length; index++) {
    if (remaining.values[index]) regions.push(removeRegion(remaining, index));
  }
  return regions;
}
