import type { Section } from '@cuebook/core/notes';
import { formatDuration, SECOND_MS } from '@cuebook/core/time';
import type { ReactElement } from 'react';
import { GroupedList } from '../../components/GroupedList';
import { useActiveIndex } from '../player/usePlayback';
import { MOMENT_ROW_INSET, MomentRow } from './MomentRow';

export function ChapterList({
  sections,
  onSelect,
}: {
  sections: Section[];
  onSelect(startMs: number): void;
}): ReactElement {
  const activeIndex = useActiveIndex(sections);
  return (
    <GroupedList separatorInset={MOMENT_ROW_INSET}>
      {sections.map(({ id, title, startMs, endMs }, index) => (
        <MomentRow
          key={id}
          text={title}
          startMs={startMs}
          detail={formatDuration((endMs - startMs) / SECOND_MS)}
          isActive={index === activeIndex}
          onPlay={onSelect}
        />
      ))}
    </GroupedList>
  );
}
