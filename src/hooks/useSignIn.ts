import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import {
  requestSignInCode,
  type SignInCodeRequest,
  type SignInRequest,
  verifySignInCode,
} from '../services/generated';
import { startSession } from '../services/session';

export function useRequestSignInCode(): UseMutationResult<void, Error, SignInCodeRequest> {
  return useMutation({ mutationFn: (body) => requestSignInCode({ body }) });
}

export function useSignIn(): UseMutationResult<void, Error, SignInRequest> {
  const { tokenStorage } = useAdapters();

  return useMutation({
    mutationFn: async (body) => startSession(tokenStorage, await verifySignInCode({ body })),
  });
}
