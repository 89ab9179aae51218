import { useStore } from 'zustand';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import type { Recorder } from './recorder';
import type { RecorderState } from './recorderState';

/** The state changes several times a second, so components select only what they show. */
export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useAccount().recorder.store, ({ state }) => selectValue(state));
}

export function reportDraftFailure(): void {
  showToast('Your phone is out of space. Stop and save this recording soon.', 'error');
}

export function useEditDraft(): (fields: Parameters<Recorder['editDraft']>[0]) => void {
  const { recorder } = useAccount();
  return (fields) => void recorder.editDraft(fields).catch(reportDraftFailure);
}
