import { describe, expect, it } from 'vitest';
import { findTitle } from './findTitle';

const IMAGE_HEIGHT = 720;

function createLine(text, top, fontSize, left = 60) {
  return { text, top, fontSize, left, width: text.length * fontSize * 0.5, height: fontSize };
}

function findTitleText(...lines) {
  return findTitle(lines, IMAGE_HEIGHT)?.text;
}

describe('findTitle', () => {
  it('prefers the large line to a small header above it', () => {
    expect(findTitleText(createLine('Biology 101', 10, 16), createLine('Cells', 70, 48))).toBe(
      'Cells',
    );
  });

  it('joins a title that wraps', () => {
    expect(
      findTitleText(createLine('How plants', 250, 70), createLine('make sugar', 340, 70)),
    ).toBe('How plants make sugar');
  });

  it('leaves out a smaller subtitle', () => {
    expect(findTitleText(createLine('Cells', 250, 70), createLine('An overview', 340, 36))).toBe(
      'Cells',
    );
  });

  it('prefers a heading to slightly larger text in the body', () => {
    expect(findTitleText(createLine('Results', 40, 40), createLine('Twice as fast', 350, 56))).toBe(
      'Results',
    );
  });

  it('takes only the first line of a paragraph', () => {
    const lines = ['first line', 'second line', 'third line', 'fourth line'].map((text, index) =>
      createLine(text, 300 + index * 40, 30),
    );
    expect(findTitleText(...lines)).toBe('first line');
  });

  it('finds no title among numbers and stray letters', () => {
    expect(findTitleText(createLine('42', 40, 90), createLine('xX', 200, 60))).toBeUndefined();
  });
});
