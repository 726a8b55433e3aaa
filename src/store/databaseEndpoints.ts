import type { EndpointBuilder, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { createQueryFn, type ServiceError, type ServiceFunction } from './serviceCall';

/** One tag covers the whole database: any write refetches every query that is on screen. */
export const DATABASE_TAGS = ['Database'] as const;

type DatabaseEndpointBuilder = EndpointBuilder<
  ReturnType<typeof fakeBaseQuery<ServiceError>>,
  (typeof DATABASE_TAGS)[number],
  'database'
>;

/** For `databaseApi` and the topics that inject endpoints into it. */
export function createDatabaseEndpointBuilders(build: DatabaseEndpointBuilder) {
  return {
    defineQuery: <Result, Argument = void>(service: ServiceFunction<Argument, Result>) =>
      build.query<Result, Argument>({
        queryFn: createQueryFn(service),
        providesTags: DATABASE_TAGS,
      }),
    defineMutation: <Result, Argument = void>(service: ServiceFunction<Argument, Result>) =>
      build.mutation<Result, Argument>({
        queryFn: createQueryFn(service),
        invalidatesTags: DATABASE_TAGS,
      }),
  };
}
