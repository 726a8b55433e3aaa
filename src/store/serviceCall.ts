import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import type { Settings } from '@/domain/settings/settings';
import type { AppResources, ServiceContext } from '@/services/context';
import { logError } from '@/services/diagnostics/errorLog';

export interface ServiceError {
  code: ErrorCode;
  message: string;
}

export type ServiceFunction<Argument, Result> = (
  context: ServiceContext,
  argument: Argument,
) => Promise<Result>;

/** Adapts a service function to an RTK Query `queryFn`. */
export function createQueryFn<Argument, Result>(callService: ServiceFunction<Argument, Result>) {
  return async (
    argument: Argument,
    api: BaseQueryApi,
  ): Promise<{ data: Result } | { error: ServiceError }> => {
    const { settings } = api.getState() as { settings: Settings };
    try {
      const result = await callService({ ...(api.extra as AppResources), settings }, argument);
      // RTK Query rejects `data: undefined`, which a void function would produce.
      return { data: (result ?? null) as Result };
    } catch (error) {
      logError(api.endpoint, error);
      return { error: { code: getErrorCode(error), message: String(error) } };
    }
  };
}
