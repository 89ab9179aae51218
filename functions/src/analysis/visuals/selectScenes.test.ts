import { describe, expect, it } from 'vitest';
import { selectScenes } from './selectScenes';

const HOUR_MS = 3_600_000;

/** `contrast` draws stripes, which count as sharp detail from 24 on. */
function createScene(
  minute,
  { kind = 'frame', isStill = false, text = '', brightness = 0, contrast = 0 },
) {
  const pixels = new Uint8Array(64).map((_, index) => brightness + (index % 2) * contrast);
  const sample = { width: 8, height: 8, pixels, timeMs: minute * 60_000 };
  return { minute, kind, text, view: { sample, isStill } };
}

function selectMinutes(scenes) {
  return selectScenes(scenes, HOUR_MS).map((scene) => scene.minute);
}

describe('selectScenes', () => {
  it('keeps at most twelve shots of an hour of footage', () => {
    const shots = Array.from({ length: 20 }, (_, index) =>
      createScene(index * 3, { brightness: index * 12 }),
    );
    expect(selectMinutes(shots)).toHaveLength(12);
  });

  it('keeps the sharper of two similar shots', () => {
    expect(
      selectMinutes([createScene(0, { contrast: 20 }), createScene(30, { contrast: 30 })]),
    ).toEqual([30]);
  });

  it('spreads shots over the video', () => {
    expect(
      selectMinutes(
        [0, 1, 30].map((minute) => createScene(minute, { brightness: (minute * 50) % 251 })),
      ),
    ).toEqual([0, 30]);
  });

  it('keeps neighboring photographs in a deck', () => {
    const slides = [0, 3].map((minute) => createScene(minute, { kind: 'slide', isStill: true }));
    const photographs = [1, 2].map((minute) =>
      createScene(minute, { isStill: true, brightness: minute * 80 }),
    );
    expect(selectMinutes([slides[0], ...photographs, slides[1]])).toEqual([0, 1, 2, 3]);
  });

  it('keeps the fullest picture of each slide that a shaking camera films', () => {
    const texts = ['Cells have membranes', 'Cells have membranes and divide', 'Atoms hold protons'];
    expect(
      selectMinutes(texts.map((text, minute) => createScene(minute, { kind: 'slide', text }))),
    ).toEqual([1, 2]);
  });
});
