import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createReport, type ReportInput } from '../services/generated';

export function useCreateReport(): UseMutationResult<unknown, Error, ReportInput> {
  return useMutation({ mutationFn: (body) => createReport({ body }) });
}
