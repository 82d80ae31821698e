import type {AppError, Profile} from '@pumpsetu/domain';
import type {AxiosInstance} from 'axios';
import {createContext, useContext} from 'react';
import {create} from 'zustand';

interface Session {
  /** False until the device's saved sign-in has been read. */
  ready: boolean;
  profile?: Profile;
  /** Sends requests as this sign-in, and as no later one. */
  http?: AxiosInstance;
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
