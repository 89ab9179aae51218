import type { SourceOptions } from '@cuebook/core/api/sources';
import { router } from 'expo-router';
import { useAccount } from '../../providers/AccountProvider';
import { playHaptic } from '../../theme/haptics';
import { useDefaultOptions } from '../add/sourceOptions';

/**
 * Starts the microphone and opens the Recorder, or reopens a recording that is under way.
 * The route alone starts nothing, so that a link from another app cannot turn the microphone on.
 */
export function useStartRecording(): (options?: Partial<SourceOptions>) => void {
  const { recorder } = useAccount();
  const defaultOptions = useDefaultOptions();
  return (options) => {
    playHaptic('medium');
    void recorder.start({ ...defaultOptions, ...options });
    router.navigate('/record');
  };
}
