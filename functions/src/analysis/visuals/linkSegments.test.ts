import { describe, expect, it } from 'vitest';
import { linkSegments } from './linkSegments';

/** Ten seconds each, with the IDs s0, s1 and so on. */
function createSegments(...texts) {
  return texts.map((text, index) => ({
    id: `s${index}`,
    startMs: index * 10_000,
    endMs: (index + 1) * 10_000,
    speakerId: null,
    text,
  }));
}

function linkFrame(segments, caption, ...intervalsSec) {
  const intervals = intervalsSec.map(([start, end]) => ({
    startMs: start * 1000,
    endMs: end * 1000,
  }));
  return linkSegments([{ caption, intervals }], segments)[0];
}

const SEGMENTS = createSegments('First.', 'Second.', 'Third.', 'Fourth.');

describe('linkSegments', () => {
  it('links the segments that are mostly spoken over the frame', () => {
    expect(linkFrame(SEGMENTS, 'Title', [8, 28]).segmentIds).toEqual(['s1', 's2']);
  });

  it('links the segments of a return', () => {
    expect(linkFrame(SEGMENTS, 'Title', [0, 10], [30, 40]).segmentIds).toEqual(['s0', 's3']);
  });

  it('links a brief slide to the segment in progress', () => {
    expect(linkFrame(SEGMENTS, 'Title', [11, 13]).segmentIds).toEqual(['s1']);
  });

  it('links nothing to a frame shown in silence', () => {
    expect(linkFrame(SEGMENTS, '', [50, 60])).toMatchObject({ segmentIds: [], caption: '' });
  });

  it('keeps a caption from OCR', () => {
    expect(linkFrame(SEGMENTS, 'Title', [0, 10]).caption).toBe('Title');
  });

  it('takes a missing caption from the transcript', () => {
    expect(linkFrame(SEGMENTS, '', [10, 30]).caption).toBe('Second');
  });

  it('cuts a long caption at a word boundary', () => {
    const segments = createSegments(
      'Photosynthesis is the process that plants use to turn light, water and air into sugar.',
    );
    expect(linkFrame(segments, '', [0, 10]).caption).toBe(
      'Photosynthesis is the process that plants use to turn…',
    );
  });

  it('cuts a long caption that has no spaces', () => {
    expect(linkFrame(createSegments('光'.repeat(80)), '', [0, 10]).caption).toBe(
      `${'光'.repeat(60)}…`,
    );
  });

  it('limits the links of a slide that stays for hours', () => {
    const segments = createSegments(...Array(1000).fill('Text.'));
    expect(linkFrame(segments, 'Title', [0, 10_000]).segmentIds).toHaveLength(100);
  });
});
