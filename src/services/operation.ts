import {
  createProgressReporter,
  type ProgressOptions,
  type ProgressReporter,
} from '@/lib/progress';
import type { CorePlatform } from '@/platform/platform-services';

import type { ServiceContext } from './service-context';

/** What the steps of an operation need when they use files only. */
export type FileOperation = CorePlatform & ProgressReporter;

export type Operation = ServiceContext & ProgressReporter;

/**
 * Runs a long operation while holding the only database connection. Other operations and queries
 * wait, so `execute` sees a consistent snapshot. Using `context` inside `execute` deadlocks.
 */
export function runOperation<Result>(
  context: ServiceContext,
  options: ProgressOptions,
  execute: (operation: Operation) => Promise<Result>,
): Promise<Result> {
  return context.database
    .connection()
    .execute((database) => execute({ ...context, ...createProgressReporter(options), database }));
}
