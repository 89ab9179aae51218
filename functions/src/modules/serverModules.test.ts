import { describe, expect, test } from 'vitest';
import { SERVER_MODULES } from './serverModules';

const tasks = SERVER_MODULES.flatMap((module) => module.taskHandlers ?? []).map(({ task }) => task);

// The emulator enforces neither limit.
describe.each(tasks)('task $name', (task) => {
  test("has a timeout within Cloud Tasks' longest dispatch deadline", () => {
    expect(task.timeoutSeconds).toBeLessThanOrEqual(1800);
  });

  test("needs no more than Cloud Run's default of 100 instances", () => {
    expect(task.maxConcurrentDispatches / task.instanceConcurrency).toBeLessThanOrEqual(100);
  });
});
