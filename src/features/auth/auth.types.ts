export type SignedOutParams = {
  SignIn: undefined;
  ForgotPassword: {loginId?: string} | undefined;
};
