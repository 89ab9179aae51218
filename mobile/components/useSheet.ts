import { useCallback, useState } from 'react';

export interface SheetState<Subject> {
  isOpen: boolean;
  /** What the sheet was last opened for. It stays set while the sheet animates out. */
  subject: Subject | null;
  open(subject: Subject): void;
  close(): void;
}

export function useSheet<Subject>(): SheetState<Subject> {
  const [state, setState] = useState<{ isOpen: boolean; subject: Subject | null }>({
    isOpen: false,
    subject: null,
  });
  const open = useCallback((subject: Subject) => setState({ isOpen: true, subject }), []);
  const close = useCallback(() => setState(({ subject }) => ({ isOpen: false, subject })), []);
  return { ...state, open, close };
}
