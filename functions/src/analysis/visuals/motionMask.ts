import { createCellGrid, fillBox, findRegions, getCoverage, mapGrid, type Grid } from './cellGrid';
import { findChangedPixels } from './compareFrames';
import type { GrayImage, Size } from './types';

/** Ten seconds of samples. */
const WINDOW_STEP_COUNT = 20;
/** A cross-fade changes up to this many consecutive samples, and counts as one event. */
const MAX_STEPS_PER_EVENT = 3;
/** A slide change and a build step give a cell two events in one window. */
const MIN_EVENTS_PER_WINDOW = 3;
/** A window with more moving cells shows a moving camera, which says nothing about the layout. */
const MAX_MOVING_COVERAGE = 0.6;
/** Weight that earlier windows keep at each new one, so that the mask follows layout changes. */
const WINDOW_DECAY = 0.93;
const MIN_SEED_SHARE = 0.25;
const MIN_EXTENT_SHARE = 0.08;
/** A cursor that circles one spot is smaller. */
const MIN_REGION_CELL_COUNT = 10;

/** Learns where a video keeps moving: a presenter, an inset camera, burned-in subtitles. */
export interface MotionModel {
  /** `samples` are consecutive. */
  addSamples(samples: GrayImage[]): void;
  /** 1 in the cells that slide comparison should ignore. */
  getMask(): Grid;
}

/** 1 in the cells that change repeatedly over `steps`. */
function findMovingCells(emptyGrid: Grid, steps: Grid[]): Grid {
  return mapGrid(emptyGrid, (_, cellIndex) => {
    let eventCount = 0;
    let runLength = 0;
    for (const step of steps) {
      runLength = step.values[cellIndex] ? runLength + 1 : 0;
      if (runLength % MAX_STEPS_PER_EVENT === 1) eventCount++;
    }
    return Number(eventCount >= MIN_EVENTS_PER_WINDOW);
  });
}

/** Covers each region that moves at times, and often somewhere, with its bounding box. */
function createMask(movingShares: Grid): Grid {
  const mask = mapGrid(movingShares, () => 0);
  const extent = mapGrid(movingShares, (share) => Number(share >= MIN_EXTENT_SHARE));
  for (const region of findRegions(extent)) {
    const hasSeed = region.cellIndexes.some(
      (index) => (movingShares.values[index] ?? 0) >= MIN_SEED_SHARE,
    );
    if (hasSeed && region.cellIndexes.length >= MIN_REGION_CELL_COUNT) fillBox(mask, region, 1);
  }
  return mask;
}

export function createMotionModel(sampleSize: Size): MotionModel {
  const emptyGrid = createCellGrid(sampleSize);
  let movingWeights = emptyGrid;
  let totalWeight = 0;
  let mask = emptyGrid;

  function addWindow(steps: Grid[]): void {
    const movingCells = findMovingCells(emptyGrid, steps);
    if (getCoverage(movingCells) > MAX_MOVING_COVERAGE) return;
    totalWeight = totalWeight * WINDOW_DECAY + 1;
    movingWeights = mapGrid(
      movingWeights,
      (weight, index) => weight * WINDOW_DECAY + (movingCells.values[index] ?? 0),
    );
    const newMask = createMask(mapGrid(movingWeights, (weight) => weight / totalWeight));
    mask = getCoverage(newMask) > MAX_MOVING_COVERAGE ? emptyGrid : newMask;
  }

  return {
    addSamples(samples) {
      const steps = samples
        .slice(1)
        .map((sample, index) => findChangedPixels(samples[index] ?? sample, sample));
      for (let start = 0; start < steps.length; start += WINDOW_STEP_COUNT) {
        addWindow(steps.slice(start, start + WINDOW_STEP_COUNT));
      }
    },
    getMask: () => mask,
  };
}
