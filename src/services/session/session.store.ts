import type {AppError, Profile} from '@pumpsetu/domain';
import type {AxiosInstance} from 'axios';
import {createContext, useContext} from 'react';
import {create} from 'zustand';

export interface SessionClient {
  /** Sends requests with this session's token, never with a later session's. */
  http: AxiosInstance;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

interface Session {
  /** False until the device's saved sign-in has been read. */
  ready: boolean;
  profile?: Profile;
  client?: SessionClient;
  /** Why the server ended the last sign-in. */
  endedBy?: AppError;
}

export const useSession = create<Session>(() => ({ready: false}));

export const SignedInUser = createContext<Profile | undefined>(undefined);

/** The signed-in user, for screens behind the sign-in. */
export function useProfile(): Profile {
  const profile = useContext(SignedInUser);
  if (!profile) {
    throw new Error('Nobody is signed in');
  }
  return profile;
}
