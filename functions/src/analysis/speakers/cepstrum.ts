import FFT from 'fft.js';
import { SAMPLE_RATE_HZ } from '../speech/samples';

export const WINDOW_SAMPLE_COUNT = 512;
/** Coefficients 1 to 20. Coefficient 0 is the loudness, which says nothing about the voice. */
export const COEFFICIENT_COUNT = 20;

const BIN_COUNT = WINDOW_SAMPLE_COUNT / 2 + 1;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / WINDOW_SAMPLE_COUNT;
const BAND_COUNT = 40;
// The mel scale resolves pitch harmonics, which splits one person's calm and excited speech.
// These bands start above the fundamental and are nearly linear, so they follow the vocal tract.
const MIN_FREQUENCY_HZ = 250;
const MAX_FREQUENCY_HZ = 7600;
const WARP_FREQUENCY_HZ = 6000;
const PRE_EMPHASIS = 0.97;
/** About the quantization noise of 16-bit audio; keeps the logarithm of an empty band finite. */
const BAND_ENERGY_FLOOR = 100;

export interface SpectralFrame {
  energyDb: number;
  coefficients: number[];
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

function warpFrequency(frequencyHz: number): number {
  return Math.log1p(frequencyHz / WARP_FREQUENCY_HZ);
}

/** A triangular filter, multiplied by the power response of pre-emphasis. */
function createBand(bandIndex: number): { bin: number; weight: number }[] {
  const start = warpFrequency(MIN_FREQUENCY_HZ);
  const spacing = (warpFrequency(MAX_FREQUENCY_HZ) - start) / (BAND_COUNT + 1);
  const center = start + (bandIndex + 1) * spacing;
  return createRange(BIN_COUNT)
    .map((bin) => {
      const triangle = 1 - Math.abs(warpFrequency(bin * BIN_WIDTH_HZ) - center) / spacing;
      const cosine = Math.cos((2 * Math.PI * bin) / WINDOW_SAMPLE_COUNT);
      return { bin, weight: triangle * (1 + PRE_EMPHASIS ** 2 - 2 * PRE_EMPHASIS * cosine) };
    })
    .filter(({ weight }) => weight > 0);
}

const BANDS = createRange(BAND_COUNT).map(createBand);
const HANN_WINDOW = createRange(WINDOW_SAMPLE_COUNT).map(
  (index) => Math.sin((Math.PI * index) / (WINDOW_SAMPLE_COUNT - 1)) ** 2,
);
/** Rows 1 and up of the orthonormal DCT-II. */
const COSINE_BASIS = createRange(COEFFICIENT_COUNT).map((row) =>
  createRange(BAND_COUNT).map(
    (band) =>
      Math.sqrt(2 / BAND_COUNT) * Math.cos((Math.PI * (row + 1) * (band + 0.5)) / BAND_COUNT),
  ),
);

const fft = new FFT(WINDOW_SAMPLE_COUNT);
const windowedSamples = new Float64Array(WINDOW_SAMPLE_COUNT);
const spectrum = new Float64Array(2 * WINDOW_SAMPLE_COUNT);

/** The cepstrum of the window that starts at `offset`. Positions outside `samples` read as silence. */
export function computeSpectralFrame(samples: Int16Array, offset: number): SpectralFrame {
  for (let index = 0; index < WINDOW_SAMPLE_COUNT; index += 1) {
    windowedSamples[index] = (samples[offset + index] ?? 0) * (HANN_WINDOW[index] ?? 0);
  }
  fft.realTransform(spectrum, windowedSamples);
  const getPower = (bin: number): number =>
    (spectrum[2 * bin] ?? 0) ** 2 + (spectrum[2 * bin + 1] ?? 0) ** 2;

  let energy = 1;
  // The first three bins hold offset and hum.
  for (let bin = 3; bin < BIN_COUNT; bin += 1) energy += getPower(bin);
  const logEnergies = BANDS.map((band) =>
    Math.log(
      band.reduce((sum, { bin, weight }) => sum + weight * getPower(bin), BAND_ENERGY_FLOOR),
    ),
  );
  return {
    energyDb: 10 * Math.log10(energy),
    coefficients: COSINE_BASIS.map((row) =>
      row.reduce((sum, cosine, band) => sum + cosine * (logEnergies[band] ?? 0), 0),
    ),
  };
}
