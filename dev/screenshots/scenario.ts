import type { Source } from '@cuebook/core/source';
import type { User } from '@cuebook/core/user';
import type { StackClient, TestAccount } from '../stack/stackClient';
import type { Preview } from './preview';

export interface SampleAccount extends TestAccount {
  lecture: Source;
  meeting: Source;
  interview: Source;
}

/** What each file in `scenarios/` receives in its exported `captureScreens` function. */
export interface ScenarioContext {
  client: StackClient;
  /** A Pro account with the samples, processed by the real pipeline. Scenarios share it. */
  sampleAccount: SampleAccount;
  /** A new Free account with an empty library. */
  createAccount(userFields?: Partial<User>): Promise<TestAccount>;
  openPreview(account: TestAccount | null): Promise<Preview>;
}
